import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { Card } from '../../components/Card/Card';
import type { ChartDay } from '../../components/DailyBarChart/chartLayout';
import type { Series } from '../../components/DailyBarChart/ChartLegend';
import { DailyBarChart } from '../../components/DailyBarChart/DailyBarChart';
import { Row } from '../../components/Layout/Layout';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { TrendButton } from '../../components/TrendButton/TrendButton';
import { calculateTrend } from '../../domain/comparison';
import type { LeadMetricId } from '../../domain/dashboard';
import { METRICS } from '../../domain/metrics';
import { PRESET_DAY_COUNTS } from '../../domain/rangeSelection';
import { getRangeEndingOn } from '../../domain/reportDates';
import { useAppSelector } from '../../store/hooks';
import {
  selectDailyTotals,
  selectEvents,
  selectHasProFeatures,
  selectReportDates,
} from '../../store/selectors';
import { describeNotLoadedDays } from '../../utils/describeCoverage';
import { DAY_KIND_LABELS, formatDateRange } from '../../utils/formatDates';
import { formatMetric } from '../../utils/formatNumbers';
import { joinDetails, preventLineBreaks } from '../../utils/formatText';
import { METRIC_LABELS } from '../../utils/metricLabels';
import { styles } from './styles';

const RANGE_OPTIONS = PRESET_DAY_COUNTS.map(dayCount => ({
  value: dayCount,
  label: `${dayCount}D`,
}));

export interface ReportSegmentProps {
  appId: number;
  dayCount: number;
  onDayCountChange(dayCount: number): void;
}

interface ChartCardProps extends ReportSegmentProps {
  metricId: LeadMetricId;
  days: ChartDay[];
  series: [Series, ...Series[]];
}

export function ChartCard({
  appId,
  dayCount,
  onDayCountChange,
  metricId,
  days,
  series,
}: ChartCardProps): ReactElement {
  const metric = METRICS[metricId];
  const today = useAppSelector(selectReportDates)[metric.report];
  const totals = useAppSelector(state => selectDailyTotals(state, appId));
  const hasProFeatures = useAppSelector(selectHasProFeatures);
  const events = useAppSelector(selectEvents).filter(
    event => hasProFeatures && event.appId === appId,
  );
  const range = getRangeEndingOn(today, dayCount);
  const summary = metric.summarizeRange([totals], range);
  const totalText = formatMetric(summary.totals, metric.unit);
  const title = joinDetails(
    METRIC_LABELS[metricId],
    preventLineBreaks(DAY_KIND_LABELS[metric.report]),
  );
  const coverageNote = describeNotLoadedDays(summary.notLoadedDayCount);
  return (
    <Card style={styles.chartCard}>
      <View>
        <Row justify="space-between">
          <AppText color="textSecondary">{title}</AppText>
          <SegmentedControl
            variant="compact"
            label="Range"
            options={RANGE_OPTIONS}
            value={dayCount}
            onChange={onDayCountChange}
          />
        </Row>
        <Row wrap>
          <AppText testID="range-total" variant="title">
            {totalText}
          </AppText>
          {coverageNote ? (
            <Badge label={coverageNote} tone="warning" />
          ) : (
            <TrendButton
              percent={calculateTrend(metric, [totals], today)}
              appId={appId}
            />
          )}
        </Row>
      </View>
      <DailyBarChart
        key={dayCount}
        days={days}
        range={range}
        unit={metric.unit}
        series={series}
        events={events}
        summary={`Bar chart of ${title}, ${formatDateRange(
          range,
        )}: ${totalText} in total. The table below lists each day.`}
      />
    </Card>
  );
}
