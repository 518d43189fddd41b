import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { ColorName } from '../../styles/colors';
import { PARTIAL_DAY_OPACITY } from '../../styles/measures';
import { useColors } from '../../styles/theme';

const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_FRACTION = 0.74;

interface SparklineProps {
  /** Fractions of `height`, oldest first. The last bar is today's, and lighter. */
  barHeights: number[];
  width: number;
  height: number;
  color?: ColorName;
}

export function Sparkline({
  barHeights,
  width,
  height,
  color = 'wishlistSeries',
}: SparklineProps): ReactElement | null {
  const colors = useColors();
  if (barHeights.every(fraction => fraction === 0)) {
    return null;
  }
  const step = width / (barHeights.length - 1 + BAR_WIDTH_FRACTION);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {barHeights.map((fraction, index) => {
          const barHeight = Math.max(MIN_BAR_HEIGHT, fraction * height);
          return (
            <Rect
              key={index}
              x={index * step}
              y={height - barHeight}
              width={step * BAR_WIDTH_FRACTION}
              height={barHeight}
              rx={Math.min(step / 4.5, barHeight / 2, 7)}
              fill={colors[color]}
              opacity={
                index === barHeights.length - 1 ? PARTIAL_DAY_OPACITY : 1
              }
            />
          );
        })}
      </Svg>
    </View>
  );
}
