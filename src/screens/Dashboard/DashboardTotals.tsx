import type { ReactElement } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import {
  Explainable,
  InfoIcon,
} from '../../components/Explainable/Explainable';
import { Figure } from '../../components/Figure/Figure';
import type { IconName } from '../../components/Icon/Icon';
import { LabeledValue } from '../../components/LabeledValue/LabeledValue';
import { MetricCard } from '../../components/MetricCard/MetricCard';
import { Pair } from '../../components/Pair/Pair';
import { Shimmer } from '../../components/Shimmer/Shimmer';
import { hasRevenue, type LeadMetricId } from '../../domain/dashboard';
import { METRICS, type MetricUnit } from '../../domain/metrics';
import { summarizeMonthToDate } from '../../domain/monthToDate';
import type { NoSalesReason } from '../../domain/noSalesReason';
import { estimatePayout } from '../../domain/salesTotals';
import type { ReportDates, ReportDay, ReportKind } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import {
  selectCountedTotals,
  selectIsChecking,
  selectReportDates,
} from '../../store/selectors';
import {
  type MetricFigures,
  selectDashboardFigures,
} from '../../store/selectors/dashboard';
import { selectSharedNoSalesReason } from '../../store/selectors/noSalesReason';
import type { Tone } from '../../styles/colors';
import { estimateTextWidth } from '../../styles/typography';
import {
  DAY_STATUS_LABELS,
  describeNotLoadedDays,
  joinDetails,
} from '../../utils/describeCoverage';
import { EXPLANATIONS } from '../../utils/explanations';
import { DAY_KIND_LABELS, formatDate } from '../../utils/formatDates';
import { formatMetric, NO_VALUE } from '../../utils/formatNumbers';
import { METRIC_LABELS } from '../../utils/metricLabels';

const CARD_STYLES: Record<LeadMetricId, { icon: IconName; tone: Tone }> = {
  wishlist_adds: { icon: 'heart', tone: 'accent' },
  net_usd: { icon: 'dollar-sign', tone: 'positive' },
};

const NO_SALES_CAPTIONS: Record<NoSalesReason, string> = {
  unreleased: 'Not on sale yet',
  dlc: 'Reported under the base game',
  noSalesAccess: 'This key returns no sales',
};

function formatLatestDay(
  { latestDay }: MetricFigures,
  unit: MetricUnit,
): string {
  return formatMetric(
    latestDay.status === 'reported' ? latestDay.value : null,
    unit,
  );
}

function describeLatestDay(
  day: ReportDay<number>,
  today: ReportDates,
  report: ReportKind,
): string {
  if (day.status !== 'reported') {
    return `Today · ${DAY_STATUS_LABELS[day.status].toLowerCase()}`;
  }
  return joinDetails(
    day.date === today[report] ? 'Today so far' : 'Yesterday',
    DAY_KIND_LABELS[report],
  );
}

function TotalCard({
  metricId,
  figures,
}: {
  metricId: LeadMetricId;
  figures: MetricFigures;
}): ReactElement {
  const today = useAppSelector(selectReportDates);
  const isChecking = useAppSelector(selectIsChecking);
  const { unit, report } = METRICS[metricId];
  const { latestDay, week } = figures;
  const coverageNote = describeNotLoadedDays(week.notLoadedDayCount);
  return (
    <MetricCard {...CARD_STYLES[metricId]} title={METRIC_LABELS[metricId]}>
      <Figure
        variant="section"
        text={formatLatestDay(figures, unit)}
        isIncomplete={latestDay.status === 'notLoaded'}
      />
      <Caption>{describeLatestDay(latestDay, today, report)}</Caption>
      {coverageNote && isChecking ? (
        <Shimmer width={90} variant="caption" />
      ) : (
        <Caption>
          <AppText variant="captionStrong">
            {formatMetric(week.totals, unit)}
          </AppText>{' '}
          {joinDetails('in 7 days', coverageNote)}
        </Caption>
      )}
    </MetricCard>
  );
}

function MonthPayout(): ReactElement | null {
  const games = [...useAppSelector(selectCountedTotals).values()];
  const today = useAppSelector(selectReportDates).sales;
  if (!games.some(hasRevenue)) {
    return null;
  }
  const { totals, notLoadedDayCount } = summarizeMonthToDate(games, today);
  return (
    <Explainable explanation={EXPLANATIONS.payout}>
      <Card>
        <LabeledValue
          value={
            <Figure
              text={formatMetric(totals && estimatePayout(totals), 'usd')}
              isIncomplete={notLoadedDayCount > 0}
            />
          }>
          <AppText variant="bodyStrong">
            Estimated payout <InfoIcon />
          </AppText>
          <Caption>
            {joinDetails(
              `${formatDate(today, 'MMMM')} so far`,
              describeNotLoadedDays(notLoadedDayCount) ?? 'before withholding',
            )}
          </Caption>
        </LabeledValue>
      </Card>
    </Explainable>
  );
}

export function DashboardTotals(): ReactElement {
  const { metrics } = useAppSelector(selectDashboardFigures);
  const noSalesReason = useAppSelector(selectSharedNoSalesReason);
  return (
    <>
      <Pair
        minTextWidth={estimateTextWidth(
          formatLatestDay(metrics.net_usd, 'usd'),
          'section',
        )}>
        <TotalCard metricId="wishlist_adds" figures={metrics.wishlist_adds} />
        {noSalesReason === null ? (
          <TotalCard metricId="net_usd" figures={metrics.net_usd} />
        ) : (
          <MetricCard {...CARD_STYLES.net_usd} title={METRIC_LABELS.net_usd}>
            <AppText variant="section">{NO_VALUE}</AppText>
            <Caption>{NO_SALES_CAPTIONS[noSalesReason]}</Caption>
          </MetricCard>
        )}
      </Pair>
      <MonthPayout />
    </>
  );
}
