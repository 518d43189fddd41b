import { getErrorCode } from '../../domain/AppError';
import { applyWishlistDay } from '../../domain/dailyTotalsUpdates';
import { isDayFinalAt } from '../../domain/dayStates';
import { getFetchTime } from '../../domain/dayTable';
import { mergeLabels } from '../../domain/dimensionLabels';
import { getDailyTotals, updateDailyTotals } from '../../domain/storedData';
import type { IsoDate } from '../../domain/types';
import { listCountryRows } from '../../domain/wishlistTotals';
import { encodeWishlistDetails } from '../storage/reportValues/wishlistDetails';
import { getRowsKey } from '../storage/storageKeys';
import type { CheckContext } from './types';

/** Valve has no change feed for wishlists, so a day is fetched until it is final. */
export function needsWishlistFetch(
  { database }: CheckContext,
  appId: number,
  gmtDate: IsoDate,
): boolean {
  const { days, firstDate } = getDailyTotals(
    database.getData(),
    appId,
  ).wishlist;
  const fetchedAt = getFetchTime(days, gmtDate);
  if (fetchedAt !== null) {
    return !isDayFinalAt(fetchedAt, gmtDate, 'wishlist');
  }
  return firstDate === null || gmtDate >= firstDate;
}

async function storeWishlistDay(
  { client, database, clock, tracker }: CheckContext,
  appId: number,
  gmtDate: IsoDate,
): Promise<void> {
  const fetchedAt = clock.getTime();
  const { day, firstDate, labels } = await client.fetchWishlist(appId, gmtDate);
  const storedDay = {
    totals: day?.totals ?? null,
    fetchedAt,
    rowCount: day ? listCountryRows(day).length : 0,
  };
  await database.updateData(
    data => ({
      ...updateDailyTotals(data, [appId], totals =>
        applyWishlistDay(totals, gmtDate, storedDay, firstDate),
      ),
      dimensionLabels: mergeLabels(data.dimensionLabels, labels),
    }),
    day
      ? {
          [getRowsKey('wishlist', appId, gmtDate)]: encodeWishlistDetails(
            day.details,
          ),
        }
      : {},
  );
  tracker.hasReachedValve = true;
  tracker.recordStoredItem('wishlist');
}

export async function syncWishlistDay(
  context: CheckContext,
  appId: number,
  gmtDate: IsoDate,
): Promise<void> {
  const { database, tracker } = context;
  // An earlier response of this check may have set firstDate or refused the game.
  if (
    tracker.refusedAppIds.has(appId) ||
    !needsWishlistFetch(context, appId, gmtDate)
  ) {
    return;
  }
  try {
    await storeWishlistDay(context, appId, gmtDate);
  } catch (error) {
    if (getErrorCode(error) === 'notInAccount') {
      tracker.refusedAppIds.add(appId);
      await database.updateData(data =>
        updateDailyTotals(data, [appId], totals => ({
          ...totals,
          isOutsideAccount: true,
        })),
      );
    }
    throw error;
  }
}
