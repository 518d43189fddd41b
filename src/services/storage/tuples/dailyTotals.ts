import { z } from 'zod';
import type {
  DailyTotals,
  SalesHistory,
  WishlistHistory,
} from '../../../domain/types';
import { STARTUP_PARSE_OPTIONS } from '../decodeValue';
import { createTupleListSchema } from './createTupleListSchema';

/** A wishlist day for which Valve sent no report. */
type EmptyDayTuple = [date: string, fetchedAt: number];

type WishlistDayTuple = [
  date: string,
  fetchedAt: number,
  rowCount: number,
  adds: number,
  removes: number,
  purchases: number,
  gifts: number,
];

type SalesDayTuple = [
  date: string,
  fetchedAt: number,
  rowCount: number,
  grossUsd: number,
  returnsUsd: number,
  taxUsd: number,
  netUsd: number,
  unitsSold: number,
  unitsReturned: number,
  unitsDiscounted: number,
  discountPctSum: number,
  keyActivations: number,
  tier1NetUsd: number,
  tier2NetUsd: number,
];

const wishlistSchema = z.object({
  days: createTupleListSchema<WishlistDayTuple>({ stringCount: 1, length: 7 }),
  emptyDays: createTupleListSchema<EmptyDayTuple>({
    stringCount: 1,
    length: 2,
  }),
  firstDate: z.iso.date().nullable(),
  balanceCheckpoint: z
    .object({
      balance: z.number(),
      throughDate: z.iso.date(),
      source: z.enum(['reports', 'user']),
    })
    .nullable(),
});
type EncodedWishlist = z.output<typeof wishlistSchema>;

const salesSchema = z.object({
  days: createTupleListSchema<SalesDayTuple>({ stringCount: 1, length: 14 }),
  syncState: z
    .object({
      highWatermark: z.string(),
      changedDatesFetchedAt: z.number(),
      startDate: z.iso.date(),
      pendingSalesDates: z.array(z.string()),
    })
    .nullable(),
});
type EncodedSales = z.output<typeof salesSchema>;

const dailyTotalsSchema = z.object({
  wishlist: wishlistSchema,
  sales: salesSchema,
  isOutsideAccount: z.boolean(),
});

function encodeWishlist(wishlist: WishlistHistory): EncodedWishlist {
  const days: WishlistDayTuple[] = [];
  const emptyDays: EmptyDayTuple[] = [];
  for (const [date, { totals, fetchedAt, rowCount }] of Object.entries(
    wishlist.days,
  )) {
    if (totals) {
      const { adds, removes, purchases, gifts } = totals;
      days.push([date, fetchedAt, rowCount, adds, removes, purchases, gifts]);
    } else {
      emptyDays.push([date, fetchedAt]);
    }
  }
  return { ...wishlist, days, emptyDays };
}

function decodeWishlist({
  emptyDays,
  ...wishlist
}: EncodedWishlist): WishlistHistory {
  const days: WishlistHistory['days'] = {};
  emptyDays.forEach(tuple => {
    days[tuple[0]] = { fetchedAt: tuple[1], rowCount: 0, totals: null };
  });
  wishlist.days.forEach(tuple => {
    // Without a JIT, two flat object literals are faster than a nested one.
    const totals = {
      adds: tuple[3],
      removes: tuple[4],
      purchases: tuple[5],
      gifts: tuple[6],
    };
    days[tuple[0]] = { fetchedAt: tuple[1], rowCount: tuple[2], totals };
  });
  return { ...wishlist, days };
}

function encodeSales({ days, syncState }: SalesHistory): EncodedSales {
  return {
    syncState,
    days: Object.entries(days).map(
      ([date, { totals, fetchedAt, rowCount }]) => [
        date,
        fetchedAt,
        rowCount,
        totals.grossUsd,
        totals.returnsUsd,
        totals.taxUsd,
        totals.netUsd,
        totals.unitsSold,
        totals.unitsReturned,
        totals.unitsDiscounted,
        totals.discountPctSum,
        totals.keyActivations,
        totals.tier1NetUsd,
        totals.tier2NetUsd,
      ],
    ),
  };
}

function decodeSales(sales: EncodedSales): SalesHistory {
  const days: SalesHistory['days'] = {};
  sales.days.forEach(tuple => {
    const totals = {
      grossUsd: tuple[3],
      returnsUsd: tuple[4],
      taxUsd: tuple[5],
      netUsd: tuple[6],
      unitsSold: tuple[7],
      unitsReturned: tuple[8],
      unitsDiscounted: tuple[9],
      discountPctSum: tuple[10],
      keyActivations: tuple[11],
      tier1NetUsd: tuple[12],
      tier2NetUsd: tuple[13],
    };
    days[tuple[0]] = { fetchedAt: tuple[1], rowCount: tuple[2], totals };
  });
  return { days, syncState: sales.syncState };
}

export function encodeDailyTotals({
  wishlist,
  sales,
  isOutsideAccount,
}: DailyTotals): string {
  return JSON.stringify({
    wishlist: encodeWishlist(wishlist),
    sales: encodeSales(sales),
    isOutsideAccount,
  });
}

export function decodeDailyTotals(json: unknown): DailyTotals {
  const { wishlist, sales, isOutsideAccount } = dailyTotalsSchema.parse(
    json,
    STARTUP_PARSE_OPTIONS,
  );
  return {
    wishlist: decodeWishlist(wishlist),
    sales: decodeSales(sales),
    isOutsideAccount,
  };
}
