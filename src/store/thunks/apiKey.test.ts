import { EVENT_DRAFT, GOAL_DRAFT } from '../../../test/fixtures/drafts';
import {
  API_KEY,
  createConnectedPhone,
  TestPhone,
} from '../../../test/TestPhone';
import { type Fault, FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID, ScriptedAccount } from '../../../test/valve/ScriptedAccount';
import { getDailyTotals } from '../../domain/storedData';
import { calculateWishlistBalance } from '../../domain/wishlistBalance';
import { setOffline } from '../slices/deviceSlice';
import { connectApiKey, removeApiKey, retryStoredApiKey } from './apiKey';
import { saveEvent } from './events';
import { addGoal } from './goals';
import { saveWishlistBalance } from './reports';

const OTHER_API_KEY = 'E5'.repeat(16);

async function createNewPhone(): Promise<TestPhone> {
  const phone = new TestPhone();
  await phone.restartApp();
  return phone;
}

/** `API_KEY` has $10 on 5 January; `OTHER_API_KEY` has $20 on 6 January. */
async function createCheckedPhone(): Promise<TestPhone> {
  const phone = await createConnectedPhone({ isPro: true });
  const otherAccount = new ScriptedAccount();
  otherAccount.setSales('2027-01-06', [{ grossUsd: 20 }]);
  phone.valve.accounts.set(OTHER_API_KEY, otherAccount);
  phone.account.setSales('2027-01-05', [{ grossUsd: 10 }]);
  await phone.runCheck();
  return phone;
}

describe('the first key', () => {
  it('is verified with one request', async () => {
    const phone = await createNewPhone();

    await phone.dispatch(connectApiKey(API_KEY));

    expect(phone.valve.requests).toMatchObject([
      { method: 'GetChangedDatesForPartner' },
    ]);
  });

  it('is saved without the pasted quotes', async () => {
    const phone = await createNewPhone();

    await phone.dispatch(connectApiKey(` "${API_KEY}\u200B"\n`));

    expect(phone.services.keychain.apiKey).toBe(API_KEY);
  });

  it('is saved when it returns no sales', async () => {
    const phone = await createNewPhone();
    phone.account.hasSalesAccess = false;

    await phone.dispatch(connectApiKey(API_KEY));

    expect(phone.data.settings.keyPresent).toBe(true);
  });

  it.each([
    ['keyFormat', API_KEY.slice(1), false],
    ['offline', API_KEY, true],
  ])(
    'is refused with %s before any request',
    async (code, input, isOffline) => {
      const phone = await createNewPhone();
      phone.dispatch(setOffline(isOffline));

      await expect(phone.dispatch(connectApiKey(input))).rejects.toHaveProperty(
        'code',
        code,
      );

      expect(phone.valve.requests).toEqual([]);
    },
  );

  it.each<[string, Fault]>([
    ['keyRejected', FAULT_RESPONSES.forbidden],
    ['offline', 'connectionError'],
    ['serverError', FAULT_RESPONSES.serverError],
  ])('is not saved after one request that ends in %s', async (code, fault) => {
    const phone = await createNewPhone();
    phone.valve.setFault(fault);

    await expect(phone.dispatch(connectApiKey(API_KEY))).rejects.toHaveProperty(
      'code',
      code,
    );

    expect(phone.valve.requests).toHaveLength(1);
    expect(phone.services.keychain.apiKey).toBeNull();
  });
});

