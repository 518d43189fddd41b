import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';
import {
  type Grouping,
  SALES_DIMENSIONS,
  WISHLIST_DIMENSIONS,
} from '../../src/domain/breakdown';
import type { ExportType } from '../../src/domain/csv/csvRows';
import {
  type MetricId,
  METRICS,
  SALES_METRICS,
  WISHLIST_METRICS,
} from '../../src/domain/metrics';
import { getDailyTotals } from '../../src/domain/storedData';
import { renameGame } from '../../src/store/thunks/games';
import { createCsv, loadBreakdown } from '../../src/store/thunks/reports';
import { createConnectedPhone, type TestPhone } from '../TestPhone';
import type { SalesLineOptions } from '../valve/buildSalesLine';
import { getCountry } from '../valve/countries';
import { APP_ID } from '../valve/ScriptedAccount';
import type { FakeWishlistLine } from '../valve/types';
import { getRunParameters, PROPERTY_TIMEOUT_MS } from './getRunParameters';
import {
  salesLinesArbitrary,
  wishlistLinesArbitrary,
} from './reportArbitraries';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

/** Final days, in the order of the daily tables. */
const DATES = ['2027-01-07', '2027-01-06', '2027-01-05'];
const RANGE = { startDate: '2027-01-05', endDate: '2027-01-07' };

const GROUPINGS = [
  ...SALES_DIMENSIONS.flatMap(dimension =>
    Object.keys(SALES_METRICS).map(metricId => ({
      report: 'sales',
      dimension,
      metricId,
    })),
  ),
  ...WISHLIST_DIMENSIONS.flatMap(dimension =>
    Object.keys(WISHLIST_METRICS)
      .filter(
        metricId => dimension !== 'platform' || metricId === 'wishlist_adds',
      )
      .map(metricId => ({ report: 'wishlist', dimension, metricId })),
  ),
] as Grouping[];

interface DayLines {
  sales: SalesLineOptions[];
  wishlist: FakeWishlistLine[];
}

const daysArbitrary = fc.array(
  fc.record({ sales: salesLinesArbitrary, wishlist: wishlistLinesArbitrary }),
  { minLength: DATES.length, maxLength: DATES.length },
);

async function createCheckedPhone(days: DayLines[]): Promise<TestPhone> {
  const phone = await createConnectedPhone({ isPro: true });
  phone.account.setApp(APP_ID, { firstWishlistDate: RANGE.startDate });
  days.forEach(({ sales, wishlist }, index) => {
    phone.account.setSales(DATES[index]!, sales);
    phone.account.setWishlist(DATES[index]!, wishlist);
  });
  await phone.runCheck();
  return phone;
}

function assertForAnyAccount(
  assertPhone: (phone: TestPhone) => Promise<void>,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(daysArbitrary, async days =>
      assertPhone(await createCheckedPhone(days)),
    ),
    getRunParameters(25),
  );
}

