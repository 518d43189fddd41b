import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CheckProgress } from '../../domain/types';

interface CheckState {
  /** Null while no check is running. */
  progress: CheckProgress | null;
}

const initialState: CheckState = { progress: null };

export const checkSlice = createSlice({
  name: 'check',
  initialState,
  reducers: {
    setCheckProgress(state, action: PayloadAction<CheckProgress | null>) {
      state.progress = action.payload;
    },
  },
});

export const { setCheckProgress } = checkSlice.actions;
