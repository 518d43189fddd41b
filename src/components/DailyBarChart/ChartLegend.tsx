import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, TONES } from '../../styles/colors';
import { DAY_STATUS_LABELS } from '../../utils/describeCoverage';
import { formatDateRange } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';
import { Caption } from '../AppText/AppText';
import { EVENT_STYLES } from '../EventIcon/eventStyles';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import type { ChartDay } from './chartLayout';
import type { EventSpan } from './eventMarkers';
import { useStyles } from './styles';

export interface Series {
  label: string;
  color: ColorName;
}

interface ChartLegendProps {
  series: Series[];
  days: ChartDay[];
  spans: EventSpan[];
}

function LegendItem({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.legendItem}>
      {children}
      <Caption>{label}</Caption>
    </Row>
  );
}

export function ChartLegend({
  series,
  days,
  spans,
}: ChartLegendProps): ReactElement {
  const styles = useStyles();
  const missingStatuses = (['unpublished', 'notLoaded'] as const).filter(
    status => days.some(day => day.status === status),
  );
  return (
    <Row wrap gap="md" style={styles.legend}>
      {series.map(({ label, color }) => (
        <LegendItem key={label} label={label}>
          <Icon name="circle" size={9} color={color} />
        </LegendItem>
      ))}
      {missingStatuses.map(status => (
        <LegendItem key={status} label={DAY_STATUS_LABELS[status]}>
          <View style={styles[status]} />
        </LegendItem>
      ))}
      {spans.map(({ event: { id, type, title, date, endDate } }) => {
        const { icon, tone } = EVENT_STYLES[type];
        return (
          <LegendItem
            key={id}
            label={joinDetails(
              formatDateRange({ startDate: date, endDate: endDate ?? date }),
              title,
            )}>
            <Icon name={icon} size={10} color={TONES[tone].foreground} />
          </LegendItem>
        );
      })}
    </Row>
  );
}
