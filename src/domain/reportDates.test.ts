import {
  addDays,
  countDaysBetween,
  getDayEndTime,
  getReportDates,
  getRetentionRange,
  listDates,
} from './reportDates';

it.each([
  ['2027-01-09T07:30:00Z', '2027-01-09', '2027-01-08'],
  ['2027-07-09T07:30:00Z', '2027-07-09', '2027-07-09'],
  ['2027-01-09T08:00:00Z', '2027-01-09', '2027-01-09'],
  ['2026-12-31T23:59:59.999Z', '2026-12-31', '2026-12-31'],
  ['2027-01-01T00:00:00Z', '2027-01-01', '2026-12-31'],
  ['2035-07-09T07:30:00Z', '2035-07-09', '2035-07-09'],
])('assigns %s to GMT day %s and Pacific day %s', (time, wishlist, sales) => {
  expect(getReportDates(Date.parse(time))).toEqual({ wishlist, sales });
});

describe('getDayEndTime', () => {
  it('ends a wishlist day at GMT midnight in summer', () => {
    expect(getDayEndTime('2027-07-09', 'wishlist')).toBe(
      Date.parse('2027-07-10T00:00:00Z'),
    );
  });

  it.each([
    ['2027-03-13', '2027-03-14T08:00:00Z'],
    ['2027-03-14', '2027-03-15T07:00:00Z'],
    ['2027-11-06', '2027-11-07T07:00:00Z'],
    ['2027-11-07', '2027-11-08T08:00:00Z'],
  ])('follows daylight saving: sales day %s ends at %s', (date, expected) => {
    expect(getDayEndTime(date, 'sales')).toBe(Date.parse(expected));
  });
});

describe.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 2, '2028-03-01'],
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-11-08', -2, '2027-11-06'],
])('%s plus %p days is %s', (startDate, dayCount, endDate) => {
  it('adds the days', () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  it('counts the days', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

it('retains the 90 days that end today', () => {
  expect(getRetentionRange('2027-01-09')).toEqual({
    startDate: '2026-10-12',
    endDate: '2027-01-09',
  });
});

describe('listDates', () => {
  it('lists each date once across a daylight-saving change', () => {
    expect(
      listDates({ startDate: '2027-11-06', endDate: '2027-11-08' }),
    ).toEqual(['2027-11-06', '2027-11-07', '2027-11-08']);
  });

  it('is empty for a reversed range', () => {
    expect(
      listDates({ startDate: '2027-01-09', endDate: '2027-01-08' }),
    ).toEqual([]);
  });
});
