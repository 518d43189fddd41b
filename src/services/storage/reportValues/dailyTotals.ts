import * as v from 'valibot';
import { mapFields } from '../../../domain/columns';
import { SALES_FIELDS } from '../../../domain/salesTotals';
import type {
  DailyTotals,
  DayTable,
  SalesTotals,
  WishlistTotals,
} from '../../../domain/types';
import { WISHLIST_FIELDS } from '../../../domain/wishlistTotals';
import { dateSchema, integerSchema } from '../recordSchemas';
import {
  haveEqualLengths,
  nullableNumberColumnSchema,
  numberColumnSchema,
  stringColumnSchema,
} from './columnSchemas';

function createDayTableSchema<Totals>(
  totalsSchema: v.GenericSchema<DayTable<Totals>['totals']>,
): v.GenericSchema<DayTable<Totals>> {
  return v.pipe(
    v.object({
      startEpochDay: integerSchema,
      fetchedAt: nullableNumberColumnSchema,
      rowCount: nullableNumberColumnSchema,
      totals: totalsSchema,
    }),
    v.check(({ fetchedAt, rowCount, totals }) =>
      haveEqualLengths(
        [fetchedAt, rowCount].concat(Object.values<number[]>(totals)),
      ),
    ),
  );
}

const wishlistSchema = v.object({
  days: createDayTableSchema<WishlistTotals>(
    v.object(mapFields(WISHLIST_FIELDS, () => numberColumnSchema)),
  ),
  firstDate: v.nullable(dateSchema),
  balanceCheckpoint: v.nullable(
    v.object({
      balance: v.number(),
      throughDate: dateSchema,
      source: v.picklist(['reports', 'user']),
    }),
  ),
});

const salesSchema = v.object({
  days: createDayTableSchema<SalesTotals>(
    v.object(mapFields(SALES_FIELDS, () => numberColumnSchema)),
  ),
  syncState: v.nullable(
    v.object({
      highWatermark: v.string(),
      changedDatesFetchedAt: v.number(),
      startDate: dateSchema,
      pendingSalesDates: stringColumnSchema,
    }),
  ),
});

export const dailyTotalsSchema: v.GenericSchema<DailyTotals> = v.object({
  wishlist: wishlistSchema,
  sales: salesSchema,
  isOutsideAccount: v.boolean(),
});
