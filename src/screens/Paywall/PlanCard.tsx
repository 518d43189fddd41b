import type { ReactElement } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { Card } from '../../components/Card/Card';
import { SelectionMark } from '../../components/ChoiceRow/ChoiceRow';
import { LabeledValue } from '../../components/LabeledValue/LabeledValue';
import { Column, Row } from '../../components/Layout/Layout';
import { Touchable } from '../../components/Touchable/Touchable';
import type { Plan } from '../../services/types';
import { formatQuantity } from '../../utils/formatNumbers';
import { PLAN_NAMES, PLAN_PERIODS } from './planTexts';
import { useStyles } from './styles';

interface PlanCardProps {
  plan: Plan;
  savingPct: number | null;
  isSelected: boolean;
  onPress(): void;
}

export function PlanCard({
  plan,
  savingPct,
  isSelected,
  onPress,
}: PlanCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card style={[styles.planCard, isSelected && styles.selectedPlanCard]}>
        <SelectionMark isSelected={isSelected} />
        <Column grow>
          <LabeledValue
            value={
              <AppText variant="item">
                {plan.displayPrice} / {PLAN_PERIODS[plan.id]}
              </AppText>
            }>
            <Row wrap gap="xs">
              <AppText variant="item">{PLAN_NAMES[plan.id]}</AppText>
              {savingPct !== null && (
                <Badge label={`Save ${savingPct}%`} tone="positive" />
              )}
            </Row>
            {plan.trialDayCount !== null && (
              <Caption>
                {formatQuantity(plan.trialDayCount, 'day')} free
              </Caption>
            )}
          </LabeledValue>
        </Column>
      </Card>
    </Touchable>
  );
}
