import omit from 'lodash/omit';
import { EVENT_DRAFT, GOAL_DRAFT } from '../../../test/fixtures/drafts';
import {
  API_KEY,
  createConnectedPhone,
  type TestPhone,
} from '../../../test/TestPhone';
import { FAULT_RESPONSES } from '../../../test/valve/faults';
import { DAY_MS } from '../../config/durations';
import { saveEvent } from '../../store/thunks/events';
import { addGoal } from '../../store/thunks/goals';

describe('a 403 from the partner host', () => {
  it('fails the run', async () => {
    const phone = await createConnectedPhone();
    phone.valve.setFault(FAULT_RESPONSES.forbidden, {
      method: 'GetAppWishlistReporting',
    });

    const run = await phone.runCheck();

    expect(run).toMatchObject({ status: 'failed', error: 'keyRejected' });
  });

  it('cancels the queued requests', async () => {
    const phone = await createConnectedPhone();
    phone.valve.setFault(FAULT_RESPONSES.forbidden, {
      method: 'GetAppWishlistReporting',
    });

    await phone.runCheck();

    expect(phone.valve.listRequests('GetAppWishlistReporting')).toHaveLength(4);
  });

  it('keeps the key in the keychain', async () => {
    const phone = await createConnectedPhone();
    phone.valve.setFault(FAULT_RESPONSES.forbidden);

    await phone.runCheck();

    expect(phone.services.keychain.apiKey).toBe(API_KEY);
  });

  it('blocks further checks', async () => {
    const phone = await createConnectedPhone();
    phone.valve.setFault(FAULT_RESPONSES.forbidden);
    await phone.runCheck();

    await phone.runCheck();

    expect(phone.valve.requests).toHaveLength(1);
  });
});

it('keeps what loaded before a final 429', async () => {
  const phone = await createConnectedPhone();
  phone.valve.getFault = ({ params: { date } }) =>
    date && date < '2027-01-05' ? FAULT_RESPONSES.rateLimited : undefined;

  const run = await phone.runCheck();

  expect(run).toMatchObject({
    status: 'partial',
    storedCounts: { wishlist: 5 },
    failures: [{ subject: 'wishlist', code: 'rateLimited', count: 85 }],
  });
});

it('loads wishlists when the changed-dates request fails', async () => {
  const phone = await createConnectedPhone();
  phone.valve.setFault(FAULT_RESPONSES.serverError, {
    method: 'GetChangedDatesForPartner',
  });

  const run = await phone.runCheck();

  expect(run).toMatchObject({
    status: 'partial',
    storedCounts: { wishlist: 90 },
  });
});

it('fails without setting lastCheckedAt when no request connects', async () => {
  const phone = await createConnectedPhone();
  phone.valve.setFault('connectionError');

  const run = await phone.runCheck();

  expect(run).toMatchObject({ status: 'failed', error: 'offline' });
  expect(phone.data.settings.lastCheckedAt).toBeNull();
});

it('does not treat a keychain read error as a missing key', async () => {
  const phone = await createConnectedPhone();
  phone.services.keychain.isLocked = true;

  const run = await phone.runCheck();

  expect(run).toMatchObject({ status: 'failed', error: 'keychainUnavailable' });
  expect(phone.data.settings).toMatchObject({
    keyPresent: true,
    isKeyRejected: false,
  });
});

it('clears keyPresent when the keychain is empty', async () => {
  const phone = await createConnectedPhone();
  phone.services.keychain.apiKey = null;

  await phone.runCheck();

  expect(phone.data.settings.keyPresent).toBe(false);
});

it('reports a failed write to the user', async () => {
  const phone = await createConnectedPhone();
  phone.storage.failWrites();

  await phone.runCheck();

  expect(phone.store.getState().toast.message?.text).toContain(
    'Couldn’t save to this phone',
  );
});

describe('a phone clock that jumps a year ahead', () => {
  function shiftPhoneClock(phone: TestPhone, dayCount: number): void {
    phone.clock.advanceDays(dayCount);
    phone.valve.serverTimeOffsetMs -= dayCount * DAY_MS;
  }

  async function createPhone(): Promise<TestPhone> {
    const phone = await createConnectedPhone({ isPro: true });
    phone.account.setSales('2027-01-05', [{ grossUsd: 10 }]);
    phone.account.setWishlist('2027-01-09', [{ adds: 5 }]);
    await phone.dispatch(addGoal(GOAL_DRAFT));
    await phone.dispatch(saveEvent(EVENT_DRAFT));
    await phone.runCheck();
    shiftPhoneClock(phone, 365);
    return phone;
  }

  it('fails the run, and stores nothing but its record', async () => {
    const phone = await createPhone();
    const expectedEntries = omit(phone.storage.getEntries(), 'checkRuns');

    await phone.restartApp();
    const run = await phone.runCheck();

    expect(run).toMatchObject({ status: 'failed', error: 'clockMismatch' });
    expect(omit(phone.storage.getEntries(), 'checkRuns')).toEqual(
      expectedEntries,
    );
  });

  it('loses no data once the clock is corrected', async () => {
    const phone = await createPhone();
    await phone.runCheck();
    shiftPhoneClock(phone, -365);
    phone.account.setWishlist('2027-01-09', [{ adds: 8 }]);

    await phone.runCheck();

    expect(phone.getFigure('net_usd', '2027-01-05')).toBe(10);
    expect(phone.getFigure('wishlist_adds', '2027-01-09')).toBe(8);
  });
});
