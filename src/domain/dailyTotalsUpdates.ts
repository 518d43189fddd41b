import {
  getDayTotals,
  getRowCount,
  listStoredDates,
  setStoredDay,
} from './dayTable';
import { getLaterDate, mergeDates } from './reportDates';
import type {
  DailyTotals,
  IsoDate,
  SalesHistory,
  SalesTotals,
  StoredDay,
  Timestamp,
  WishlistTotals,
} from './types';

interface ChangedDatesUpdate {
  /** The `highwatermark` parameter of the request. */
  requestedWatermark: string;
  highWatermark: string;
  dates: IsoDate[];
  fetchedAt: Timestamp;
  retentionStartDate: IsoDate;
}

export function applyChangedDates(
  game: DailyTotals,
  update: ChangedDatesUpdate,
): DailyTotals {
  const { days, syncState } = game.sales;
  // A response to another watermark need not list a date that lost all its rows.
  const unconfirmedDates =
    syncState?.highWatermark === update.requestedWatermark
      ? []
      : listStoredDates(days);
  const startDate = getLaterDate(
    syncState?.startDate ?? update.retentionStartDate,
    update.retentionStartDate,
  );
  const pendingSalesDates = mergeDates([
    syncState?.pendingSalesDates ?? [],
    unconfirmedDates,
    update.dates,
  ]).filter(date => date >= startDate);
  return {
    ...game,
    sales: {
      days,
      syncState: {
        highWatermark: update.highWatermark,
        changedDatesFetchedAt: update.fetchedAt,
        startDate,
        pendingSalesDates,
      },
    },
  };
}

/** Replaces the whole date. A null `day` means that the game has no rows on it. */
export function applySalesDay(
  game: DailyTotals,
  pacificDate: IsoDate,
  day: StoredDay<SalesTotals> | null,
): DailyTotals {
  const { days, syncState } = game.sales;
  return {
    ...game,
    sales: {
      days: setStoredDay(days, pacificDate, day),
      syncState: syncState && {
        ...syncState,
        pendingSalesDates: syncState.pendingSalesDates.filter(
          date => date !== pacificDate,
        ),
      },
    },
  };
}

/** Dates without totals become not loaded, and the next check lists every date. */
function discardWatermark({ days, syncState }: SalesHistory): SalesHistory {
  return {
    days,
    syncState: syncState && {
      ...syncState,
      highWatermark: '',
      changedDatesFetchedAt: 0,
    },
  };
}

export function applyWishlistDay(
  game: DailyTotals,
  gmtDate: IsoDate,
  day: StoredDay<WishlistTotals | null>,
  firstDate: IsoDate | null,
): DailyTotals {
  return {
    isOutsideAccount: false,
    // Sales responses omitted the game's rows while the key could not read it.
    sales: game.isOutsideAccount ? discardWatermark(game.sales) : game.sales,
    wishlist: {
      ...game.wishlist,
      days: setStoredDay(game.wishlist.days, gmtDate, day),
      firstDate: firstDate ?? game.wishlist.firstDate,
    },
  };
}

/** Keeps the totals of `pacificDates`, and makes the next check fetch them. */
export function invalidateSalesDays(
  game: DailyTotals,
  pacificDates: IsoDate[],
): DailyTotals {
  const { days, syncState } = game.sales;
  if (!syncState) {
    return game;
  }
  const pendingSalesDates = mergeDates([
    syncState.pendingSalesDates,
    pacificDates,
  ]);
  return {
    ...game,
    sales: { days, syncState: { ...syncState, pendingSalesDates } },
  };
}

/** Keeps the totals of `gmtDates`, and makes the next check fetch them. */
export function invalidateWishlistDays(
  game: DailyTotals,
  gmtDates: IsoDate[],
): DailyTotals {
  let { days } = game.wishlist;
  for (const date of gmtDates) {
    const rowCount = getRowCount(days, date);
    if (rowCount !== null) {
      const totals = getDayTotals(days, date);
      days = setStoredDay(days, date, { totals, rowCount, fetchedAt: 0 });
    }
  }
  return { ...game, wishlist: { ...game.wishlist, days } };
}
