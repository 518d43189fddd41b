import memoize from 'lodash/memoize';
import moment from 'moment';
import { MINUTE_MS } from '../config/durations';
import { countDaysBetween } from '../domain/reportDates';
import type {
  DateRange,
  IsoDate,
  ReportKind,
  Timestamp,
} from '../domain/types';

const HALF_YEAR_DAY_COUNT = 183;
/** A time further ahead of `currentTime` than this came from a wrong clock. */
const FUTURE_TOLERANCE_MS = 2 * MINUTE_MS;

export const DAY_KIND_LABELS: Record<ReportKind, string> = {
  wishlist: 'GMT',
  sales: 'PT day',
};

export function formatDate(date: IsoDate, momentFormat: string): string {
  return moment.utc(date).format(momentFormat);
}

/** Such as `Jan 9`. Memoized because every table row and chart label needs it. */
export const formatShortDate = memoize((date: IsoDate): string =>
  formatDate(date, 'MMM D'),
);

/** Such as `Sat, Jan 9, 2027`. */
export function formatLongDate(date: IsoDate): string {
  return formatDate(date, 'ddd, MMM D, YYYY');
}

/** Adds the year to a date that is more than half a year from `today`. */
export function formatNearbyDate(date: IsoDate, today: IsoDate): string {
  return Math.abs(countDaysBetween(today, date)) > HALF_YEAR_DAY_COUNT
    ? formatDate(date, 'MMM D, YYYY')
    : formatShortDate(date);
}

/** Such as `Jan 3 – 9` or `Dec 26 – Jan 1`. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) {
    return formatShortDate(startDate);
  }
  const isSameMonth = moment
    .utc(startDate)
    .isSame(moment.utc(endDate), 'month');
  return `${formatShortDate(startDate)} – ${formatDate(
    endDate,
    isSameMonth ? 'D' : 'MMM D',
  )}`;
}

/** Such as `9:29 AM`, in the phone's time zone. */
export function formatTimeOfDay(time: Timestamp): string {
  return moment(time).format('h:mm A');
}

/** Such as `Jan 9, 9:29 AM`, in the phone's time zone. */
export function formatDateTime(time: Timestamp): string {
  return moment(time).format('MMM D, h:mm A');
}

/** Such as `12 minutes ago`. `currentTime` may be up to a minute old. */
export function formatTimeAgo(time: Timestamp, currentTime: Timestamp): string {
  if (time > currentTime + FUTURE_TOLERANCE_MS) {
    return formatDateTime(time);
  }
  return currentTime - time < MINUTE_MS
    ? 'just now'
    : moment(time).from(currentTime);
}
