import findLast from 'lodash/findLast';
import { addDays, getRetentionRange, listDates } from './reportDates';
import { getWishlistDay, isReported, listReportedValues } from './reportDays';
import type { BalanceCheckpoint, DailyTotals, IsoDate } from './types';
import { calculateWishlistNet, sumWishlistTotals } from './wishlistTotals';

export type WishlistBalance =
  | ({ status: 'known' } & BalanceCheckpoint)
  /** A check can still fetch the days that are needed. */
  | { status: 'notLoaded' }
  /** Days outside retention are needed. `hasGap`: a balance was known before. */
  | { status: 'needsEntry'; hasGap: boolean };

function getCheckpoint({ wishlist }: DailyTotals): BalanceCheckpoint | null {
  if (wishlist.balanceCheckpoint || wishlist.firstDate === null) {
    return wishlist.balanceCheckpoint;
  }
  return {
    balance: 0,
    throughDate: addDays(wishlist.firstDate, -1),
    source: 'reports',
  };
}

/** Adds the following complete days, up to the day before `stopDate`. */
function advanceCheckpoint(
  game: DailyTotals,
  checkpoint: BalanceCheckpoint,
  stopDate: IsoDate,
): BalanceCheckpoint {
  let { balance, throughDate } = checkpoint;
  for (
    let date = addDays(throughDate, 1);
    date < stopDate;
    date = addDays(date, 1)
  ) {
    const day = getWishlistDay(game, date);
    if (day.status !== 'reported' || !day.isComplete) {
      break;
    }
    balance += calculateWishlistNet(day.value);
    throughDate = date;
  }
  return { ...checkpoint, balance, throughDate };
}

/** The checkpoint to store when the days before `retentionStartDate` are pruned. */
export function calculatePrunedCheckpoint(
  game: DailyTotals,
  retentionStartDate: IsoDate,
): BalanceCheckpoint | null {
  const checkpoint = getCheckpoint(game);
  const advanced =
    checkpoint && advanceCheckpoint(game, checkpoint, retentionStartDate);
  return advanced?.throughDate === checkpoint?.throughDate
    ? game.wishlist.balanceCheckpoint
    : advanced;
}

export function calculateWishlistBalance(
  game: DailyTotals,
  today: IsoDate,
): WishlistBalance {
  const storedCheckpoint = getCheckpoint(game);
  if (!storedCheckpoint) {
    return { status: 'notLoaded' };
  }
  const retentionStartDate = getRetentionRange(today).startDate;
  const checkpoint = advanceCheckpoint(
    game,
    storedCheckpoint,
    retentionStartDate,
  );
  const startDate = addDays(checkpoint.throughDate, 1);
  if (startDate < retentionStartDate) {
    return {
      status: 'needsEntry',
      hasGap:
        game.wishlist.balanceCheckpoint !== null ||
        checkpoint.throughDate > storedCheckpoint.throughDate,
    };
  }

  // Days since the last check may be missing; a missing day before it may not.
  const days = listDates({ startDate, endDate: today }).map(date =>
    getWishlistDay(game, date),
  );
  const lastLoadedDate =
    findLast(days, day => day.status !== 'notLoaded')?.date ?? startDate;
  if (
    days.some(day => day.status === 'notLoaded' && day.date < lastLoadedDate)
  ) {
    return { status: 'notLoaded' };
  }
  const netChange = calculateWishlistNet(
    sumWishlistTotals(listReportedValues(days)),
  );
  return {
    status: 'known',
    balance: checkpoint.balance + netChange,
    throughDate: findLast(days, isReported)?.date ?? checkpoint.throughDate,
    source: checkpoint.source,
  };
}

/** `balance` is the total that Steamworks shows at the end of `throughDate`. */
export function applyEnteredBalance(
  game: DailyTotals,
  balance: number,
  throughDate: IsoDate,
): DailyTotals {
  return {
    ...game,
    wishlist: {
      ...game.wishlist,
      balanceCheckpoint: { balance, throughDate, source: 'user' },
    },
  };
}
