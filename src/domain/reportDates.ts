import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from '../config/durations';
import { RETENTION_DAY_COUNT } from '../config/limits';
import type {
  DateRange,
  IsoDate,
  ReportDates,
  ReportKind,
  Timestamp,
} from './types';

export const WEEK_DAY_COUNT = 7;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const TIME_ZONES: Record<ReportKind, string> = {
  wishlist: 'UTC',
  sales: 'America/Los_Angeles',
};

/** lodash's `memoize` takes five times as long per call without a JIT. */
function memoizeConversion<Input, Output>(
  convertInput: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new Map<Input, Output>();
  return input => {
    let output = outputs.get(input);
    if (output === undefined) {
      output = convertInput(input);
      outputs.set(input, output);
    }
    return output;
  };
}

// One screen can need thousands of conversions of the same 90 dates. These avoid
// moment's parser, which takes about 50 µs per date without a JIT.
const convertToEpochDay = memoizeConversion(
  (date: IsoDate): number => Date.parse(`${date}T00:00:00Z`) / DAY_MS,
);
const convertToIsoDate = memoizeConversion(
  (epochDay: number): IsoDate =>
    new Date(epochDay * DAY_MS).toISOString().slice(0, ISO_DATE_FORMAT.length),
);
const getGmtEndTime = memoizeConversion(
  (date: IsoDate): Timestamp => (convertToEpochDay(date) + 1) * DAY_MS,
);
const getPacificEndTime = memoizeConversion((date: IsoDate): Timestamp => {
  const zone = moment.tz.zone(TIME_ZONES.sales);
  if (!zone) {
    throw new Error(`moment-timezone has no data for ${TIME_ZONES.sales}`);
  }
  // The offset changes only at 2 AM, never between GMT and Pacific midnight.
  const gmtEndTime = getGmtEndTime(date);
  return gmtEndTime + zone.utcOffset(gmtEndTime) * MINUTE_MS;
});

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return convertToIsoDate(convertToEpochDay(date) + dayCount);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return convertToEpochDay(endDate) - convertToEpochDay(startDate);
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

export function getReportDate(time: Timestamp, report: ReportKind): IsoDate {
  return moment.tz(time, TIME_ZONES[report]).format(ISO_DATE_FORMAT);
}

export function getReportDates(time: Timestamp): ReportDates {
  return {
    wishlist: getReportDate(time, 'wishlist'),
    sales: getReportDate(time, 'sales'),
  };
}

/** The calendar date in the phone's time zone. */
export function getLocalDate(time: Timestamp): IsoDate {
  return moment(time).format(ISO_DATE_FORMAT);
}

export function getDayEndTime(date: IsoDate, report: ReportKind): Timestamp {
  return report === 'sales' ? getPacificEndTime(date) : getGmtEndTime(date);
}

export function getRangeEndingOn(
  endDate: IsoDate,
  dayCount: number,
): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function getRetentionRange(today: IsoDate): DateRange {
  return getRangeEndingOn(today, RETENTION_DAY_COUNT);
}

/** Oldest first. Empty when `endDate` precedes `startDate`. */
export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  const lastEpochDay = convertToEpochDay(endDate);
  for (let day = convertToEpochDay(startDate); day <= lastEpochDay; day++) {
    dates.push(convertToIsoDate(day));
  }
  return dates;
}
