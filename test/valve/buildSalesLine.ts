import type { FakeSalesLine } from './types';

/** Amounts are in dollars, and returns are positive. */
export interface SalesLineOptions {
  appId: number;
  category?: 'package' | 'inGame' | 'activation';
  /** The first package is the game itself; the others are its DLC. */
  packageIndex?: number;
  countryCode?: string;
  platform?: string;
  units?: number;
  returnedUnits?: number;
  grossUsd?: number;
  returnsUsd?: number;
  taxUsd?: number;
  discountPct?: number;
  shareTier?: number;
}

/** A fake package ID is `appId * PACKAGE_ID_FACTOR + packageIndex`. */
export const PACKAGE_ID_FACTOR = 1000;

/** A fake discount ID is `DISCOUNT_ID_OFFSET + discountPct`. */
export const DISCOUNT_ID_OFFSET = 8000;

export function buildSalesLine({
  appId,
  category = 'package',
  packageIndex = 0,
  countryCode = 'US',
  platform = 'Windows',
  units = 1,
  returnedUnits = 0,
  grossUsd = 10,
  returnsUsd = 0,
  taxUsd = 0,
  discountPct = 0,
  shareTier = 0,
}: SalesLineOptions): FakeSalesLine {
  // Spreads come last: V8 is ten times slower at adding fields after one.
  const commonFields = {
    partnerid: 10500,
    country_code: countryCode,
    primary_appid: appId,
  };
  const packageid = appId * PACKAGE_ID_FACTOR + packageIndex;
  if (category === 'activation') {
    return {
      line_item_type: 'Package',
      package_sale_type: 'Retail',
      packageid,
      platform: 'Unknown',
      key_request_id: 7100,
      gross_units_activated: units,
      ...commonFields,
    };
  }
  const saleFields = {
    currency: 'USD',
    gross_units_sold: units,
    gross_units_returned: -returnedUnits,
    net_units_sold: units - returnedUnits,
    gross_sales_usd: grossUsd.toFixed(4),
    gross_returns_usd: (-returnsUsd).toFixed(4),
    net_tax_usd: taxUsd.toFixed(4),
    net_sales_usd: (grossUsd - returnsUsd - taxUsd).toFixed(4),
    additional_revenue_share_tier: shareTier,
    ...commonFields,
  };
  if (category === 'inGame') {
    return {
      line_item_type: 'MicroTxn',
      appid: appId,
      game_item_id: packageIndex + 1,
      ...saleFields,
    };
  }
  return {
    line_item_type: 'Package',
    package_sale_type: 'Steam',
    packageid,
    platform,
    base_price: '2000',
    sale_price: String(20 * (100 - discountPct)),
    combined_discount_id: discountPct
      ? DISCOUNT_ID_OFFSET + discountPct
      : undefined,
    ...saleFields,
  };
}