async function parseExport(
  phone: TestPhone,
  type: ExportType,
): Promise<unknown[]> {
  const chunks = await phone.dispatch(
    createCsv({ type, games: phone.data.games, range: RANGE }),
  );
  return Papa.parse(chunks.join(''), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
}

/** `Intl` rounds half away from zero, independently of the app's own rounding. */
const CENTS_FORMAT = new Intl.NumberFormat('en', {
  maximumFractionDigits: 2,
  useGrouping: false,
});

function roundToCell(value: unknown = 0): number {
  return Number(CENTS_FORMAT.format(Number(value))) || 0;
}

function getTableCell(
  phone: TestPhone,
  metricId: MetricId,
  date: string,
): number {
  return roundToCell(phone.getFigure(metricId, date));
}

it('sums every breakdown to its total', () =>
  assertForAnyAccount(async phone => {
    const game = phone.data.games[0]!;
    for (const grouping of GROUPINGS) {
      const rows = await phone.dispatch(
        loadBreakdown({ game, range: RANGE, grouping }),
      );

      const summary = METRICS[grouping.metricId].summarizeRange(
        [getDailyTotals(phone.data, APP_ID)],
        RANGE,
      );
      expect(sumBy(rows, 'value')).toBe(summary.totals);
    }
  }));

it('parses the sales-by-day CSV back to the daily table', () =>
  assertForAnyAccount(async phone => {
    const rows = await parseExport(phone, 'salesByDay');

    expect(rows).toEqual(
      DATES.map(date => ({
        date_pt: date,
        app_id: APP_ID,
        game: 'First Game',
        gross_usd: getTableCell(phone, 'gross_usd', date),
        returns_usd: getTableCell(phone, 'returns_usd', date),
        tax_usd: getTableCell(phone, 'tax_usd', date),
        net_usd: getTableCell(phone, 'net_usd', date),
        units_sold: getTableCell(phone, 'units', date),
        units_returned: getTableCell(phone, 'units_returned', date),
        units_discounted: getTableCell(phone, 'units_discounted', date),
        key_activations: getTableCell(phone, 'key_activations', date),
      })),
    );
  }));

it('parses the wishlist-by-day CSV back to the daily table', () =>
  assertForAnyAccount(async phone => {
    const rows = await parseExport(phone, 'wishlistByDay');

    expect(rows).toEqual(
      DATES.map(date => ({
        date_gmt: date,
        app_id: APP_ID,
        game: 'First Game',
        adds: getTableCell(phone, 'wishlist_adds', date),
        removals: getTableCell(phone, 'wishlist_removes', date),
        purchases: getTableCell(phone, 'wishlist_purchases', date),
        gifts: getTableCell(phone, 'wishlist_gifts', date),
        net: getTableCell(phone, 'wishlist_net', date),
      })),
    );
  }));

it('parses the detailed sales CSV back to the lines that Valve sent', () =>
  assertForAnyAccount(async phone => {
    const rows = await parseExport(phone, 'salesInDetail');

    expect(rows).toMatchObject(
      DATES.flatMap(date =>
        phone.account
          .listSalesLines(date)
          .filter(line => line.primary_appid === APP_ID)
          .map(line => ({
            date_pt: date,
            package_id: line.packageid ?? null,
            country: getCountry(line.country_code).name,
            platform: line.platform ?? null,
            gross_usd: roundToCell(line.gross_sales_usd),
            returns_usd: Math.abs(roundToCell(line.gross_returns_usd)),
            tax_usd: roundToCell(line.net_tax_usd),
            net_usd: roundToCell(line.net_sales_usd),
            key_activations: line.gross_units_activated ?? 0,
          })),
      ),
    );
  }));

it('parses the wishlist-by-country CSV back to the lines that Valve sent', () =>
  assertForAnyAccount(async phone => {
    const rows = await parseExport(phone, 'wishlistByCountry');

    expect(rows).toMatchObject(
      DATES.flatMap(date =>
        phone.account.listWishlistLines(APP_ID, date).map(line => ({
          date_gmt: date,
          country_code: line.countryCode,
          country: getCountry(line.countryCode).name,
          region: getCountry(line.countryCode).region,
          adds: line.adds,
          removals: line.deletes,
          purchases: line.purchases,
          gifts: line.gifts,
        })),
      ),
    );
  }));

it('keeps any game name in one CSV cell', async () => {
  const phone = await createCheckedPhone([]);
  const suffixArbitrary = fc.string({
    unit: fc.constantFrom('"', ',', '\r', '\n', ' ', '=', '星'),
  });
  await fc.assert(
    fc.asyncProperty(suffixArbitrary, async suffix => {
      await phone.dispatch(renameGame(APP_ID, `Game${suffix}`));

      const rows = await parseExport(phone, 'wishlistByDay');

      expect(rows).toMatchObject(
        DATES.map(() => ({ game: `Game${suffix}`, net: 0 })),
      );
    }),
    getRunParameters(50),
  );
});
