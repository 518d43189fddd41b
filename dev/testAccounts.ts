import type { Clock } from '../src/services/types';
import { FakeValveAdapter } from '../test/FakeValveAdapter';
import {
  SeededAccount,
  type SeededAccountOptions,
} from '../test/valve/SeededAccount';

export interface TestAccount extends SeededAccountOptions {
  label: string;
  apiKey: string;
}

/** Valve accepts none of these keys. The fake rejects every other key. */
export const TEST_ACCOUNTS = {
  solo: {
    label: '1 game',
    apiKey: 'A1'.repeat(16),
    seed: 1,
    gameCount: 1,
    dailySalesRowCount: 60,
  },
  studio: {
    label: '12 games',
    apiKey: 'B2'.repeat(16),
    seed: 2,
    gameCount: 12,
    dailySalesRowCount: 1500,
  },
  publisher: {
    label: '50 games',
    apiKey: 'C3'.repeat(16),
    seed: 3,
    gameCount: 50,
    dailySalesRowCount: 8000,
  },
  withoutSales: {
    label: 'No sales access',
    apiKey: 'D4'.repeat(16),
    seed: 4,
    gameCount: 2,
    dailySalesRowCount: 0,
  },
} satisfies Record<string, TestAccount>;

export function createSeededValve(clock: Clock): FakeValveAdapter {
  const fakeValve = new FakeValveAdapter(clock);
  for (const account of Object.values(TEST_ACCOUNTS)) {
    fakeValve.accounts.set(account.apiKey, new SeededAccount(clock, account));
  }
  return fakeValve;
}
