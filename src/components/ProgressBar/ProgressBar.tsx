import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { BAR_HEIGHT, styles } from './styles';

interface ProgressBarProps {
  /** From 0 to 1; a value outside that range is clamped. */
  fraction: number;
  /** Without a label, the bar is decorative. */
  label?: string;
  color: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color,
  trackColor = 'surfaceMuted',
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const progress = Math.min(1, Math.max(0, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}>
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors[trackColor]}>
        {progress > 0 && (
          <View
            style={[
              styles.roundedEnd,
              { left: `${progress * 100}%`, backgroundColor: colors[color] },
            ]}
          />
        )}
      </Bar>
    </View>
  );
}
