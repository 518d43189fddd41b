import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { getRetentionRange, getReportDate } from '../../src/domain/reportDates';
import { getSalesDay, getWishlistDay } from '../../src/domain/reportDays';
import { getDailyTotals } from '../../src/domain/storedData';
import type { Game } from '../../src/domain/types';
import { buildBreakdown } from '../../src/services/reports/buildBreakdown';
import { selectActiveGames } from '../../src/store/selectors';
import { createConnectedPhone, type TestPhone } from '../TestPhone';
import { APP_ID, OTHER_APP_ID } from '../valve/ScriptedAccount';
import { listExpectedDays } from './expectedDays';
import { getRunParameters, PROPERTY_TIMEOUT_MS } from './getRunParameters';
import { THIRD_APP_ID } from './reportArbitraries';
import { StepRunner } from './StepRunner';
import { stepsArbitrary } from './steps';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

const REPORTS = [
  {
    report: 'sales',
    getDay: getSalesDay,
    metricId: 'net_usd',
    field: 'netUsd',
  },
  {
    report: 'wishlist',
    getDay: getWishlistDay,
    metricId: 'wishlist_adds',
    field: 'adds',
  },
] as const;

/** Short wishlist histories keep a sequence fast. Advancing time extends them. */
async function createPhone(): Promise<TestPhone> {
  const phone = await createConnectedPhone({ appIds: [APP_ID, OTHER_APP_ID] });
  for (const appId of [APP_ID, OTHER_APP_ID, THIRD_APP_ID]) {
    phone.account.setApp(appId, { firstWishlistDate: '2027-01-04' });
  }
  phone.valve.latencyMs = 100;
  phone.valve.salesPageSize = 2;
  return phone;
}

async function assertGameMatchesAccount(
  phone: TestPhone,
  game: Game,
  checkedAt: number,
) {
  const totals = getDailyTotals(phone.data, game.appId);
  for (const { getDay, field, ...metric } of REPORTS) {
    const expectedDays = listExpectedDays(
      phone.account,
      metric.report,
      game.appId,
      checkedAt,
    );
    // Not loadBreakdown, which the free plan refuses.
    const rows = await phone.dispatch((_dispatch, _getState, { database }) =>
      buildBreakdown(database, {
        game,
        range: getRetentionRange(getReportDate(checkedAt, metric.report)),
        grouping: { ...metric, dimension: 'country' },
      }),
    );
    expect(expectedDays.map(({ date }) => getDay(totals, date))).toMatchObject(
      expectedDays,
    );
    expect(sumBy(rows, 'value')).toBe(
      sumBy(expectedDays, day => day.value?.[field] ?? 0),
    );
  }
}

function listSortedIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id).sort();
}

it('matches the account after any sequence of steps and one fault-free check', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const phone = await createPhone();
      const runner = new StepRunner(phone);
      await runner.runSteps(steps);
      phone.valve.latencyMs = 0;
      const checkedAt = phone.clock.getTime();

      await phone.runCheck();
      await phone.restartApp();

      for (const game of selectActiveGames(phone.store.getState())) {
        await assertGameMatchesAccount(phone, game, checkedAt);
      }
      const { events, goals, checkRuns } = phone.data;
      expect(phone.store.getState().startup.errorCode).toBeNull();
      expect(listSortedIds([...events, ...goals])).toEqual(
        listSortedIds(runner.expectedRecords),
      );
      expect(checkRuns.map(run => run.error)).not.toContain('unexpected');
    }),
    getRunParameters(60),
  );
});
