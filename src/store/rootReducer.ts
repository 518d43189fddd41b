import { combineSlices } from '@reduxjs/toolkit';
import { checkSlice } from './slices/checkSlice';
import { reduceData } from './slices/dataSlice';
import { deviceSlice } from './slices/deviceSlice';
import { startupSlice } from './slices/startupSlice';
import { toastSlice } from './slices/toastSlice';

export const rootReducer = combineSlices(
  { data: reduceData },
  checkSlice,
  deviceSlice,
  startupSlice,
  toastSlice,
);
