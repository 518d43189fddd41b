import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/AppText/AppText';
import { CardPanel } from '../../components/Card/Card';
import {
  Explainable,
  InfoIcon,
} from '../../components/Explainable/Explainable';
import { Row } from '../../components/Layout/Layout';
import { hasRevenue, type LeadMetricId } from '../../domain/dashboard';
import {
  calculateEventLift,
  type EventLift,
  listOverlappingEvents,
} from '../../domain/eventLift';
import { METRICS, type MetricUnit } from '../../domain/metrics';
import type { GameEvent } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import {
  selectDailyTotals,
  selectEvents,
  selectReportDates,
} from '../../store/selectors';
import { getSignColor } from '../../styles/colors';
import { EXPLANATIONS } from '../../utils/explanations';
import { DAY_KIND_LABELS } from '../../utils/formatDates';
import {
  addPlusSign,
  formatMetric,
  formatQuantity,
  formatTenths,
  NO_VALUE,
} from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { METRIC_LABELS } from '../../utils/metricLabels';
import { styles } from './styles';

const LIFT_METRIC_IDS: LeadMetricId[] = ['wishlist_adds', 'net_usd'];

function formatLift(lift: EventLift | null, unit: MetricUnit): string {
  if (!lift) {
    return NO_VALUE;
  }
  const difference = addPlusSign(formatMetric(lift.difference, unit));
  return lift.multiple === null
    ? difference
    : `${difference} (${formatTenths(lift.multiple)}×)`;
}

function describeMeasurement(lifts: EventLift[]): string {
  if (lifts.length === 0) {
    return 'Lift needs a complete event day, and 7 reported days before it.';
  }
  // The two reports' days end at different times, so their counts can differ.
  const [dayCount = 0, salesDayCount = dayCount] = lifts.map(
    lift => lift.completeDayCount,
  );
  const daysText =
    dayCount === salesDayCount
      ? formatQuantity(dayCount, 'complete day')
      : `${formatQuantity(dayCount, 'GMT day')} and ${formatQuantity(
          salesDayCount,
          'PT day',
        )}`;
  return `${daysText}, against a typical day before.`;
}

export function EventLiftPanel({ event }: { event: GameEvent }): ReactElement {
  const today = useAppSelector(selectReportDates);
  const totals = useAppSelector(state => selectDailyTotals(state, event.appId));
  const overlappingEvents = listOverlappingEvents(
    event,
    useAppSelector(selectEvents),
  );
  const figures = LIFT_METRIC_IDS.map(metricId => {
    const metric = METRICS[metricId];
    const hasFigures = metric.report === 'wishlist' || hasRevenue(totals);
    return {
      metricId,
      metric,
      lift: hasFigures
        ? calculateEventLift(event, metric, totals, today[metric.report])
        : null,
    };
  });
  return (
    <Explainable explanation={EXPLANATIONS.eventLift}>
      <CardPanel>
        <Row wrap>
          {figures.map(({ metricId, metric, lift }) => (
            <View key={metricId} style={styles.liftFigure}>
              <Caption>
                {joinDetails(
                  METRIC_LABELS[metricId],
                  DAY_KIND_LABELS[metric.report],
                )}
              </Caption>
              <AppText
                variant="item"
                color={getSignColor(lift?.difference ?? null)}>
                {formatLift(lift, metric.unit)}
              </AppText>
            </View>
          ))}
        </Row>
        <Caption>
          {describeMeasurement(compact(figures.map(({ lift }) => lift)))}{' '}
          <InfoIcon />
        </Caption>
        {overlappingEvents.length > 0 && (
          <Caption color="warning">
            Overlaps with{' '}
            {overlappingEvents.map(({ title }) => title).join(', ')}.
          </Caption>
        )}
      </CardPanel>
    </Explainable>
  );
}
