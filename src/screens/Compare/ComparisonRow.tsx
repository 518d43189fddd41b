import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/AppText/AppText';
import { ChangeBadge } from '../../components/ChangeBadge/ChangeBadge';
import {
  Explainable,
  InfoIcon,
} from '../../components/Explainable/Explainable';
import { LabeledValue } from '../../components/LabeledValue/LabeledValue';
import { Column, Row } from '../../components/Layout/Layout';
import {
  calculateWeeklyChange,
  type Comparison,
} from '../../domain/comparison';
import type { RangeSummary } from '../../domain/reports';
import { addPlusSign, NO_VALUE } from '../../utils/formatNumbers';
import type { ComparedFigure } from './comparedFigures';
import { styles } from './styles';

interface ComparisonRowProps<Totals> {
  figure: ComparedFigure<Totals>;
  comparison: Comparison<Totals>;
}

export function ComparisonRow<Totals>({
  figure,
  comparison,
}: ComparisonRowProps<Totals>): ReactElement {
  const {
    label,
    polarity,
    getValue,
    formatValue,
    formatDifference,
    describeCounts,
    explanation,
  } = figure;
  const { current, prior } = comparison;
  const change = calculateWeeklyChange(comparison, getValue);

  function formatWeek({ totals }: RangeSummary<Totals>): string {
    const value = totals === null ? null : getValue(totals);
    return value === null ? NO_VALUE : formatValue(value);
  }

  return (
    <Explainable explanation={explanation}>
      <View
        accessible={!explanation}
        testID={`comparison-${label}`}
        style={styles.row}>
        <LabeledValue
          value={
            <Row wrap justify="flex-end" style={styles.values}>
              <Column align="flex-end">
                <AppText variant="item">{formatWeek(current)}</AppText>
                {change && (
                  <Caption>
                    {addPlusSign(formatDifference(change.absolute))}
                  </Caption>
                )}
              </Column>
              <View style={styles.badgeColumn}>
                <ChangeBadge
                  percent={change?.percent ?? null}
                  polarity={polarity}
                />
              </View>
            </Row>
          }>
          <AppText variant="bodyStrong">
            {label} {explanation && <InfoIcon />}
          </AppText>
          <Caption>was {formatWeek(prior)}</Caption>
        </LabeledValue>
        {describeCounts && current.totals && prior.totals && (
          <Caption>
            {describeCounts(current.totals)}, was {describeCounts(prior.totals)}
          </Caption>
        )}
      </View>
    </Explainable>
  );
}
