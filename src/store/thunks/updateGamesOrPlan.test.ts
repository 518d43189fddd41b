import range from 'lodash/range';
import { EVENT_DRAFT, GOAL_DRAFT } from '../../../test/fixtures/drafts';
import { createConnectedPhone, type TestPhone } from '../../../test/TestPhone';
import { selectCountedTotals } from '../selectors';
import { selectGoalFigures } from '../selectors/goals';
import { saveEvent } from './events';
import { moveGame } from './games';
import { addGoal } from './goals';

const APP_IDS = range(1, 13);

/** Gives each game $10 and 5 adds. */
function setReports({ account }: TestPhone, date: string): void {
  account.setSales(
    date,
    APP_IDS.map(appId => ({ appId, grossUsd: 10 })),
  );
  APP_IDS.forEach(appId => account.setWishlist(date, [{ adds: 5 }], appId));
}

/** Checked on Pro on 9 January, then on the free plan on 14 January. */
async function createDowngradedPhone(): Promise<TestPhone> {
  const phone = await createConnectedPhone({ appIds: [], isPro: true });
  APP_IDS.forEach(appId =>
    phone.account.setApp(appId, { firstWishlistDate: '2027-01-08' }),
  );
  await phone.addGames(APP_IDS);
  await phone.dispatch(saveEvent({ ...EVENT_DRAFT, appId: 12 }));
  await phone.dispatch(addGoal({ ...GOAL_DRAFT, appId: null }));
  await phone.dispatch(
    addGoal({ ...GOAL_DRAFT, appId: null, metric: 'net_usd' }),
  );
  setReports(phone, '2027-01-09');
  await phone.runCheck();
  await phone.setPro(false);
  phone.clock.advanceDays(5);
  setReports(phone, '2027-01-12');
  await phone.runCheck();
  return phone;
}

describe('after a downgrade from 12 games', () => {
  it('checks and counts only the first game', async () => {
    const phone = await createDowngradedPhone();

    expect([...selectCountedTotals(phone.store.getState()).keys()]).toEqual([
      1,
    ]);
    expect(phone.getFigure('net_usd', '2027-01-12', 1)).toBe(10);
    expect(phone.getFigure('net_usd', '2027-01-12', 12)).toBe('notLoaded');
  });

  it('keeps the reports and events of a read-only game', async () => {
    const phone = await createDowngradedPhone();

    await phone.restartApp();

    expect(phone.listReportKeys()).toContain('sales/12/2027-01-09');
    expect(phone.getFigure('net_usd', '2027-01-09', 12)).toBe(10);
    expect(phone.data.events).toMatchObject([{ appId: 12 }]);
  });

  it('backfills a game that is moved to the first index', async () => {
    const phone = await createDowngradedPhone();

    await phone.dispatch(moveGame(12, 0));
    await phone.waitUntilCheckFinishes();

    expect(phone.getFigure('net_usd', '2027-01-12', 12)).toBe(10);
  });

  it('backfills every game at an upgrade 10 days later', async () => {
    const phone = await createDowngradedPhone();
    phone.clock.advanceDays(5);

    await phone.setPro(true);
    await phone.waitUntilCheckFinishes();

    expect(selectGoalFigures(phone.store.getState())).toMatchObject([
      { progress: { value: 120, notLoadedDayCount: 0 } },
      { progress: { value: 2_400_000, notLoadedDayCount: 0 } },
    ]);
  });
});
