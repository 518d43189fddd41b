import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Figure } from '../../components/Figure/Figure';
import type { IconName } from '../../components/Icon/Icon';
import { MetricCard } from '../../components/MetricCard/MetricCard';
import { Pair } from '../../components/Pair/Pair';
import { Shimmer } from '../../components/Shimmer/Shimmer';
import type { LeadMetricId } from '../../domain/dashboard';
import { METRICS, type MetricUnit } from '../../domain/metrics';
import type { NoSalesReason } from '../../domain/noSalesReason';
import { getReportedValue } from '../../domain/reportDays';
import type { RangeSummary } from '../../domain/reports';
import type { ReportDates, ReportDay, ReportKind } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsChecking, selectReportDates } from '../../store/selectors';
import {
  type MetricFigures,
  selectDashboardFigures,
} from '../../store/selectors/dashboard';
import { selectNoSalesReason } from '../../store/selectors/noSalesReason';
import type { Tone } from '../../styles/colors';
import { estimateTextWidth } from '../../styles/typography';
import {
  DAY_STATUS_LABELS,
  describeNotLoadedDays,
} from '../../utils/describeCoverage';
import { DAY_KIND_LABELS } from '../../utils/formatDates';
import { formatMetric, NO_VALUE } from '../../utils/formatNumbers';
import { joinDetails, preventLineBreaks } from '../../utils/formatText';
import { METRIC_LABELS } from '../../utils/metricLabels';
import { MonthPayout } from './MonthPayout';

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
  return formatMetric(getReportedValue(latestDay), unit);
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
    preventLineBreaks(DAY_KIND_LABELS[report]),
  );
}

function WeekTotal({
  week,
  unit,
}: {
  week: RangeSummary<number>;
  unit: MetricUnit;
}): ReactElement {
  const isChecking = useAppSelector(selectIsChecking);
  const coverageNote = describeNotLoadedDays(week.notLoadedDayCount);
  if (coverageNote && isChecking) {
    return <Shimmer width={90} variant="caption" />;
  }
  if (coverageNote && week.totals === null) {
    return <Caption>{coverageNote}</Caption>;
  }
  return (
    <Caption>
      <AppText variant="captionStrong">
        {formatMetric(week.totals, unit)}
      </AppText>{' '}
      {joinDetails('in 7 days', coverageNote)}
    </Caption>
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

  const { unit, report } = METRICS[metricId];
  const { latestDay, week } = figures;

  return (
    <MetricCard {...CARD_STYLES[metricId]} title={METRIC_LABELS[metricId]}>
      <Figure
        variant="section"
        text={formatLatestDay(figures, unit)}
        isIncomplete={latestDay.status === 'notLoaded'}
      />
      <Caption>{describeLatestDay(latestDay, today, report)}</Caption>
      <WeekTotal week={week} unit={unit} />
    </MetricCard>
  );
}

export function DashboardTotals(): ReactElement {
  const { metrics } = useAppSelector(selectDashboardFigures, isEqual);
  const noSalesReason = useAppSelector(state =>
    selectNoSalesReason(state, null),
  );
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
