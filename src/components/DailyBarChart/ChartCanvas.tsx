import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  Rect,
  vec,
} from '@shopify/react-native-skia';
import { type ReactElement, useEffect } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { type ColorName, TONES } from '../../styles/colors';
import { CHART_ENTRY_MS, PARTIAL_DAY_OPACITY } from '../../styles/measures';
import { useColors } from '../../styles/theme';
import { EVENT_STYLES } from '../EventIcon/eventStyles';
import {
  CHART_HEIGHT,
  type ChartDay,
  type ChartLayout,
  MARKER_RADIUS,
  PLOT_BOTTOM,
  PLOT_TOP,
} from './chartLayout';
import { DayBar } from './DayBar';
import {
  type EventMarker,
  type EventSpan,
  getMarkerTone,
} from './eventMarkers';

interface ChartCanvasProps {
  days: ChartDay[];
  layout: ChartLayout;
  spans: EventSpan[];
  markers: EventMarker[];
  barColor: ColorName;
  selectedIndex: number | null;
}

/** Skia renders in its own React tree, so colors are passed down as props. */
export function ChartCanvas({
  days,
  layout,
  spans,
  markers,
  barColor,
  selectedIndex,
}: ChartCanvasProps): ReactElement {
  const colors = useColors();
  const { width, plotLeft, dayWidth, ticks, getY, getCenterX } = layout;
  const barScale = useSharedValue(0);
  const barTransform = useDerivedValue(
    () => [{ scaleY: barScale.get() }],
    [barScale],
  );
  useEffect(() => {
    barScale.set(withTiming(1, { duration: CHART_ENTRY_MS }));
  }, [barScale]);

  function renderBand(
    startIndex: number,
    endIndex: number,
    color: string,
  ): ReactElement {
    return (
      <Rect
        x={plotLeft + startIndex * dayWidth}
        y={PLOT_TOP}
        width={(endIndex - startIndex + 1) * dayWidth}
        height={PLOT_BOTTOM - PLOT_TOP}
        color={color}
        opacity={0.7}
      />
    );
  }

  return (
    <Canvas style={{ width, height: CHART_HEIGHT }}>
      {spans.map(({ event, startIndex, endIndex }) => {
        const { foreground, background } = TONES[EVENT_STYLES[event.type].tone];
        const x = getCenterX(startIndex);
        return (
          <Group key={event.id}>
            {event.endDate !== null &&
              renderBand(startIndex, endIndex, colors[background])}
            <Line
              p1={vec(x, MARKER_RADIUS)}
              p2={vec(x, PLOT_BOTTOM)}
              color={colors[foreground]}
              strokeWidth={1}>
              <DashPathEffect intervals={[3, 3]} />
            </Line>
          </Group>
        );
      })}
      {selectedIndex !== null &&
        renderBand(selectedIndex, selectedIndex, colors.border)}
      {ticks.map(({ value }) => (
        <Line
          key={value}
          p1={vec(plotLeft, getY(value))}
          p2={vec(width, getY(value))}
          color={colors.border}
          strokeWidth={1}
        />
      ))}
      <Group origin={vec(0, getY(0))} transform={barTransform}>
        {days.map((day, index) => (
          <Group
            key={day.date}
            opacity={
              day.status === 'reported' && !day.isComplete
                ? PARTIAL_DAY_OPACITY
                : 1
            }>
            <DayBar
              day={day}
              dayIndex={index}
              layout={layout}
              colors={colors}
              barColor={barColor}
            />
          </Group>
        ))}
      </Group>
      {markers.map(marker => (
        <Circle
          key={marker.events[0].id}
          cx={marker.x}
          cy={MARKER_RADIUS}
          r={MARKER_RADIUS}
          color={colors[TONES[getMarkerTone(marker)].background]}
        />
      ))}
    </Canvas>
  );
}
