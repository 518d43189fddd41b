import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastMessage {
  text: string;
  isError: boolean;
}

interface ToastState {
  message: ToastMessage | null;
}

const initialState: ToastState = { message: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast(state, { payload: text }: PayloadAction<string>) {
      state.message = { text, isError: false };
    },
    showErrorToast(state, { payload: text }: PayloadAction<string>) {
      state.message = { text, isError: true };
    },
    hideToast: () => initialState,
  },
});

export const { showToast, showErrorToast, hideToast } = toastSlice.actions;
