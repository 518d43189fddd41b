import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { DARK_GRADIENT, LIGHT_GRADIENT } from '../../styles/colors';
import { useIsDark } from '../../styles/theme';

interface GradientFillProps {
  /** The theme's header gradient by default. */
  colors?: string[];
  isHorizontal?: boolean;
}

/** Fills its parent from the bottom left to the top right. */
export function GradientFill({
  colors,
  isHorizontal,
}: GradientFillProps): ReactElement {
  const gradientId = useId();
  const headerGradient = useIsDark() ? DARK_GRADIENT : LIGHT_GRADIENT;
  const stopColors = colors ?? headerGradient;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1={isHorizontal ? '0' : '1'}
            x2="1"
            y2="0">
            {stopColors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (stopColors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
