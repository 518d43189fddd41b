import {
  Circle,
  DashPathEffect,
  Group,
  RoundedRect,
  rect,
  rrect,
  type SkRRect,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { ColorName, Colors } from '../../styles/colors';
import type { ChartDay, ChartLayout } from './chartLayout';

const BAR_WIDTH_FRACTION = 0.66;
const MAX_CORNER_RADIUS = 6;
/** Also the height of a zero, which must differ from a day without a figure. */
const MIN_BAR_HEIGHT = 2;
const UNPUBLISHED_BAR_HEIGHT = 22;

interface DayBarProps {
  day: ChartDay;
  dayIndex: number;
  layout: ChartLayout;
  colors: Colors;
  barColor: ColorName;
}

/** A bar for a reported day, an outline for an unpublished one, else a dot. */
export function DayBar({
  day,
  dayIndex,
  layout,
  colors,
  barColor,
}: DayBarProps): ReactElement {
  const centerX = layout.getCenterX(dayIndex);
  const zeroY = layout.getY(0);
  const width = layout.dayWidth * BAR_WIDTH_FRACTION;

  function createShape(top: number, height: number): SkRRect {
    const radius = Math.min(MAX_CORNER_RADIUS, width / 3, height / 2);
    return rrect(rect(centerX - width / 2, top, width, height), radius, radius);
  }

  function createBarShape(value: number): SkRRect {
    const height = Math.max(
      MIN_BAR_HEIGHT,
      Math.abs(layout.getY(value) - zeroY),
    );
    return createShape(value < 0 ? zeroY : zeroY - height, height);
  }

  if (day.status === 'reported') {
    const { value, backgroundValue } = day.value;
    return (
      <Group>
        {backgroundValue ? (
          <RoundedRect
            rect={createBarShape(backgroundValue)}
            color={colors.grossSeries}
          />
        ) : null}
        <RoundedRect
          rect={createBarShape(value)}
          color={value < 0 ? colors.negative : colors[barColor]}
        />
      </Group>
    );
  }
  if (day.status === 'unpublished') {
    return (
      <RoundedRect
        rect={createShape(
          zeroY - UNPUBLISHED_BAR_HEIGHT,
          UNPUBLISHED_BAR_HEIGHT,
        )}
        color={colors.outline}
        style="stroke"
        strokeWidth={1}>
        <DashPathEffect intervals={[3, 2]} />
      </RoundedRect>
    );
  }
  return (
    <Circle
      cx={centerX}
      cy={zeroY - 7}
      r={Math.min(3, width / 2)}
      color={colors.outline}
    />
  );
}
