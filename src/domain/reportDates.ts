import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from '../config/durations';
import { RETENTION_DAY_COUNT } from '../config/limits';
import { memoizeConversion } from './memoizeConversion';
import type {
  DateRange,
  IsoDate,
  ReportDates,
  ReportKind,
  Timestamp,
} from './types';

export const WEEK_DAY_COUNT = 7;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const PACIFIC_TIME_ZONE = 'America/Los_Angeles';

/** How far Pacific Time is behind GMT at `time`. */
function getPacificOffsetMs(time: Timestamp): number {
  const zone = moment.tz.zone(PACIFIC_TIME_ZONE);
  if (!zone) {
    throw new Error(`moment-timezone has no data for ${PACIFIC_TIME_ZONE}`);
  }
  return zone.utcOffset(time) * MINUTE_MS;
}

// One screen can need thousands of conversions of the same 90 dates. These avoid
// moment's parser, which takes about 50 µs per date without a JIT.
export const convertToEpochDay = memoizeConversion(
  (date: IsoDate): number => Date.parse(`${date}T00:00:00Z`) / DAY_MS,
);
export const convertToIsoDate = memoizeConversion(
  (epochDay: number): IsoDate =>
    new Date(epochDay * DAY_MS).toISOString().slice(0, ISO_DATE_FORMAT.length),
);
const getGmtEndTime = memoizeConversion(
  (date: IsoDate): Timestamp => (convertToEpochDay(date) + 1) * DAY_MS,
);
const getPacificEndTime = memoizeConversion((date: IsoDate): Timestamp => {
  // The offset changes only at 2 AM, never between GMT and Pacific midnight.
  const gmtEndTime = getGmtEndTime(date);
  return gmtEndTime + getPacificOffsetMs(gmtEndTime);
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
  const offsetMs = report === 'sales' ? getPacificOffsetMs(time) : 0;
  return convertToIsoDate(Math.floor((time - offsetMs) / DAY_MS));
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

/** Each date once. lodash's `union` takes quadratic time below 200 items. */
export function mergeDates(dateLists: IsoDate[][]): IsoDate[] {
  return [...new Set(dateLists.flat())];
}
