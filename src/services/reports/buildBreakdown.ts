import {
  addSalesRows,
  addWishlistDetails,
  type BreakdownRow,
  type Grouping,
  type GroupSums,
  listBreakdownRows,
} from '../../domain/breakdown';
import { WISHLIST_METRICS } from '../../domain/metrics';
import { listDates } from '../../domain/reportDates';
import type { DateRange, Game } from '../../domain/types';
import type { Database } from '../storage/Database';
import { visitSalesDays, visitWishlistDays } from '../storage/readRows';

export interface BreakdownRequest {
  game: Game;
  range: DateRange;
  grouping: Grouping;
}

export async function buildBreakdown(
  database: Database,
  { game, range, grouping }: BreakdownRequest,
): Promise<BreakdownRow[]> {
  const labels = database.getData().dimensionLabels;
  const gameDates = listDates(range).map(date => ({ game, date }));
  const sums: GroupSums = new Map();
  let total = 0;
  if (grouping.report === 'wishlist') {
    await visitWishlistDays(database, gameDates, ({ totals, details }) => {
      addWishlistDetails(sums, grouping, labels, details);
      total += WISHLIST_METRICS[grouping.metricId].getValue(totals);
    });
  } else {
    await visitSalesDays(database, gameDates, rows =>
      addSalesRows(sums, grouping, labels, rows),
    );
    // Every sales row belongs to a group.
    sums.forEach(group => (total += group.value));
  }
  return listBreakdownRows(sums, total);
}
