import { buildSalesRow, sumSalesRows } from '../../test/buildRecords';

describe('sumSalesColumns', () => {
  it('sums each amount, including negative tax and net', () => {
    const rows = [
      buildSalesRow({ grossUsd: 100_0000, taxUsd: 9_0000, netUsd: 91_0000 }),
      buildSalesRow({ returnsUsd: 10_0000, taxUsd: -1_0000, netUsd: -9_0000 }),
    ];

    expect(sumSalesRows(rows)).toMatchObject({
      grossUsd: 100_0000,
      returnsUsd: 10_0000,
      taxUsd: 8_0000,
      netUsd: 82_0000,
    });
  });

  it('counts key activations apart from units sold', () => {
    const rows = [
      buildSalesRow({ category: 'activation', unitsGross: 50 }),
      buildSalesRow({ unitsGross: 2 }),
    ];

    expect(sumSalesRows(rows)).toMatchObject({
      unitsSold: 2,
      keyActivations: 50,
    });
  });

  it('counts in-game purchases as revenue without units', () => {
    const row = buildSalesRow({
      category: 'inGame',
      unitsGross: 3,
      unitsReturned: 1,
      discountPct: 10,
      netUsd: 6_0000,
    });

    expect(sumSalesRows([row])).toMatchObject({
      netUsd: 6_0000,
      unitsSold: 0,
      unitsReturned: 0,
      unitsDiscounted: 0,
    });
  });

  it('counts the units sold at a discount', () => {
    const rows = [
      buildSalesRow({ unitsGross: 3, discountPct: 50 }),
      buildSalesRow({ unitsGross: 6 }),
    ];

    expect(sumSalesRows(rows).unitsDiscounted).toBe(3);
  });
});
