import { type RangeSummary, SALES_REPORT, summarizeRange } from './reports';
import type { DailyTotals, IsoDate, SalesTotals } from './types';

/** Sales from the first of the month through `pacificDate`. */
export function summarizeMonthToDate(
  games: DailyTotals[],
  pacificDate: IsoDate,
): RangeSummary<SalesTotals> {
  const startDate = pacificDate.replace(/\d\d$/, '01');
  return summarizeRange(SALES_REPORT, games, {
    startDate,
    endDate: pacificDate,
  });
}
