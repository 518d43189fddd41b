import moment from 'moment-timezone';
import { convertFromPickerDate, convertToPickerDates } from './pickerDates';

afterEach(() => moment.tz.setDefault());

it.each([
  ['Pacific/Kiritimati', '2027-01-01'],
  ['Pacific/Pago_Pago', '2026-12-31'],
  ['Asia/Kathmandu', '2028-02-29'],
  // Daylight saving time skips midnight on this date.
  ['America/Santiago', '2026-09-06'],
])('round-trips every prop in time zone %s on %s', (timeZone, date) => {
  moment.tz.setDefault(timeZone);

  const pickerDates = convertToPickerDates({
    value: date,
    minimumDate: date,
    maximumDate: date,
  });

  expect(Object.values(pickerDates).map(convertFromPickerDate)).toEqual([
    date,
    date,
    date,
  ]);
});

it('includes the whole first and last day in the local time zone', () => {
  moment.tz.setDefault('Asia/Tokyo');

  expect(
    convertToPickerDates({
      value: '2027-01-09',
      minimumDate: '2027-01-08',
      maximumDate: '2027-01-10',
    }),
  ).toEqual({
    value: new Date('2027-01-09T12:00:00+09:00'),
    minimumDate: new Date('2027-01-08T00:00:00+09:00'),
    maximumDate: new Date('2027-01-10T23:59:59.999+09:00'),
  });
});

it('sets no bounds when the props have none', () => {
  expect(convertToPickerDates({ value: '2027-01-09' })).toEqual({
    value: expect.any(Date),
  });
});
