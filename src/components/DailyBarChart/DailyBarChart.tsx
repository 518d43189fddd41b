import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { MetricUnit } from '../../domain/metrics';
import type { DateRange, GameEvent, IsoDate } from '../../domain/types';
import {
  DAY_STATUS_LABELS,
  describeReportedDay,
} from '../../utils/describeCoverage';
import { formatShortDate } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';
import { Column } from '../Layout/Layout';
import { ChartCanvas } from './ChartCanvas';
import { ChartLabels } from './ChartLabels';
import { calculateChartLayout, type ChartDay } from './chartLayout';
import { ChartLegend, type Series } from './ChartLegend';
import { ChartTooltip } from './ChartTooltip';
import { groupIntoMarkers, listEventSpans } from './eventMarkers';
import { useStyles } from './styles';

/** A drag that moves this far vertically first belongs to the scroll view. */
const DRAG_THRESHOLD = 8;

interface DailyBarChartProps {
  /** One for each date of `range`, whose last day is today. */
  days: ChartDay[];
  range: DateRange;
  unit: MetricUnit;
  /** The first is the foreground bar. */
  series: [Series, ...Series[]];
  events: GameEvent[];
  /** Read by screen readers in place of the picture. */
  summary: string;
}

function describeDay(day: ChartDay, today: IsoDate): string {
  if (day.status !== 'reported') {
    return joinDetails(
      formatShortDate(day.date),
      DAY_STATUS_LABELS[day.status],
    );
  }
  return joinDetails(describeReportedDay(day, today), day.value.description);
}

export function DailyBarChart({
  days,
  range,
  unit,
  series,
  events,
  summary,
}: DailyBarChartProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const layout = calculateChartLayout(days, unit, width);
  const spans = listEventSpans(events, range);
  const markers = groupIntoMarkers(spans, layout);

  function listTooltipLines(dayIndex: number): string[] {
    const daySpans = spans.filter(
      ({ startIndex, endIndex }) =>
        startIndex <= dayIndex && dayIndex <= endIndex,
    );
    const day = days[dayIndex];
    return day
      ? [
          describeDay(day, range.endDate),
          ...daySpans.map(({ event }) => event.title),
        ]
      : [];
  }

  function moveSelection(step: 1 | -1): void {
    const initialIndex = step === 1 ? 0 : days.length - 1;
    setSelectedIndex(index =>
      index === null
        ? initialIndex
        : (index + step + days.length) % days.length,
    );
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setSelectedIndex(layout.findDayIndex(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x }) => {
      const dayIndex = layout.findDayIndex(x);
      setSelectedIndex(dayIndex === selectedIndex ? null : dayIndex);
    });

  return (
    <Column gap="sm">
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={
            selectedIndex === null
              ? summary
              : listTooltipLines(selectedIndex).join('. ')
          }
          accessibilityActions={[
            { name: 'previous', label: 'Previous day' },
            { name: 'next', label: 'Next day' },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveSelection(nativeEvent.actionName === 'next' ? 1 : -1)
          }
          onLayout={({ nativeEvent }) =>
            setWidth(previousWidth => nativeEvent.layout.width || previousWidth)
          }
          style={styles.chart}>
          {width > 0 && (
            <ChartCanvas
              days={days}
              layout={layout}
              spans={spans}
              markers={markers}
              barColor={series[0].color}
              selectedIndex={selectedIndex}
            />
          )}
          <ChartLabels days={days} layout={layout} markers={markers} />
          {selectedIndex !== null && (
            <ChartTooltip
              lines={listTooltipLines(selectedIndex)}
              centerX={layout.getCenterX(selectedIndex)}
              chartWidth={width}
            />
          )}
        </View>
      </GestureDetector>
      <ChartLegend series={series} days={days} spans={spans} />
    </Column>
  );
}
