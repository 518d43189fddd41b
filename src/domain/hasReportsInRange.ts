import { listDates } from './reportDates';
import type { DailyTotals, DateRange, ReportKind } from './types';

/** False when Valve sent nothing for the range, even if its days count as zeros. */
export function hasReportsInRange(
  game: DailyTotals,
  report: ReportKind,
  range: DateRange,
): boolean {
  return listDates(range).some(date => game[report].days[date]?.totals);
}
