import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_STORED_DATA, type StoredData } from '../../domain/storedData';

/** Dispatched by the database after each successful read or write. */
export const replaceData = createAction<StoredData>('data/replaceData');

/** Not `createSlice`, whose Immer would traverse and freeze every stored day. */
export function reduceData(
  state: StoredData = EMPTY_STORED_DATA,
  action: UnknownAction,
): StoredData {
  return replaceData.match(action) ? action.payload : state;
}
