import type { MetricId } from '../domain/metrics';

export const METRIC_LABELS: Record<MetricId, string> = {
  wishlist_adds: 'Wishlist adds',
  wishlist_removes: 'Removals',
  wishlist_purchases: 'Purchases',
  wishlist_gifts: 'Gifts',
  wishlist_net: 'Wishlist net',
  net_usd: 'Net sales',
  gross_usd: 'Gross sales',
  returns_usd: 'Returns',
  tax_usd: 'Taxes',
  units: 'Units sold',
  units_returned: 'Units returned',
  units_discounted: 'Sold at a discount',
  key_activations: 'Key activations',
};
