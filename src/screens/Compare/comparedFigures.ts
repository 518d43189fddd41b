import type { Polarity } from '../../components/ChangeBadge/ChangeBadge';
import {
  type ReportMetric,
  SALES_METRICS,
  type SalesMetricId,
  WISHLIST_METRICS,
} from '../../domain/metrics';
import { calculateRefundRate, estimatePayout } from '../../domain/salesTotals';
import type { SalesTotals, WishlistTotals } from '../../domain/types';
import { describeRefundCounts } from '../../utils/describeRefundCounts';
import { type Explanation, EXPLANATIONS } from '../../utils/explanations';
import {
  formatExactMetric,
  formatPercent,
  formatTenths,
} from '../../utils/formatNumbers';
import { METRIC_LABELS } from '../../utils/metricLabels';

export interface ComparedFigure<Totals> {
  label: string;
  polarity: Polarity;
  getValue(totals: Totals): number | null;
  formatValue(value: number): string;
  formatDifference(difference: number): string;
  describeCounts?(totals: Totals): string;
  explanation?: Explanation;
}

function createFigure<Totals>(
  label: string,
  { unit, getValue }: Pick<ReportMetric<Totals>, 'unit' | 'getValue'>,
  polarity: Polarity = 'higherIsBetter',
): ComparedFigure<Totals> {
  const formatValue = (value: number): string => formatExactMetric(value, unit);
  return {
    label,
    polarity,
    getValue,
    formatValue,
    formatDifference: formatValue,
  };
}

export const WISHLIST_FIGURES: ComparedFigure<WishlistTotals>[] = [
  createFigure('Adds', WISHLIST_METRICS.wishlist_adds),
  createFigure('Removals', WISHLIST_METRICS.wishlist_removes, 'lowerIsBetter'),
  createFigure('Purchases', WISHLIST_METRICS.wishlist_purchases),
  createFigure('Gifts', WISHLIST_METRICS.wishlist_gifts),
  createFigure('Net change', WISHLIST_METRICS.wishlist_net),
];

function createSalesFigure(
  metricId: SalesMetricId,
  polarity?: Polarity,
): ComparedFigure<SalesTotals> {
  return createFigure(
    METRIC_LABELS[metricId],
    SALES_METRICS[metricId],
    polarity,
  );
}

export const SALES_FIGURES: ComparedFigure<SalesTotals>[] = [
  createSalesFigure('net_usd'),
  {
    ...createFigure('Estimated payout', {
      unit: 'usd',
      getValue: estimatePayout,
    }),
    explanation: EXPLANATIONS.payout,
  },
  createSalesFigure('gross_usd'),
  createSalesFigure('units'),
  createSalesFigure('returns_usd', 'lowerIsBetter'),
  createSalesFigure('units_returned', 'lowerIsBetter'),
  {
    label: 'Refund rate',
    polarity: 'lowerIsBetter',
    getValue: calculateRefundRate,
    formatValue: formatPercent,
    formatDifference: difference => `${formatTenths(difference)} points`,
    describeCounts: describeRefundCounts,
    explanation: EXPLANATIONS.refundRate,
  },
  createSalesFigure('tax_usd', 'neutral'),
  createSalesFigure('units_discounted', 'neutral'),
  createSalesFigure('key_activations', 'neutral'),
];
