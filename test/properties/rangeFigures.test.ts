import fc from 'fast-check';
import sum from 'lodash/sum';
import { METRICS } from '../../src/domain/metrics';
import { addDays, listDates } from '../../src/domain/reportDates';
import { isComplete, listReportedValues } from '../../src/domain/reportDays';
import { buildDailyTotals } from '../buildRecords';
import { getRunParameters } from './getRunParameters';

// Range figures skip the state of most days, so they are compared with each day's.

/** Eight dates around the first one that the sales of `buildDailyTotals` cover. */
const dateArbitrary = fc.nat(7).map(index => addDays('2026-10-11', index));
const countArbitrary = fc.integer({ min: -5, max: 100 });

const gameArbitrary = fc
  .record({
    wishlist: fc.dictionary(
      dateArbitrary,
      fc.option(fc.record({ adds: countArbitrary, removes: countArbitrary })),
    ),
    sales: fc.option(
      fc.dictionary(dateArbitrary, fc.record({ netUsd: countArbitrary })),
      { nil: undefined },
    ),
    pendingSalesDates: fc.array(dateArbitrary, { maxLength: 1 }),
    firstDate: fc.option(dateArbitrary, { nil: undefined }),
    checkedAt: fc
      .tuple(
        dateArbitrary,
        fc.constantFrom('T00:00:00Z', 'T06:59:59Z', 'T07:00:00Z', 'T23:59:59Z'),
      )
      .map(([date, time]) => date + time),
    isOutsideAccount: fc.boolean(),
  })
  .map(buildDailyTotals);

const rangeArbitrary = fc
  .tuple(dateArbitrary, fc.nat(3))
  .map(([startDate, dayCount]) => ({
    startDate,
    endDate: addDays(startDate, dayCount),
  }));

const gamesArbitrary = fc.array(gameArbitrary, { maxLength: 3 });

describe.each(['wishlist_net', 'net_usd'] as const)('%s', metricId => {
  const metric = METRICS[metricId];

  it('is complete for a range exactly when each day is', () => {
    fc.assert(
      fc.property(gameArbitrary, rangeArbitrary, (game, range) => {
        const days = listDates(range).map(date => metric.getDay(game, date));

        expect(metric.isRangeComplete(game, range)).toBe(
          days.every(isComplete),
        );
      }),
      getRunParameters(2000),
    );
  });

  it('has the sum of the reported days as its total', () => {
    fc.assert(
      fc.property(gamesArbitrary, rangeArbitrary, (games, range) => {
        const values = listReportedValues(
          games.flatMap(game =>
            listDates(range).map(date => metric.getDay(game, date)),
          ),
        );

        expect(metric.summarizeRange(games, range).totals).toBe(
          values.length > 0 ? sum(values) : null,
        );
      }),
      getRunParameters(500),
    );
  });

  it('counts the dates that are not loaded for some game', () => {
    fc.assert(
      fc.property(gamesArbitrary, rangeArbitrary, (games, range) => {
        const expectedDates = listDates(range).filter(date =>
          games.some(game => metric.getDay(game, date).status === 'notLoaded'),
        );

        expect(metric.summarizeRange(games, range).notLoadedDayCount).toBe(
          expectedDates.length,
        );
      }),
      getRunParameters(500),
    );
  });
});
