import { convertSalesLine } from './convertSalesLine';

const STORE_LINE = { line_item_type: 'Package', package_sale_type: 'Steam' };

it('makes returns positive and keeps the sign of tax and net', () => {
  const line = {
    ...STORE_LINE,
    gross_units_returned: -1,
    gross_returns_usd: '-19.9900',
    net_tax_usd: '-1.6512',
    net_sales_usd: '-18.3388',
  };

  expect(convertSalesLine(line, new Map())).toMatchObject({
    unitsGross: 0,
    unitsReturned: 1,
    grossUsd: 0,
    returnsUsd: 199_900,
    taxUsd: -16_512,
    netUsd: -183_388,
  });
});

it('keeps net_sales_usd when it differs from gross minus tax', () => {
  const line = {
    ...STORE_LINE,
    gross_sales_usd: '10.0000',
    net_tax_usd: '1.0000',
    net_sales_usd: '9.0001',
  };

  expect(convertSalesLine(line, new Map()).netUsd).toBe(90_001);
});

describe('discountPct', () => {
  const line = {
    ...STORE_LINE,
    combined_discount_id: 7,
    base_price: '2000',
    sale_price: '1500',
  };

  it('comes from combined_discount_info', () => {
    expect(convertSalesLine(line, new Map([[7, 20]])).discountPct).toBe(20);
  });

  it('comes from the prices when combined_discount_info is absent', () => {
    expect(convertSalesLine(line, new Map()).discountPct).toBe(25);
  });

  it('is null without combined_discount_id', () => {
    expect(convertSalesLine(STORE_LINE, new Map()).discountPct).toBeNull();
  });
});
