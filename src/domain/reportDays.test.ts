import { buildDailyTotals } from '../../test/buildRecords';
import { getSalesDay, getWishlistDay } from './reportDays';

const DATE = '2027-01-07';

describe('getWishlistDay', () => {
  it.each([
    ['2027-01-07T23:59:59Z', false],
    ['2027-01-08T00:00:00Z', true],
  ])(
    'reports a day fetched at %s with isComplete=%p',
    (checkedAt, isComplete) => {
      const game = buildDailyTotals({
        wishlist: { [DATE]: { adds: 5 } },
        checkedAt,
      });

      expect(getWishlistDay(game, DATE)).toMatchObject({
        status: 'reported',
        value: { adds: 5 },
        isComplete,
      });
    },
  );

  it('is unpublished when found empty less than 24 hours after it ended', () => {
    const game = buildDailyTotals({
      wishlist: { [DATE]: null },
      checkedAt: '2027-01-08T23:59:59Z',
    });

    expect(getWishlistDay(game, DATE).status).toBe('unpublished');
  });

  it('is zero when found empty 24 hours after it ended', () => {
    const game = buildDailyTotals({
      wishlist: { [DATE]: null },
      checkedAt: '2027-01-09T00:00:00Z',
    });

    expect(getWishlistDay(game, DATE)).toMatchObject({
      status: 'reported',
      value: { adds: 0 },
      isComplete: true,
    });
  });

  it('is zero before app_min_date without a request', () => {
    const game = buildDailyTotals({ firstDate: '2027-01-08' });

    expect(getWishlistDay(game, DATE)).toMatchObject({
      status: 'reported',
      value: { adds: 0 },
    });
  });

  it('is not loaded when it was never requested', () => {
    const game = buildDailyTotals({ firstDate: DATE });

    expect(getWishlistDay(game, DATE).status).toBe('notLoaded');
  });
});

describe('getSalesDay', () => {
  const sales = { [DATE]: { netUsd: 10_0000 } };

  it.each([
    ['2027-01-08T07:59:59Z', false],
    ['2027-01-08T08:00:00Z', true],
  ])(
    'reports a day fetched at %s with isComplete=%p',
    (checkedAt, isComplete) => {
      const game = buildDailyTotals({ sales, checkedAt });

      expect(getSalesDay(game, DATE)).toMatchObject({
        status: 'reported',
        value: { netUsd: 10_0000 },
        isComplete,
      });
    },
  );

  it.each([
    ['omits', [], true],
    ['lists', [DATE], false],
  ])(
    'keeps stored totals when a later changed-dates response %s the day',
    (_verb, pendingSalesDates, isComplete) => {
      const game = buildDailyTotals({ sales, pendingSalesDates });
      game.sales.days.fetchedAt = [Date.parse('2027-01-07T20:00:00Z')];

      expect(getSalesDay(game, DATE)).toMatchObject({
        value: { netUsd: 10_0000 },
        isComplete,
      });
    },
  );

  it.each([
    ['notLoaded', '2027-01-07T07:59:59Z'],
    ['unpublished', '2027-01-07T08:00:00Z'],
    ['unpublished', '2027-01-09T07:59:59Z'],
  ])('is %s without rows after a request at %s', (expected, checkedAt) => {
    const game = buildDailyTotals({ sales: {}, checkedAt });

    expect(getSalesDay(game, DATE).status).toBe(expected);
  });

  it('is zero without rows 24 hours after it ended', () => {
    const game = buildDailyTotals({
      sales: {},
      checkedAt: '2027-01-09T08:00:00Z',
    });

    expect(getSalesDay(game, DATE)).toMatchObject({
      status: 'reported',
      value: { netUsd: 0 },
      isComplete: true,
    });
  });

  it.each([
    ['sales were never requested', {}],
    [
      'it is pending with no stored totals',
      { sales: {}, pendingSalesDates: [DATE] },
    ],
    ['the game is outside the account', { sales: {}, isOutsideAccount: true }],
  ])('is not loaded when %s', (_condition, options) => {
    expect(getSalesDay(buildDailyTotals(options), DATE).status).toBe(
      'notLoaded',
    );
  });

  it('is not loaded before the first synchronized date', () => {
    const game = buildDailyTotals({ sales: {} });

    expect(getSalesDay(game, '2026-10-11').status).toBe('notLoaded');
  });
});
