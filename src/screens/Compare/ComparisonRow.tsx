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
import { useCardTextWidth } from '../../hooks/useCardTextWidth';
import { addPlusSign, NO_VALUE } from '../../utils/formatNumbers';
import type { ComparedFigure } from './comparedFigures';
import { styles } from './styles';

/** Below this width, the badge moves from its own column to the second line. */
const MIN_THREE_COLUMN_WIDTH = 300;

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
  const hasBadgeColumn = useCardTextWidth() >= MIN_THREE_COLUMN_WIDTH;
  const change = calculateWeeklyChange(comparison, getValue);
  const badge = (
    <ChangeBadge percent={change?.percent ?? null} polarity={polarity} />
  );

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
        <Row gap="xs">
          <Column grow>
            <LabeledValue
              value={<AppText variant="item">{formatWeek(current)}</AppText>}>
              <AppText variant="bodyStrong">
                {label} {explanation && <InfoIcon />}
              </AppText>
            </LabeledValue>
            <LabeledValue
              value={
                <Row gap="xs">
                  {change && (
                    <Caption>
                      {addPlusSign(formatDifference(change.absolute))}
                    </Caption>
                  )}
                  {!hasBadgeColumn && badge}
                </Row>
              }>
              <Caption>was {formatWeek(prior)}</Caption>
            </LabeledValue>
          </Column>
          {hasBadgeColumn && <View style={styles.badgeColumn}>{badge}</View>}
        </Row>
        {describeCounts && current.totals && prior.totals && (
          <Caption>
            {describeCounts(current.totals)}, was {describeCounts(prior.totals)}
          </Caption>
        )}
      </View>
    </Explainable>
  );
}
