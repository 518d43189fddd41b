import sumBy from 'lodash/sumBy';
import { API_KEY, createConnectedPhone, TestPhone } from '../../test/TestPhone';
import type { Grouping } from '../domain/breakdown';
import { METRICS } from '../domain/metrics';
import { createPreview, type Preview } from './createPreview';
import { selectDailyTotals, selectGames } from './selectors';
import { selectDashboardFigures } from './selectors/dashboard';
import { setBackgroundEnabled } from './thunks/alerts';
import { connectApiKey, removeApiKey } from './thunks/apiKey';
import { purchasePlan } from './thunks/billing';
import { runCheck } from './thunks/check';
import { deleteAllData } from './thunks/deleteAllData';
import { lookUpGame } from './thunks/games';
import { loadBreakdown } from './thunks/reports';

describe('breakdowns', () => {
  const range = { startDate: '2026-10-12', endDate: '2027-01-09' };
  let preview: Preview;

  beforeAll(async () => {
    preview = await createPreview(new TestPhone().services);
  });

  // The Other row is the remainder, so the sum must hold without it.
  it.each<Grouping>([
    { report: 'wishlist', dimension: 'country', metricId: 'wishlist_net' },
    { report: 'wishlist', dimension: 'region', metricId: 'wishlist_adds' },
    { report: 'wishlist', dimension: 'language', metricId: 'wishlist_adds' },
    { report: 'sales', dimension: 'country', metricId: 'net_usd' },
    { report: 'sales', dimension: 'region', metricId: 'net_usd' },
    { report: 'sales', dimension: 'package', metricId: 'units' },
    { report: 'sales', dimension: 'platform', metricId: 'net_usd' },
  ])(
    'of $metricId by $dimension sum to the total of each game',
    async grouping => {
      const state = preview.store.getState();
      expect.hasAssertions();
      for (const game of selectGames(state)) {
        const rows = await preview.store.dispatch(
          loadBreakdown({ game, range, grouping }),
        );

        const { totals } = METRICS[grouping.metricId].summarizeRange(
          [selectDailyTotals(state, game.appId)],
          range,
        );
        expect(
          sumBy(
            rows.filter(row => row.label !== 'Other'),
            'value',
          ),
        ).toBe(totals);
      }
    },
  );
});

it('dates the sample relative to today in each report time zone', async () => {
  const phone = new TestPhone();
  phone.clock.setTime('2031-03-01T02:00:00Z');

  const { store } = await createPreview(phone.services);

  expect(selectDashboardFigures(store.getState()).metrics).toMatchObject({
    wishlist_adds: { latestDay: { date: '2031-03-01', status: 'reported' } },
    net_usd: { latestDay: { date: '2031-02-28', status: 'reported' } },
  });
});

it('has no effect on the services of the phone', async () => {
  const phone = await createConnectedPhone();
  const { keychain, widget, notifications, billing } = phone.services;
  const expectedEntries = phone.storage.getEntries();
  const expectedSnapshot = widget.snapshot;

  const { store } = await createPreview(phone.services);
  await Promise.allSettled([
    store.dispatch(runCheck()),
    store.dispatch(setBackgroundEnabled(true)),
    store.dispatch(lookUpGame(570)),
    store.dispatch(purchasePlan('monthly')),
    store.dispatch(connectApiKey(API_KEY)),
    store.dispatch(removeApiKey()),
    store.dispatch(deleteAllData()),
  ]);

  expect(phone.valve.requests).toEqual([]);
  expect(phone.storage.getEntries()).toEqual(expectedEntries);
  expect(keychain.apiKey).toBe(API_KEY);
  expect(widget.snapshot).toBe(expectedSnapshot);
  expect(notifications.deliveredAlerts).toEqual([]);
  expect(billing.calledMethods).not.toContain('purchase');
});
