import sumBy from 'lodash/sumBy';
import { MAX_EXPORT_ROW_COUNT } from '../../config/limits';
import { AppError } from '../../domain/AppError';
import {
  buildGameCells,
  buildSalesCells,
  buildSalesDetailCells,
  buildWishlistCells,
  buildWishlistCountryCells,
  EXPORT_FORMATS,
  type ExportType,
} from '../../domain/csv/csvRows';
import {
  type CsvRow,
  serializeHeader,
  serializeRows,
} from '../../domain/csv/csvText';
import { listDates } from '../../domain/reportDates';
import {
  type Report,
  SALES_REPORT,
  WISHLIST_REPORT,
} from '../../domain/reports';
import { listRowsWithTotals } from '../../domain/salesColumns';
import { getDailyTotals, type StoredData } from '../../domain/storedData';
import type { DateRange, Game } from '../../domain/types';
import { listCountryRows } from '../../domain/wishlistTotals';
import type { Database } from '../storage/Database';
import {
  countStoredRows,
  type GameDate,
  visitSalesDays,
  visitWishlistDays,
} from '../storage/readRows';
import type { Clock } from '../types';

/** Rows that are serialized together, between two yields to the event loop. */
const CHUNK_ROW_COUNT = 1000;

export interface ExportRequest {
  type: ExportType;
  games: Game[];
  range: DateRange;
}

export interface ExportOptions {
  signal?: AbortSignal;
  onProgress?(writtenRowCount: number): void;
}

/** Writes one row for each of a day's `records`. */
type RowWriter = <Item>(
  gameDate: GameDate,
  records: Item[],
  buildCells: (record: Item) => CsvRow,
) => Promise<void>;

/** Newest date first, like the daily tables, and games in their own order. */
function listGameDates({ games, range }: ExportRequest): GameDate[] {
  return listDates(range)
    .reverse()
    .flatMap(date => games.map(game => ({ game, date })));
}

/** Reads no rows from storage. */
export function countExportRows(
  data: StoredData,
  request: ExportRequest,
): number {
  const { report, isDetailed } = EXPORT_FORMATS[request.type];
  const gameDates = listGameDates(request);
  if (isDetailed) {
    return sumBy(gameDates, gameDate =>
      countStoredRows(data, report, gameDate),
    );
  }
  const { getDay } = report === 'sales' ? SALES_REPORT : WISHLIST_REPORT;
  return gameDates.filter(
    ({ game, date }) =>
      getDay(getDailyTotals(data, game.appId), date).status === 'reported',
  ).length;
}

function writeAllRows(
  database: Database,
  request: ExportRequest,
  writeRows: RowWriter,
): Promise<void> {
  const data = database.getData();
  const labels = data.dimensionLabels;
  const gameDates = listGameDates(request);

  async function writeDailyRows<Totals>(
    report: Report<Totals>,
    buildCells: (totals: Totals) => CsvRow,
  ): Promise<void> {
    for (const gameDate of gameDates) {
      const day = report.getDay(
        getDailyTotals(data, gameDate.game.appId),
        gameDate.date,
      );
      if (day.status === 'reported') {
        await writeRows(gameDate, [day.value], buildCells);
      }
    }
  }

  switch (request.type) {
    case 'wishlistByDay':
      return writeDailyRows(WISHLIST_REPORT, buildWishlistCells);
    case 'salesByDay':
      return writeDailyRows(SALES_REPORT, buildSalesCells);
    case 'wishlistByCountry':
      return visitWishlistDays(database, gameDates, (day, gameDate) =>
        writeRows(gameDate, listCountryRows(day), row =>
          buildWishlistCountryCells(row, labels),
        ),
      );
    case 'salesInDetail':
      return visitSalesDays(database, gameDates, (rows, gameDate) =>
        writeRows(gameDate, listRowsWithTotals(rows), row =>
          buildSalesDetailCells(row, labels),
        ),
      );
  }
}

/** Returns the file's text in chunks, so that no step copies all of it at once. */
export async function buildCsv(
  database: Database,
  clock: Clock,
  request: ExportRequest,
  { signal, onProgress }: ExportOptions = {},
): Promise<string[]> {
  const rowCount = countExportRows(database.getData(), request);
  if (rowCount > MAX_EXPORT_ROW_COUNT) {
    throw new AppError(
      'exportRowLimit',
      `rowCount=${rowCount} exceeds ${MAX_EXPORT_ROW_COUNT}`,
    );
  }
  const chunks = [serializeHeader(EXPORT_FORMATS[request.type].columns)];
  let bufferedRows: CsvRow[] = [];
  let writtenRowCount = 0;

  function flushRows(): void {
    if (signal?.aborted) {
      throw new AppError(
        'cancelled',
        `Export aborted at writtenRowCount=${writtenRowCount}`,
      );
    }
    chunks.push(serializeRows(bufferedRows));
    writtenRowCount += bufferedRows.length;
    bufferedRows = [];
    onProgress?.(writtenRowCount);
  }

  await writeAllRows(
    database,
    request,
    async ({ game, date }, records, buildCells) => {
      const gameCells = buildGameCells(date, game);
      for (const record of records) {
        bufferedRows.push(gameCells.concat(buildCells(record)));
        if (bufferedRows.length === CHUNK_ROW_COUNT) {
          flushRows();
          await clock.waitForDelay(0);
        }
      }
    },
  );
  flushRows();
  return chunks;
}
