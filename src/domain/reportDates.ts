import memoize from 'lodash/memoize';
import moment from 'moment-timezone';
import { DAY_MS } from '../config/durations';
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

// moment takes about 50 µs per parse without a JIT, and one screen can need
// thousands of conversions of the same 90 dates, so each result is memoized.
const convertToEpochDay = memoize(
  (date: IsoDate): number => moment.utc(date).valueOf() / DAY_MS,
);
const convertToIsoDate = memoize(
  (epochDay: number): IsoDate =>
    moment.utc(epochDay * DAY_MS).format(ISO_DATE_FORMAT),
);
const getPacificStartTime = memoize(
  (date: IsoDate): Timestamp => moment.tz(date, TIME_ZONES.sales).valueOf(),
);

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
  return report === 'sales'
    ? getPacificStartTime(addDays(date, 1))
    : (convertToEpochDay(date) + 1) * DAY_MS;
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

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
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
