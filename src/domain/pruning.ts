import { deleteDaysBefore } from './dayTable';
import { getRetentionRange } from './reportDates';
import type {
  DailyTotals,
  IsoDate,
  ReportDates,
  SalesHistory,
  WishlistHistory,
} from './types';
import { calculatePrunedCheckpoint } from './wishlistBalance';

function pruneWishlist(game: DailyTotals, startDate: IsoDate): WishlistHistory {
  const { wishlist } = game;
  const days = deleteDaysBefore(wishlist.days, startDate);
  if (days === wishlist.days) {
    return wishlist;
  }
  return {
    ...wishlist,
    days,
    balanceCheckpoint: calculatePrunedCheckpoint(game, startDate),
  };
}

function pruneSales(sales: SalesHistory, startDate: IsoDate): SalesHistory {
  const { days, syncState } = sales;
  if (!syncState || syncState.startDate >= startDate) {
    return sales;
  }
  return {
    days: deleteDaysBefore(days, startDate),
    syncState: {
      ...syncState,
      startDate,
      pendingSalesDates: syncState.pendingSalesDates.filter(
        date => date >= startDate,
      ),
    },
  };
}

/** Deletes the days outside retention. Returns `game` if there are none. */
export function pruneDailyTotals(
  game: DailyTotals,
  today: ReportDates,
): DailyTotals {
  const wishlist = pruneWishlist(
    game,
    getRetentionRange(today.wishlist).startDate,
  );
  const sales = pruneSales(
    game.sales,
    getRetentionRange(today.sales).startDate,
  );
  return wishlist === game.wishlist && sales === game.sales
    ? game
    : { ...game, wishlist, sales };
}
