import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../../domain/AppError';

interface StartupState {
  isReady: boolean;
  errorCode: ErrorCode | null;
}

const initialState: StartupState = { isReady: false, errorCode: null };

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    completeStartup: () => ({ isReady: true, errorCode: null }),
    failStartup: (
      _state,
      { payload: errorCode }: PayloadAction<ErrorCode>,
    ) => ({ isReady: false, errorCode }),
  },
});

export const { completeStartup, failStartup } = startupSlice.actions;
