import type { Option } from '../../components/SegmentedControl/SegmentedControl';
import {
  type Dimension,
  type Grouping,
  SALES_DIMENSIONS,
  WISHLIST_DIMENSIONS,
} from '../../domain/breakdown';
import {
  type MetricId,
  SALES_METRICS,
  type SalesMetricId,
  WISHLIST_METRICS,
  type WishlistMetricId,
} from '../../domain/metrics';
import type { ReportKind } from '../../domain/types';
import { METRIC_LABELS } from '../../utils/metricLabels';

export const DIMENSION_LABELS: Record<
  Dimension,
  { label: string; plural: string }
> = {
  country: { label: 'Country', plural: 'countries' },
  region: { label: 'Region', plural: 'regions' },
  language: { label: 'Language', plural: 'languages' },
  package: { label: 'Package', plural: 'packages' },
  platform: { label: 'Platform', plural: 'platforms' },
};

const WISHLIST_METRIC_IDS = Object.keys(WISHLIST_METRICS) as WishlistMetricId[];
const SALES_METRIC_IDS = Object.keys(SALES_METRICS) as SalesMetricId[];

/** Valve splits only wishlist adds by platform. */
function listWishlistMetricIds(dimension: Dimension): WishlistMetricId[] {
  return dimension === 'platform' ? ['wishlist_adds'] : WISHLIST_METRIC_IDS;
}

/** Keeps the user's dimension and metric where `report` has them. */
export function resolveGrouping(
  report: ReportKind,
  dimension: Dimension,
  metricId: MetricId,
): Grouping {
  if (report === 'sales') {
    return {
      report,
      dimension:
        SALES_DIMENSIONS.find(option => option === dimension) ?? 'country',
      metricId:
        SALES_METRIC_IDS.find(option => option === metricId) ?? 'net_usd',
    };
  }
  return {
    report,
    dimension:
      WISHLIST_DIMENSIONS.find(option => option === dimension) ?? 'country',
    metricId:
      listWishlistMetricIds(dimension).find(option => option === metricId) ??
      'wishlist_adds',
  };
}

export function listDimensionOptions({
  report,
}: Grouping): Option<Dimension>[] {
  const dimensions =
    report === 'sales' ? SALES_DIMENSIONS : WISHLIST_DIMENSIONS;
  return dimensions.map(value => ({
    value,
    label: DIMENSION_LABELS[value].label,
  }));
}

export function listMetricOptions({
  report,
  dimension,
}: Grouping): Option<MetricId>[] {
  const metricIds =
    report === 'sales' ? SALES_METRIC_IDS : listWishlistMetricIds(dimension);
  return metricIds.map(value => ({ value, label: METRIC_LABELS[value] }));
}
