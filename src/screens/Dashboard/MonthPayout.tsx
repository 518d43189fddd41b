import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import {
  Explainable,
  InfoIcon,
} from '../../components/Explainable/Explainable';
import { Figure } from '../../components/Figure/Figure';
import { LabeledValue } from '../../components/LabeledValue/LabeledValue';
import { estimatePayout } from '../../domain/salesTotals';
import { useAppSelector } from '../../store/hooks';
import { selectReportDates } from '../../store/selectors';
import { selectMonthSales } from '../../store/selectors/dashboard';
import { describeNotLoadedDays } from '../../utils/describeCoverage';
import { EXPLANATIONS } from '../../utils/explanations';
import { formatDate } from '../../utils/formatDates';
import { formatMetric } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

export function MonthPayout(): ReactElement | null {
  const monthSales = useAppSelector(selectMonthSales, isEqual);
  const today = useAppSelector(selectReportDates).sales;
  if (!monthSales) {
    return null;
  }
  const { totals, notLoadedDayCount } = monthSales;
  return (
    <Explainable explanation={EXPLANATIONS.payout}>
      <Card>
        <LabeledValue
          value={
            <Figure
              text={formatMetric(totals && estimatePayout(totals), 'usd')}
              isIncomplete={notLoadedDayCount > 0}
            />
          }>
          <AppText variant="bodyStrong">
            Estimated payout <InfoIcon />
          </AppText>
          <Caption>
            {joinDetails(
              `${formatDate(today, 'MMMM')} so far`,
              describeNotLoadedDays(notLoadedDayCount) ?? 'before withholding',
            )}
          </Caption>
        </LabeledValue>
      </Card>
    </Explainable>
  );
}
