import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../styles/typography';
import { AppText } from '../AppText/AppText';
import { useStyles } from './styles';

interface ChartTooltipProps {
  lines: string[];
  centerX: number;
  chartWidth: number;
}

export function ChartTooltip({
  lines,
  centerX,
  chartWidth,
}: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  // Two spacers keep the tooltip over its day and inside the chart without measuring it.
  return (
    <View style={styles.tooltipRow}>
      <View style={{ flexGrow: centerX }} />
      <View style={styles.tooltip}>
        {lines.map((line, index) => (
          <AppText
            key={index}
            variant={index === 0 ? 'captionStrong' : 'caption'}
            color="onPrimary"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {line}
          </AppText>
        ))}
      </View>
      <View style={{ flexGrow: chartWidth - centerX }} />
    </View>
  );
}
