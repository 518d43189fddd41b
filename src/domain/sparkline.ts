import { getRangeEndingOn, listDates, WEEK_DAY_COUNT } from './reportDates';
import { getWishlistDay } from './reportDays';
import type { DailyTotals, IsoDate } from './types';

/** The last seven days of wishlist adds as fractions of the largest, oldest first. */
export function calculateBarHeights(
  game: DailyTotals,
  today: IsoDate,
): number[] {
  const dailyAdds = listDates(getRangeEndingOn(today, WEEK_DAY_COUNT))
    .map(date => getWishlistDay(game, date))
    .map(day => (day.status === 'reported' ? day.value.adds : 0));
  const maxAdds = Math.max(1, ...dailyAdds);
  return dailyAdds.map(adds => adds / maxAdds);
}
