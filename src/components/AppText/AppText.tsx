import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import {
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  TEXT_STYLES,
  type TextVariant,
} from '../../styles/typography';
import { styles } from './styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  // With a fixed lineHeight, iOS can shrink fitted text to its minimum size.
  const { lineHeight, ...font } = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / font.fontSize,
      )}
      style={[
        styles.text,
        props.adjustsFontSizeToFit ? font : { ...font, lineHeight },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}
