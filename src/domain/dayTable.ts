import { listFields, mapFields } from './columns';
import { convertToEpochDay, convertToIsoDate } from './reportDates';
import type { DayTable, IsoDate, StoredDay, Timestamp } from './types';

/** Any `DayTable`, for functions that read no totals. */
type AnyDayTable = Omit<DayTable<unknown>, 'totals'>;

export function createDayTable<Totals>(
  fields: (keyof Totals)[],
): DayTable<Totals> {
  return {
    startEpochDay: 0,
    fetchedAt: [],
    rowCount: [],
    totals: mapFields(fields, () => []),
  };
}

/** Outside the arrays for a date that the table does not cover. */
export function getDayIndex(table: AnyDayTable, date: IsoDate): number {
  return convertToEpochDay(date) - table.startEpochDay;
}

/** Null when the day is not stored. */
export function getFetchTime(
  table: AnyDayTable,
  date: IsoDate,
): Timestamp | null {
  return table.fetchedAt[getDayIndex(table, date)] ?? null;
}

/** Null when the day has no report. */
export function getRowCount(table: AnyDayTable, date: IsoDate): number | null {
  return table.rowCount[getDayIndex(table, date)] ?? null;
}

export function hasReport(table: AnyDayTable, date: IsoDate): boolean {
  return getRowCount(table, date) !== null;
}

/** Zeros when the day has no report. */
export function getDayFields<Totals, Field extends keyof Totals>(
  table: DayTable<Totals>,
  fields: Field[],
  date: IsoDate,
): Record<Field, number> {
  const index = getDayIndex(table, date);
  return mapFields(fields, field => table.totals[field][index] ?? 0);
}

export function getDayTotals<Totals>(
  table: DayTable<Totals>,
  date: IsoDate,
): Totals {
  return getDayFields(table, listFields(table.totals), date) as Totals;
}

export function hasStoredDays(table: AnyDayTable): boolean {
  return table.fetchedAt.some(time => time !== null);
}

function listDatesWithValue(
  table: AnyDayTable,
  column: 'fetchedAt' | 'rowCount',
): IsoDate[] {
  const dates: IsoDate[] = [];
  table[column].forEach((cell, index) => {
    if (cell !== null) {
      dates.push(convertToIsoDate(table.startEpochDay + index));
    }
  });
  return dates;
}

/** Oldest first. Includes the stored days that have no report. */
export function listStoredDates(table: AnyDayTable): IsoDate[] {
  return listDatesWithValue(table, 'fetchedAt');
}

export function listDatesWithReport(table: AnyDayTable): IsoDate[] {
  return listDatesWithValue(table, 'rowCount');
}

/** Pads a copy of `column` with `emptyCell` up to `index`, which may be negative. */
function setCell<Cell>(
  column: Cell[],
  index: number,
  cell: Cell,
  emptyCell: Cell,
): Cell[] {
  const createPadding = (length: number): Cell[] =>
    length > 0 ? Array<Cell>(length).fill(emptyCell) : [];
  const cells = createPadding(-index).concat(
    column,
    createPadding(index + 1 - column.length),
  );
  cells[Math.max(0, index)] = cell;
  return cells;
}

/** A null `day` deletes the date. */
export function setStoredDay<Totals extends Record<keyof Totals, number>>(
  table: DayTable<Totals>,
  date: IsoDate,
  day: StoredDay<Totals | null> | null,
): DayTable<Totals> {
  if (!day && getFetchTime(table, date) === null) {
    return table;
  }
  const index = table.fetchedAt.length === 0 ? 0 : getDayIndex(table, date);
  const rowCount = day?.totals ? day.rowCount : null;
  return {
    startEpochDay: index > 0 ? table.startEpochDay : convertToEpochDay(date),
    fetchedAt: setCell(table.fetchedAt, index, day?.fetchedAt ?? null, null),
    rowCount: setCell(table.rowCount, index, rowCount, null),
    totals: mapFields(listFields(table.totals), field =>
      setCell(table.totals[field], index, day?.totals?.[field] ?? 0, 0),
    ),
  };
}

/** Returns `table` itself when it has no earlier day. */
export function deleteDaysBefore<Totals>(
  table: DayTable<Totals>,
  date: IsoDate,
): DayTable<Totals> {
  const index = getDayIndex(table, date);
  if (index <= 0 || table.fetchedAt.length === 0) {
    return table;
  }
  return {
    startEpochDay: convertToEpochDay(date),
    fetchedAt: table.fetchedAt.slice(index),
    rowCount: table.rowCount.slice(index),
    totals: mapFields(listFields(table.totals), field =>
      table.totals[field].slice(index),
    ),
  };
}
