import {
  createAction,
  SHOULD_AUTOBATCH,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { EMPTY_STORED_DATA, type StoredData } from '../../domain/storedData';

/** Dispatched by the database after each successful read or write. */
export const replaceData = createAction(
  'data/replaceData',
  (data: StoredData, isBatched: boolean = false) => ({
    payload: data,
    meta: { [SHOULD_AUTOBATCH]: isBatched },
  }),
);

/** Not `createSlice`, whose Immer would traverse and freeze every stored day. */
export function reduceData(
  state: StoredData = EMPTY_STORED_DATA,
  action: UnknownAction,
): StoredData {
  return replaceData.match(action) ? action.payload : state;
}
