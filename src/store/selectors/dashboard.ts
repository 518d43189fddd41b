import { createSelector } from '@reduxjs/toolkit';
import { calculateTrend } from '../../domain/comparison';
import {
  chooseLeadMetric,
  hasRevenue,
  type LeadMetricId,
  summarizeLastWeek,
  summarizeMonthToDate,
} from '../../domain/dashboard';
import { type Metric, METRICS } from '../../domain/metrics';
import type { RangeSummary } from '../../domain/reports';
import type { ReportDay, SalesTotals } from '../../domain/types';
import { selectCountedTotals, selectReportDates } from '.';

export interface MetricFigures {
  latestDay: ReportDay<number>;
  week: RangeSummary<number>;
}

interface DashboardFigures {
  metrics: Record<LeadMetricId, MetricFigures>;
  leadMetricId: LeadMetricId;
  leadTrendPct: number | null;
}

export const selectDashboardFigures = createSelector(
  [selectCountedTotals, selectReportDates],
  (totals, today): DashboardFigures => {
    const games = [...totals.values()];
    const calculateFigures = (metric: Metric): MetricFigures => ({
      latestDay: metric.getLatestDay(games, today[metric.report]),
      week: summarizeLastWeek(metric, games, today),
    });
    const metrics = {
      wishlist_adds: calculateFigures(METRICS.wishlist_adds),
      net_usd: calculateFigures(METRICS.net_usd),
    };
    const leadMetricId = chooseLeadMetric(games, metrics.net_usd.week);
    const leadMetric = METRICS[leadMetricId];
    return {
      metrics,
      leadMetricId,
      leadTrendPct: calculateTrend(leadMetric, games, today[leadMetric.report]),
    };
  },
);

/** Null when no game has revenue. */
export const selectMonthSales = createSelector(
  [selectCountedTotals, selectReportDates],
  (totals, today): RangeSummary<SalesTotals> | null => {
    const games = [...totals.values()];
    return games.some(hasRevenue)
      ? summarizeMonthToDate(games, today.sales)
      : null;
  },
);
