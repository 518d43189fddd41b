import { convertUsdToMoney } from '../../domain/money';
import type { Money, SalesCategory, SalesRow } from '../../domain/types';
import type { SalesLine } from './salesSchema';

/** `total_discount_percentage` by `combined_discount_id`. */
export type DiscountPercentages = Map<number, number | undefined>;

function parseMoney(decimal: string | undefined): Money {
  return decimal === undefined ? 0 : convertUsdToMoney(Number(decimal));
}

/** A line type that Valve adds later counts as revenue without units. */
function getCategory(line: SalesLine): SalesCategory {
  if (line.line_item_type !== 'Package') {
    return 'inGame';
  }
  return line.package_sale_type === 'Retail' ? 'activation' : 'package';
}

function calculateDiscountFromPrices(line: SalesLine): number | null {
  const priceRatio = Number(line.sale_price) / Number(line.base_price);
  return priceRatio >= 0 && priceRatio < 1
    ? Math.round((1 - priceRatio) * 100)
    : null;
}

function getDiscountPct(
  line: SalesLine,
  discounts: DiscountPercentages,
): number | null {
  if (!line.combined_discount_id) {
    return line.total_discount_percentage || null;
  }
  // Any lookup list can be absent from a page.
  return (
    discounts.get(line.combined_discount_id) ??
    line.total_discount_percentage ??
    calculateDiscountFromPrices(line)
  );
}

export function convertSalesLine(
  line: SalesLine,
  discounts: DiscountPercentages,
): SalesRow {
  const category = getCategory(line);
  const unitsGross =
    category === 'activation'
      ? line.gross_units_activated
      : line.gross_units_sold;
  return {
    category,
    packageId: line.packageid ?? null,
    bundleId: line.bundleid ?? null,
    countryCode: line.country_code ?? '',
    platform: line.platform ?? '',
    discountPct: getDiscountPct(line, discounts),
    shareTier: line.additional_revenue_share_tier ?? 0,
    unitsGross: unitsGross ?? 0,
    // Returns arrive negative. Subtracting from 0 avoids the −0 of a unary minus.
    unitsReturned: 0 - (line.gross_units_returned ?? 0),
    returnsUsd: 0 - parseMoney(line.gross_returns_usd),
    grossUsd: parseMoney(line.gross_sales_usd),
    taxUsd: parseMoney(line.net_tax_usd),
    netUsd: parseMoney(line.net_sales_usd),
  };
}
