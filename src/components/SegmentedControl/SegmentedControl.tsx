import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_MS } from '../../styles/measures';
import { COMPACT_FONT_SCALE } from '../../styles/typography';
import { AppText } from '../AppText/AppText';
import type { IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface SelectionProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  variant?: 'regular' | 'header' | 'compact';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'regular',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompact = variant === 'compact';
  const widthPct = 100 / options.length;
  const selectedIndex = options.findIndex(option => option.value === value);
  const leftPct = useSharedValue(selectedIndex * widthPct);
  useEffect(() => {
    leftPct.set(
      withTiming(selectedIndex * widthPct, { duration: TRANSITION_MS }),
    );
  }, [leftPct, selectedIndex, widthPct]);
  const thumbPosition = useAnimatedStyle(
    () => ({ left: `${leftPct.get()}%` }),
    [leftPct],
  );

  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      <View style={[styles.track, styles[variant]]}>
        <Animated.View
          style={[
            styles.thumb,
            isCompact && styles.compactThumb,
            { width: `${widthPct}%` },
            thumbPosition,
          ]}
        />
      </View>
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            isCompact ? styles.compactSegment : styles.wideSegment,
          ]}>
          <AppText
            variant={isCompact ? 'captionStrong' : 'bodyStrong'}
            color={index === selectedIndex && !isCompact ? 'onPrimary' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            adjustsFontSizeToFit>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
