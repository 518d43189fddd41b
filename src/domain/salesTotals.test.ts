import {
  buildSalesRow,
  buildSalesTotals,
  sumSalesRows,
} from '../../test/buildRecords';
import { formatPercent, formatUsd } from '../utils/formatNumbers';
import {
  calculateMeanDiscount,
  calculateRefundRate,
  estimatePayout,
} from './salesTotals';

describe('estimatePayout', () => {
  it.each([
    [82_0000, 0, 57_4000],
    [82_0000, 1, 61_5000],
    [82_0000, 2, 65_6000],
    [-10_0000, 0, -7_0000],
    [0, 0, 0],
  ])('converts net %p in tier %p to %p', (netUsd, shareTier, expected) => {
    const totals = sumSalesRows([buildSalesRow({ netUsd, shareTier })]);

    expect(estimatePayout(totals)).toBe(expected);
  });

  it('applies the tier of each row', () => {
    const rows = [0, 1, 2].map(shareTier =>
      buildSalesRow({ netUsd: 100_0000, shareTier }),
    );

    expect(estimatePayout(sumSalesRows(rows))).toBe(225_0000);
  });

  it('does not round $0.00497 up to a cent', () => {
    expect(formatUsd(estimatePayout(buildSalesTotals({ netUsd: 71 })))).toBe(
      '$0.00',
    );
  });
});

describe('calculateRefundRate', () => {
  it('is 17.0% for 19 returns of 112 units', () => {
    const totals = sumSalesRows([
      buildSalesRow({ unitsGross: 112, unitsReturned: 19 }),
    ]);

    expect(formatPercent(calculateRefundRate(totals)!)).toBe('17.0%');
  });

  it.each([
    [0, 10, 0],
    [3, 2, 150],
    [3, 0, null],
    [0, 0, null],
  ])(
    'converts %p returns of %p units to %p',
    (unitsReturned, unitsSold, expected) => {
      expect(
        calculateRefundRate(buildSalesTotals({ unitsSold, unitsReturned })),
      ).toBe(expected);
    },
  );
});

describe('calculateMeanDiscount', () => {
  it('weights by discounted units only', () => {
    const totals = sumSalesRows([
      buildSalesRow({ unitsGross: 3, discountPct: 50 }),
      buildSalesRow({ unitsGross: 1, discountPct: 10 }),
      buildSalesRow({ unitsGross: 6 }),
    ]);

    expect(calculateMeanDiscount(totals)).toBe(40);
  });

  it('is null without a discounted unit', () => {
    expect(
      calculateMeanDiscount(buildSalesTotals({ unitsSold: 6 })),
    ).toBeNull();
  });
});
