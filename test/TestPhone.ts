import {
  createFakeServices,
  type FakeServices,
} from '../dev/createFakeServices';
import { TEST_ACCOUNTS } from '../dev/testAccounts';
import { type MetricId, METRICS } from '../src/domain/metrics';
import { getDailyTotals, type StoredData } from '../src/domain/storedData';
import type { CheckRun, IsoDate } from '../src/domain/types';
import type { Services } from '../src/services/types';
import { getSharedStore } from '../src/store/createStore';
import { selectIsChecking } from '../src/store/selectors';
import { connectApiKey } from '../src/store/thunks/apiKey';
import { refreshEntitlement } from '../src/store/thunks/billing';
import { runCheck } from '../src/store/thunks/check';
import { addGames, lookUpGame } from '../src/store/thunks/games';
import { startApp } from '../src/store/thunks/startup';
import { setOffline } from '../src/store/slices/deviceSlice';
import type { AppDispatch, AppStore } from '../src/store/types';
import { FakeClock } from './FakeClock';
import { FakeStorage } from './FakeStorage';
import { FakeValveAdapter } from './FakeValveAdapter';
import { APP_ID, ScriptedAccount } from './valve/ScriptedAccount';

export const API_KEY = TEST_ACCOUNTS.solo.apiKey;

/** Saturday noon in Los Angeles, when the GMT and Pacific dates are equal. */
const START_TIME = '2027-01-09T20:00:00Z';

const POLL_INTERVAL_MS = 100;

export interface ConnectOptions {
  appIds?: number[];
  isPro?: boolean;
  time?: string;
}

/** The app's store on fake services, with a scripted partner account. */
export class TestPhone {
  readonly clock = new FakeClock(START_TIME);
  readonly storage = new FakeStorage();
  readonly account = new ScriptedAccount();
  readonly valve = new FakeValveAdapter(this.clock);
  services: Services & FakeServices = {
    ...createFakeServices(this.clock),
    storage: this.storage,
    httpAdapter: this.valve.sendRequest,
  };

  constructor() {
    this.valve.accounts.set(API_KEY, this.account);
  }

  get store(): AppStore {
    return getSharedStore(this.services);
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  get data(): StoredData {
    return this.store.getState().data;
  }

  /** Discards everything in memory. Storage and the keychain stay. */
  exitProcess(): void {
    this.services = { ...this.services };
  }

  async restartApp(): Promise<void> {
    this.exitProcess();
    await this.dispatch(startApp());
  }

  runCheck(): Promise<CheckRun | null> {
    return this.dispatch(runCheck());
  }

  /** Waits for a check that a thunk started, without starting or joining one. */
  async waitUntilCheckFinishes(): Promise<void> {
    do {
      await this.clock.waitForDelay(POLL_INTERVAL_MS);
    } while (selectIsChecking(this.store.getState()));
  }

  /** The storage keys of report rows, daily totals and store snapshots. */
  listReportKeys(): string[] {
    return [...this.storage.values.keys()]
      .filter(storageKey => storageKey.includes('/'))
      .sort();
  }

  async setPro(isPro: boolean): Promise<void> {
    if (isPro) {
      this.services.billing.grantSubscription();
    } else {
      this.services.billing.expireSubscription();
    }
    await this.dispatch(refreshEntitlement());
  }

  /** Adds the games while offline, so that the test decides when a check starts. */
  async addGames(appIds: number[]): Promise<void> {
    const candidates = await Promise.all(
      appIds.map(appId => this.dispatch(lookUpGame(appId))),
    );
    this.dispatch(setOffline(true));
    await this.dispatch(addGames(candidates)).finally(() =>
      this.dispatch(setOffline(false)),
    );
  }

  /** The day's figure, in dollars for money, or else its status. */
  getFigure(
    metricId: MetricId,
    date: IsoDate,
    appId = APP_ID,
  ): number | 'unpublished' | 'notLoaded' {
    const metric = METRICS[metricId];
    const day = metric.getDay(getDailyTotals(this.data, appId), date);
    if (day.status !== 'reported') {
      return day.status;
    }
    return metric.unit === 'usd' ? day.value / 10_000 : day.value;
  }
}

/** A phone with a key and games, before its first check. */
export async function createConnectedPhone({
  appIds = [APP_ID],
  isPro = appIds.length > 1,
  time = START_TIME,
}: ConnectOptions = {}): Promise<TestPhone> {
  const phone = new TestPhone();
  phone.clock.setTime(time);
  await phone.restartApp();
  await phone.setPro(isPro);
  await phone.dispatch(connectApiKey(API_KEY));
  await phone.addGames(appIds);
  phone.valve.requests = [];
  return phone;
}
