import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { LabeledValue } from '../../components/LabeledValue/LabeledValue';
import { Column, Row } from '../../components/Layout/Layout';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import type { BreakdownRow, Grouping } from '../../domain/breakdown';
import { OTHER_LABEL } from '../../domain/dimensionLabels';
import { METRICS } from '../../domain/metrics';
import {
  formatExactMetric,
  formatPercent,
  NO_VALUE,
} from '../../utils/formatNumbers';
import { useStyles } from './styles';

interface RankedRowProps {
  row: BreakdownRow;
  grouping: Grouping;
  /** The value that fills the bar. */
  maxValue: number;
}

export function RankedRow({
  row,
  grouping,
  maxValue,
}: RankedRowProps): ReactElement {
  const styles = useStyles();
  const { id, label, value, sharePct } = row;
  const seriesColor =
    grouping.report === 'sales' ? 'netSeries' : 'wishlistSeries';
  return (
    <Row accessible testID="breakdown-row" gap="md" style={styles.row}>
      {grouping.dimension === 'country' && (
        <View aria-hidden style={styles.countryCode}>
          {id === OTHER_LABEL ? (
            <Icon name="earth-americas" color="textSecondary" />
          ) : (
            <Caption variant="captionStrong" allowFontScaling={false}>
              {id}
            </Caption>
          )}
        </View>
      )}
      <Column grow>
        <LabeledValue
          value={
            <AppText variant="bodyStrong">
              {formatExactMetric(value, METRICS[grouping.metricId].unit)}
            </AppText>
          }>
          <AppText variant="bodyStrong">{label}</AppText>
        </LabeledValue>
        <Row gap="xs">
          <Column grow>
            <ProgressBar
              fraction={Math.abs(value) / maxValue}
              color={value < 0 ? 'negativeSeries' : seriesColor}
            />
          </Column>
          <Caption align="right" style={styles.share}>
            {sharePct === null ? NO_VALUE : formatPercent(sharePct)}
          </Caption>
        </Row>
      </Column>
    </Row>
  );
}
