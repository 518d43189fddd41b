import {
  formatDateRange,
  formatLongDate,
  formatNearbyDate,
  formatTimeAgo,
  formatTimeOfDay,
} from './formatDates';

it('formats a long date with its weekday', () => {
  expect(formatLongDate('2027-01-09')).toBe('Sat, Jan 9, 2027');
});

it.each([
  ['2026-12-26', 'Dec 26'],
  ['2027-07-11', 'Jul 11'],
  ['2027-07-12', 'Jul 12, 2027'],
  ['2026-01-09', 'Jan 9, 2026'],
])('on January 9, 2027, formats %s as %s', (date, expected) => {
  expect(formatNearbyDate(date, '2027-01-09')).toBe(expected);
});

it.each([
  ['2027-01-09', '2027-01-09', 'Jan 9'],
  ['2027-01-03', '2027-01-09', 'Jan 3 – 9'],
  ['2026-12-26', '2027-01-01', 'Dec 26 – Jan 1'],
])('formats the range from %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});

// Date.parse reads a time without an offset in the local time zone.
it('formats a time of day in the local time zone', () => {
  expect(formatTimeOfDay(Date.parse('2027-01-09T00:05:00'))).toBe('12:05 AM');
});

it.each([
  ['2027-01-09T11:59:01', 'just now'],
  ['2027-01-09T12:00:59', 'just now'],
  ['2027-01-09T11:48:00', '12 minutes ago'],
  ['2027-01-06T12:00:00', '3 days ago'],
  ['2027-01-10T09:29:00', 'Jan 10, 9:29 AM'],
])('at noon on January 9, formats %s as %s', (time, expected) => {
  expect(
    formatTimeAgo(Date.parse(time), Date.parse('2027-01-09T12:00:00')),
  ).toBe(expected);
});
