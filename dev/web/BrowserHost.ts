import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { updateSettings } from '../../src/domain/storedData';
import { timerClock } from '../../src/services/timerClock';
import type { Services } from '../../src/services/types';
import { getSharedStore } from '../../src/store/createStore';
import { selectGames } from '../../src/store/selectors';
import { storeApiKey } from '../../src/store/thunks/apiKey';
import { refreshEntitlement } from '../../src/store/thunks/billing';
import { addGames, removeGame } from '../../src/store/thunks/games';
import { setPreviewMode } from '../../src/store/thunks/previewMode';
import { startApp } from '../../src/store/thunks/startup';
import type { AppThunk } from '../../src/store/types';
import { FAULT_RESPONSES } from '../../test/valve/faults';
import { createFakeServices } from '../createFakeServices';
import { Listeners } from '../Listeners';
import { createSeededValve, TEST_ACCOUNTS } from '../testAccounts';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  BrowserFileSharing,
  browserKeychain,
  persistStoreAccount,
} from './browserFakes';

declare global {
  interface Window {
    /** Lets browser tests switch the fakes where the panel is hidden. */
    browserHost: BrowserHost;
  }
}

export const VALVE_MODES = {
  normal: { latencyMs: 30, fault: undefined },
  slow: { latencyMs: 1500, fault: undefined },
  offline: { latencyMs: 0, fault: 'connectionError' },
  'HTTP 403': { latencyMs: 30, fault: FAULT_RESPONSES.forbidden },
  'HTTP 429': { latencyMs: 30, fault: FAULT_RESPONSES.rateLimited },
  'HTTP 500': { latencyMs: 30, fault: FAULT_RESPONSES.serverError },
} as const;

export type ValveMode = keyof typeof VALVE_MODES;
export type AccountName = keyof typeof TEST_ACCOUNTS;

const clearBackgroundCheckTime =
  (): AppThunk =>
  (_dispatch, _getState, { database }) =>
    database.updateData(data =>
      updateSettings(data, { lastBackgroundCheckAt: null }),
    );

/** The app's services in a browser, and the switches on its fakes. */
export class BrowserHost {
  readonly fakes = createFakeServices(timerClock);
  readonly valve = createSeededValve(timerClock);
  readonly services: Services = {
    ...this.fakes,
    httpAdapter: this.valve.sendRequest,
    storage: createAsyncStorage('launchtally'),
    keychain: browserKeychain,
    fileSharing: new BrowserFileSharing(),
    DatePicker: BrowserDatePicker,
  };
  readonly store = getSharedStore(this.services);

  readonly connectionListeners = new Listeners();

  constructor() {
    this.setValveMode('normal');
    this.fakes.billing.latencyMs = 300;
    persistStoreAccount(this.fakes.billing);
  }

  setValveMode(mode: ValveMode): void {
    const { latencyMs, fault } = VALVE_MODES[mode];
    this.valve.latencyMs = latencyMs;
    this.valve.getFault = () => fault;
    this.fakes.network.setOffline(mode === 'offline');
  }

  /** Connects the account's key and tracks exactly its games, on Pro if needed. */
  async connectAccount(accountName: AccountName): Promise<void> {
    const { apiKey, gameCount } = TEST_ACCOUNTS[accountName];
    const { dispatch, getState } = this.store;
    await dispatch(startApp());
    await dispatch(setPreviewMode(false));
    if (gameCount > 1) {
      this.fakes.billing.grantSubscription();
      await dispatch(refreshEntitlement());
    }
    for (const { appId } of selectGames(getState())) {
      await dispatch(removeGame(appId));
    }
    await dispatch(storeApiKey(apiKey));
    await dispatch(addGames(this.valve.accounts.get(apiKey)?.apps ?? []));
    this.connectionListeners.emitValue();
  }

  /** Runs the task as if its hour had passed. False when none is scheduled. */
  async runScheduledTask(): Promise<boolean> {
    const { task } = this.fakes.scheduler;
    await this.store.dispatch(clearBackgroundCheckTime());
    await task?.();
    return task !== null;
  }
}
