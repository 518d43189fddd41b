import { EVENT_DRAFT, GOAL_DRAFT } from '../../../test/fixtures/drafts';
import { createConnectedPhone, type TestPhone } from '../../../test/TestPhone';
import { FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID } from '../../../test/valve/ScriptedAccount';
import { getReportDates } from '../../domain/reportDates';
import { getDailyTotals, pruneStoredData } from '../../domain/storedData';
import { calculateWishlistBalance } from '../../domain/wishlistBalance';
import { selectGoalFigures } from '../../store/selectors/goals';
import { saveEvent } from '../../store/thunks/events';
import { addGoal } from '../../store/thunks/goals';
import { saveWishlistBalance } from '../../store/thunks/reports';

const DATE = '2027-01-09';
const ROW_KEYS = ['sales/440/2027-01-09', 'wishlist/440/2027-01-09'];

/** Reports and goals from `DATE`, checked on day 40, with the clock on day `ageInDays`. */
async function createPhone(ageInDays: number): Promise<TestPhone> {
  const phone = await createConnectedPhone({ isPro: true });
  phone.account.setSales(DATE, [{ grossUsd: 10 }]);
  phone.account.setWishlist(DATE, [
    { adds: 50, deletes: 5, purchases: 10, gifts: 1 },
  ]);
  await phone.dispatch(saveWishlistBalance(APP_ID, 1000, '2027-01-08'));
  await phone.dispatch(addGoal({ ...GOAL_DRAFT, metric: 'wishlist_adds' }));
  await phone.dispatch(addGoal({ ...GOAL_DRAFT, metric: 'net_usd' }));
  await phone.dispatch(saveEvent(EVENT_DRAFT));
  phone.clock.advanceDays(40);
  await phone.runCheck();
  phone.clock.advanceDays(ageInDays - 40);
  return phone;
}

function listRowKeys(phone: TestPhone): string[] {
  return phone.listReportKeys().filter(storageKey => storageKey.endsWith(DATE));
}

function listGoalProgress(phone: TestPhone) {
  return selectGoalFigures(phone.store.getState()).map(
    ({ progress }) => progress,
  );
}

function getWishlistBalance(phone: TestPhone) {
  const today = getReportDates(phone.clock.getTime()).wishlist;
  return calculateWishlistBalance(getDailyTotals(phone.data, APP_ID), today);
}

it('keeps a day that is 89 days old', async () => {
  const phone = await createPhone(89);

  await phone.runCheck();

  expect(listRowKeys(phone)).toEqual(ROW_KEYS);
});

it('deletes the rows and totals of a day that is 90 days old', async () => {
  const phone = await createPhone(90);

  await phone.runCheck();

  expect(listRowKeys(phone)).toEqual([]);
  expect(phone.getFigure('net_usd', DATE)).toBe('notLoaded');
  expect(phone.getFigure('wishlist_adds', DATE)).toBe('notLoaded');
});

it('prunes after a partial check', async () => {
  const phone = await createPhone(90);
  phone.valve.setFault(FAULT_RESPONSES.serverError, {
    method: 'GetChangedDatesForPartner',
  });

  await phone.runCheck();

  expect(listRowKeys(phone)).toEqual([]);
});

it('prunes nothing when the check does not reach Valve', async () => {
  const phone = await createPhone(90);
  phone.valve.setFault('connectionError');

  await phone.runCheck();

  expect(listRowKeys(phone)).toEqual(ROW_KEYS);
});

it('keeps an event that is older than retention', async () => {
  const phone = await createPhone(120);

  await phone.runCheck();

  expect(phone.data.events).toMatchObject([EVENT_DRAFT]);
});

it('keeps the progress of goals that were created 120 days ago', async () => {
  const phone = await createPhone(120);

  await phone.runCheck();
  await phone.restartApp();

  expect(listGoalProgress(phone)).toMatchObject([
    { value: 50, hasUnfetchableDays: false },
    { value: 100_000, hasUnfetchableDays: false },
  ]);
});

it('counts no day twice when pruning repeats', async () => {
  const phone = await createPhone(120);
  const today = getReportDates(phone.clock.getTime());

  const { goals } = pruneStoredData(pruneStoredData(phone.data, today), today);

  expect(goals.map(goal => goal.prunedSubtotals[APP_ID]?.value)).toEqual([
    50, 100_000,
  ]);
});

it('marks a goal whose days left retention before a check loaded them', async () => {
  const phone = await createPhone(200);

  await phone.runCheck();

  expect(listGoalProgress(phone)).toMatchObject([
    { value: 50, hasUnfetchableDays: true },
    { value: 100_000, hasUnfetchableDays: true },
  ]);
});

it.each([89, 120])(
  'gives a wishlist balance of 1,034 on day %d',
  async ageInDays => {
    const phone = await createPhone(ageInDays);

    await phone.runCheck();
    await phone.restartApp();

    expect(getWishlistBalance(phone)).toMatchObject({
      status: 'known',
      balance: 1034,
    });
  },
);

it('needs a new wishlist balance after a gap that cannot be fetched', async () => {
  const phone = await createPhone(200);

  await phone.runCheck();

  expect(getWishlistBalance(phone)).toEqual({
    status: 'needsEntry',
    hasGap: true,
  });
});
