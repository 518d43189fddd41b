import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WEEK_DAY_COUNT } from '../../domain/reportDates';
import type { IsoDate } from '../../domain/types';
import { TONES } from '../../styles/colors';
import { SPACING } from '../../styles/measures';
import { formatDate, formatShortDate } from '../../utils/formatDates';
import { AppText, Caption } from '../AppText/AppText';
import { EVENT_STYLES } from '../EventIcon/eventStyles';
import { Icon } from '../Icon/Icon';
import { type ChartDay, type ChartLayout, MARKER_RADIUS } from './chartLayout';
import { type EventMarker, getMarkerTone } from './eventMarkers';
import { useStyles } from './styles';

const DATE_LABEL_WIDTH = 44;
const DATE_LABEL_COUNT = 4;
const MIN_WEEKDAY_WIDTH = 34;

interface ChartLabelsProps {
  days: ChartDay[];
  layout: ChartLayout;
  markers: EventMarker[];
}

/** Null for a day without a label. */
function getDateLabel(
  date: IsoDate,
  ageInDays: number,
  dayCount: number,
  dayWidth: number,
): string | null {
  if (dayCount > WEEK_DAY_COUNT) {
    const hasLabel =
      ageInDays % Math.ceil(dayCount / DATE_LABEL_COUNT + 1) === 0;
    return hasLabel ? formatShortDate(date) : null;
  }
  if (dayWidth < MIN_WEEKDAY_WIDTH) {
    return formatDate(date, 'dd');
  }
  return ageInDays === 0 ? 'Today' : formatDate(date, 'ddd');
}

/** Axis labels and marker icons. They keep their size, because the plot does. */
export function ChartLabels({
  days,
  layout,
  markers,
}: ChartLabelsProps): ReactElement {
  const styles = useStyles();
  const { width, plotLeft, dayWidth, ticks, getY, getCenterX } = layout;
  return (
    <>
      {ticks.map(({ value, label }) => (
        <Caption
          key={value}
          align="right"
          allowFontScaling={false}
          style={[
            styles.tickLabel,
            { top: getY(value), right: width - plotLeft },
          ]}>
          {label}
        </Caption>
      ))}
      {days.map(({ date }, index) => {
        const label = getDateLabel(
          date,
          days.length - 1 - index,
          days.length,
          dayWidth,
        );
        const left = Math.min(
          getCenterX(index) - DATE_LABEL_WIDTH / 2,
          width - DATE_LABEL_WIDTH + SPACING.sm,
        );
        return label === null ? null : (
          <Caption
            key={date}
            allowFontScaling={false}
            align="center"
            style={[styles.dateLabel, { left, width: DATE_LABEL_WIDTH }]}>
            {label}
          </Caption>
        );
      })}
      {markers.map(marker => {
        const [{ id, type }] = marker.events;
        return (
          <View
            key={id}
            testID="event-marker"
            style={[styles.marker, { left: marker.x - MARKER_RADIUS }]}>
            {marker.events.length > 1 ? (
              <AppText variant="captionStrong" allowFontScaling={false}>
                {marker.events.length}
              </AppText>
            ) : (
              <Icon
                name={EVENT_STYLES[type].icon}
                size={11}
                color={TONES[getMarkerTone(marker)].foreground}
              />
            )}
          </View>
        );
      })}
    </>
  );
}
