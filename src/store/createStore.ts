import { configureStore } from '@reduxjs/toolkit';
import { RETRY_DELAYS_MS } from '../config/limits';
import { CheckRunner } from '../services/check/CheckRunner';
import type { CheckDependencies } from '../services/check/types';
import { Database } from '../services/storage/Database';
import type { Services } from '../services/types';
import { openStoredKeyClient } from '../services/valve/openStoredKeyClient';
import { rootReducer } from './rootReducer';
import { selectIsChecking } from './selectors';
import { setCheckProgress } from './slices/checkSlice';
import { replaceData } from './slices/dataSlice';
import { setCurrentTime } from './slices/deviceSlice';
import type { AppStore } from './types';

/** A check stores up to 4,600 days; rendering after each would halve its speed. */
const CHECK_RENDER_INTERVAL_MS = 400;

export function createStore(
  services: Services,
  openValveClient: CheckDependencies['openValveClient'] = signal =>
    openStoredKeyClient(services, { signal, retryDelaysMs: RETRY_DELAYS_MS }),
): AppStore {
  const database = new Database(services.storage, data =>
    store.dispatch(replaceData(data, selectIsChecking(store.getState()))),
  );
  const checkRunner = new CheckRunner({
    services,
    database,
    openValveClient,
    onProgress: progress => store.dispatch(setCheckProgress(progress)),
  });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, database, checkRunner } },
        // Both would traverse every stored day on each action of a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({
        autoBatch: { type: 'timer', timeout: CHECK_RENDER_INTERVAL_MS },
      }),
  });
  store.dispatch(setCurrentTime(services.clock.getTime()));
  return store;
}

const storesByServices = new WeakMap<Services, AppStore>();

/** The one store that the screens and background checks of a process share. */
export function getSharedStore(services: Services): AppStore {
  const store = storesByServices.get(services) ?? createStore(services);
  storesByServices.set(services, store);
  return store;
}
