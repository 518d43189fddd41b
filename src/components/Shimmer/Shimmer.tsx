import { Component, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import { useColors } from '../../styles/theme';
import { TEXT_STYLES, type TextVariant } from '../../styles/typography';
import { GradientFill } from '../GradientFill/GradientFill';
import { styles } from './styles';

/** A class, because the library's `LinearGradient` prop is typed as one. */
class ShimmerGradient extends Component<{ colors: string[] }> {
  render(): ReactElement {
    return <GradientFill isHorizontal colors={this.props.colors} />;
  }
}

interface ShimmerProps {
  width: number;
  /** The text that it stands in for. Both have the same height. */
  variant?: TextVariant;
  isOnHeader?: boolean;
}

export function Shimmer({
  width,
  variant = 'body',
  isOnHeader,
}: ShimmerProps): ReactElement {
  const { surfaceMuted, border } = useColors();
  const isMotionReduced = useReducedMotion();
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[
        styles.line,
        { height: lineHeight },
        isOnHeader && styles.translucent,
      ]}>
      <ShimmerPlaceholder
        LinearGradient={ShimmerGradient}
        shimmerColors={[surfaceMuted, border, surfaceMuted]}
        width={width}
        height={fontSize}
        stopAutoRun={isMotionReduced}
        // An interaction would keep lists from rendering further rows.
        isInteraction={false}
        style={styles.bar}
      />
    </View>
  );
}