describe('replacing the key', () => {
  it('deletes the reports and the watermark of the previous key', async () => {
    const phone = await createCheckedPhone();

    await phone.dispatch(connectApiKey(OTHER_API_KEY));
    await phone.waitUntilCheckFinishes();

    expect(phone.getFigure('net_usd', '2027-01-05')).toBe(0);
    expect(phone.getFigure('net_usd', '2027-01-06')).toBe(20);
  });

  it('keeps a wishlist total that the user entered', async () => {
    const phone = await createCheckedPhone();
    await phone.dispatch(saveWishlistBalance(APP_ID, 1000, '2027-01-08'));

    await phone.dispatch(connectApiKey(OTHER_API_KEY));
    await phone.waitUntilCheckFinishes();

    const game = getDailyTotals(phone.data, APP_ID);
    expect(calculateWishlistBalance(game, '2027-01-09')).toMatchObject({
      status: 'known',
      balance: 1000,
    });
  });

  it('keeps goal progress from days that expired since the last check', async () => {
    const phone = await createCheckedPhone();
    await phone.dispatch(addGoal({ ...GOAL_DRAFT, metric: 'net_usd' }));
    phone.account.setSales('2027-01-09', [{ grossUsd: 30 }]);
    await phone.runCheck();
    phone.clock.advanceDays(91);

    await phone.dispatch(connectApiKey(OTHER_API_KEY));
    await phone.waitUntilCheckFinishes();

    expect(phone.data.goals[0]?.prunedSubtotals[APP_ID]?.value).toBe(30_0000);
  });

  it('stores no late response to the previous key', async () => {
    const phone = await createCheckedPhone();
    phone.account.setSales('2027-01-07', [{ grossUsd: 30 }]);
    phone.valve.latencyMs = 100;
    phone.runCheck();
    await phone.clock.waitForDelay(150);

    await phone.dispatch(connectApiKey(OTHER_API_KEY));
    await phone.waitUntilCheckFinishes();

    expect(phone.getFigure('net_usd', '2027-01-07')).toBe(0);
  });

  it('fetches no report twice when the key is the same', async () => {
    const phone = await createCheckedPhone();
    phone.valve.requests = [];

    await phone.dispatch(connectApiKey(API_KEY.toLowerCase()));
    await phone.waitUntilCheckFinishes();

    expect(phone.valve.listRequests('GetDetailedSales')).toEqual([]);
    expect(phone.getFigure('net_usd', '2027-01-05')).toBe(10);
  });

  it.each([
    ['keyRejected', 'F6'.repeat(16), false],
    ['keychainUnavailable', OTHER_API_KEY, true],
  ])(
    'keeps the previous key and reports after %s',
    async (code, apiKey, isLocked) => {
      const phone = await createCheckedPhone();
      phone.services.keychain.isLocked = isLocked;

      await expect(
        phone.dispatch(connectApiKey(apiKey)),
      ).rejects.toHaveProperty('code', code);

      expect(phone.services.keychain.apiKey).toBe(API_KEY);
      expect(phone.getFigure('net_usd', '2027-01-05')).toBe(10);
    },
  );
});

it.each([
  ['replacing', connectApiKey(OTHER_API_KEY)],
  ['removing', removeApiKey()],
])('keeps games, events and goals when %s the key', async (_name, thunk) => {
  const phone = await createCheckedPhone();
  await phone.dispatch(saveEvent(EVENT_DRAFT));
  await phone.dispatch(addGoal(GOAL_DRAFT));

  await phone.dispatch(thunk);
  await phone.waitUntilCheckFinishes();

  expect(phone.data).toMatchObject({
    games: [{ appId: 440 }],
    events: [EVENT_DRAFT],
    goals: [GOAL_DRAFT],
  });
});

describe('retryStoredApiKey', () => {
  async function createRejectedPhone(): Promise<TestPhone> {
    const phone = await createConnectedPhone();
    phone.valve.setFault(FAULT_RESPONSES.forbidden);
    await phone.runCheck();
    return phone;
  }

  it('runs a check once Valve accepts the key', async () => {
    const phone = await createRejectedPhone();
    phone.valve.clearFault();

    await phone.dispatch(retryStoredApiKey());
    await phone.waitUntilCheckFinishes();

    expect(phone.data.checkRuns[0]?.status).toBe('ok');
  });

  it('leaves the key invalid while Valve rejects it', async () => {
    const phone = await createRejectedPhone();

    await expect(phone.dispatch(retryStoredApiKey())).rejects.toHaveProperty(
      'code',
      'keyRejected',
    );

    expect(phone.data.settings.isKeyRejected).toBe(true);
  });
});
