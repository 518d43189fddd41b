import { listRows, mapFields, sumColumn } from './columns';
import { getDayIndex } from './dayTable';
import { convertToEpochDay, listDates } from './reportDates';
import type { DateRange, DayTable, IsoDate } from './types';

/** `dates` must be consecutive, oldest first. */
export function listUnstoredDates<Totals>(
  table: DayTable<Totals>,
  dates: IsoDate[],
): IsoDate[] {
  const { fetchedAt } = table;
  const offset = dates[0] ? getDayIndex(table, dates[0]) : 0;
  // Most tables have no gap, so only the dates after their end are missing.
  if (offset >= 0 && !fetchedAt.includes(null, offset)) {
    return dates.slice(Math.max(0, fetchedAt.length - offset));
  }
  return dates.filter(
    (_date, index) => typeof fetchedAt[offset + index] !== 'number',
  );
}

function sumField<Totals>(
  tables: DayTable<Totals>[],
  field: keyof Totals,
  { startDate, endDate }: DateRange,
): number {
  const firstEpochDay = convertToEpochDay(startDate);
  const lastEpochDay = convertToEpochDay(endDate);
  return tables.reduce((sum, { startEpochDay, totals }) => {
    const startIndex = Math.max(0, firstEpochDay - startEpochDay);
    const endIndex = Math.max(0, lastEpochDay + 1 - startEpochDay);
    return sum + sumColumn(totals[field].slice(startIndex, endIndex));
  }, 0);
}

/** The sums over all `tables` and all days of `range`. */
export function sumFields<Totals, Field extends keyof Totals>(
  tables: DayTable<Totals>[],
  fields: Field[],
  range: DateRange,
): Record<Field, number> {
  return mapFields(fields, field => sumField(tables, field, range));
}

function sumFieldByDay<Totals>(
  tables: DayTable<Totals>[],
  field: keyof Totals,
  range: DateRange,
): number[] {
  let sums = listDates(range).map(() => 0);
  tables.forEach(table => {
    const column = table.totals[field];
    const offset = getDayIndex(table, range.startDate);
    sums = sums.map((sum, index) => sum + (column[offset + index] ?? 0));
  });
  return sums;
}

/** The sums over all `tables` on each day of `range`, oldest first. */
export function sumFieldsByDay<Totals, Field extends keyof Totals>(
  tables: DayTable<Totals>[],
  fields: Field[],
  range: DateRange,
): Record<Field, number>[] {
  return listRows<Record<Field, number>>(
    mapFields(fields, field => sumFieldByDay(tables, field, range)),
  );
}
