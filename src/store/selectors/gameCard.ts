import { createSelector } from '@reduxjs/toolkit';
import { summarizeLastWeek } from '../../domain/dashboard';
import { METRICS } from '../../domain/metrics';
import type { NoSalesReason } from '../../domain/noSalesReason';
import type { RangeSummary } from '../../domain/reports';
import { calculateBarHeights } from '../../domain/sparkline';
import {
  calculateWishlistBalance,
  type WishlistBalance,
} from '../../domain/wishlistBalance';
import { selectDailyTotals, selectReportDates } from '.';
import { selectNoSalesReason } from './noSalesReason';

interface CardFigures {
  wishlistWeek: RangeSummary<number>;
  salesWeek: RangeSummary<number>;
  noSalesReason: NoSalesReason | null;
  /** Only for an unreleased game. */
  balance: WishlistBalance | null;
  barHeights: number[];
  isOutsideAccount: boolean;
}

/** Compare results with `isEqual`: most backfilled days change none of the values. */
export const selectCardFigures = createSelector(
  [selectDailyTotals, selectReportDates, selectNoSalesReason],
  (game, today, noSalesReason): CardFigures => ({
    wishlistWeek: summarizeLastWeek(METRICS.wishlist_net, [game], today),
    salesWeek: summarizeLastWeek(METRICS.net_usd, [game], today),
    noSalesReason,
    balance:
      noSalesReason === 'unreleased'
        ? calculateWishlistBalance(game, today.wishlist)
        : null,
    barHeights: calculateBarHeights(game, today.wishlist),
    isOutsideAccount: game.isOutsideAccount,
  }),
);
