// The test oracle. It imports nothing from src/, so that it shares no fault.
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import type { FakeAccount, FakeSalesLine } from '../valve/types';

const DAY_MS = 86_400_000;

/** Swedish dates have the form `YYYY-MM-DD`. */
const DATE_FORMATS = {
  wishlist: new Intl.DateTimeFormat('sv', { timeZone: 'UTC' }),
  sales: new Intl.DateTimeFormat('sv', { timeZone: 'America/Los_Angeles' }),
};

type Report = keyof typeof DATE_FORMATS;

interface DayTotals {
  lineCount: number;
  value: Record<string, number>;
}

interface ExpectedDay {
  date: string;
  status: 'reported' | 'unpublished';
  value?: Record<string, number>;
}

export function getPastDate(
  report: Report,
  time: number,
  ageInDays: number,
): string {
  const today = DATE_FORMATS[report].format(time);
  return new Date(Date.parse(today) - ageInDays * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** An amount has four decimals, so its digits are a count of 0.0001 USD. */
function sumField(lines: FakeSalesLine[], field: string): number {
  return lines.reduce(
    (sum, line) => sum + Number(String(line[field] ?? 0).replace('.', '')),
    0,
  );
}

function sumSalesDay(
  account: FakeAccount,
  appId: number,
  date: string,
): DayTotals {
  const lines = account
    .listSalesLines(date)
    .filter(line => line.primary_appid === appId);
  const storeLines = lines.filter(line => line.package_sale_type === 'Steam');
  return {
    lineCount: lines.length,
    value: {
      grossUsd: sumField(lines, 'gross_sales_usd'),
      returnsUsd: Math.abs(sumField(lines, 'gross_returns_usd')),
      taxUsd: sumField(lines, 'net_tax_usd'),
      netUsd: sumField(lines, 'net_sales_usd'),
      unitsSold: sumField(storeLines, 'gross_units_sold'),
      unitsReturned: Math.abs(sumField(storeLines, 'gross_units_returned')),
      keyActivations: sumField(lines, 'gross_units_activated'),
    },
  };
}

function sumWishlistDay(
  account: FakeAccount,
  appId: number,
  date: string,
): DayTotals {
  const lines = account.listWishlistLines(appId, date);
  return {
    lineCount: lines.length,
    value: {
      adds: sumBy(lines, 'adds'),
      removes: sumBy(lines, 'deletes'),
      purchases: sumBy(lines, 'purchases'),
      gifts: sumBy(lines, 'gifts'),
    },
  };
}

/** The 90 days that a complete check at `time` must show, newest first. */
export function listExpectedDays(
  account: FakeAccount,
  report: Report,
  appId: number,
  time: number,
): ExpectedDay[] {
  const sumDay = report === 'sales' ? sumSalesDay : sumWishlistDay;
  const firstNonFinalDate = getPastDate(report, time - DAY_MS, 0);
  return times(90, ageInDays => {
    const date = getPastDate(report, time, ageInDays);
    const { lineCount, value } = sumDay(account, appId, date);
    return lineCount === 0 && date >= firstNonFinalDate
      ? { date, status: 'unpublished' }
      : { date, status: 'reported', value };
  });
}
