import { METRICS } from './metrics';
import { addDays } from './reportDates';
import { isReported } from './reportDays';
import type { DailyTotals, Game, IsoDate } from './types';

interface WishlistAlert {
  gmtDate: IsoDate;
  adds: number;
  threshold: number;
}

/** Yesterday qualifies too, because Valve can publish a day late. */
export function findDueAlert(
  game: Game,
  totals: DailyTotals,
  today: IsoDate,
): WishlistAlert | null {
  const { alertThreshold: threshold, lastAlertedGmtDate } = game;
  if (threshold === null) {
    return null;
  }
  const day = [today, addDays(today, -1)]
    .filter(date => lastAlertedGmtDate === null || date > lastAlertedGmtDate)
    .map(date => METRICS.wishlist_adds.getDay(totals, date))
    .filter(isReported)
    .find(({ value }) => value >= threshold);
  return day ? { gmtDate: day.date, adds: day.value, threshold } : null;
}
