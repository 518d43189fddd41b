import { buildDailyTotals, buildGame, TODAY } from '../../test/buildRecords';
import { findDueAlert } from './alerts';

const GAME = buildGame({ alertThreshold: 100 });

function buildTwoDays(yesterdayAdds: number, todayAdds: number) {
  return buildDailyTotals({
    wishlist: {
      '2027-01-08': { adds: yesterdayAdds },
      '2027-01-09': { adds: todayAdds },
    },
  });
}

it('alerts when the adds equal the threshold', () => {
  expect(findDueAlert(GAME, buildTwoDays(0, 100), TODAY)).toEqual({
    gmtDate: '2027-01-09',
    adds: 100,
    threshold: 100,
  });
});

it('does not alert below the threshold', () => {
  expect(findDueAlert(GAME, buildTwoDays(99, 99), TODAY)).toBeNull();
});

it('does not alert without a threshold', () => {
  expect(findDueAlert(buildGame(), buildTwoDays(500, 500), TODAY)).toBeNull();
});

it('chooses today when both days reach the threshold', () => {
  expect(findDueAlert(GAME, buildTwoDays(500, 120), TODAY)?.gmtDate).toBe(
    '2027-01-09',
  );
});

it('alerts for yesterday while today is unpublished', () => {
  const totals = buildDailyTotals({
    wishlist: { '2027-01-08': { adds: 120 }, '2027-01-09': null },
  });

  expect(findDueAlert(GAME, totals, TODAY)?.gmtDate).toBe('2027-01-08');
});

it('ignores the days before yesterday', () => {
  const totals = buildDailyTotals({
    wishlist: { '2027-01-07': { adds: 500 } },
  });

  expect(findDueAlert(GAME, totals, TODAY)).toBeNull();
});

it('does not alert for the last alerted day or an earlier one', () => {
  const game = { ...GAME, lastAlertedGmtDate: '2027-01-09' };

  expect(findDueAlert(game, buildTwoDays(500, 500), TODAY)).toBeNull();
});

it('alerts again on the day after the last alerted day', () => {
  const game = { ...GAME, lastAlertedGmtDate: '2027-01-08' };

  expect(findDueAlert(game, buildTwoDays(500, 120), TODAY)?.gmtDate).toBe(
    '2027-01-09',
  );
});
