import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { CheckRunner } from '../services/check/CheckRunner';
import type { Database } from '../services/storage/Database';
import type { Services } from '../services/types';
import type { rootReducer } from './rootReducer';

export interface ThunkContext {
  services: Services;
  database: Database;
  checkRunner: CheckRunner;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/**
 * A plain thunk that rejects with an `AppError`. `createAsyncThunk` would copy
 * arguments, such as the API key, into its actions.
 */
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkContext,
  UnknownAction
>;
