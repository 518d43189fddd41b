import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card/Card';
import { FigureRow } from '../../components/FigureRow/FigureRow';
import {
  calculateMeanDiscount,
  calculateRefundRate,
  estimatePayout,
} from '../../domain/salesTotals';
import type { SalesTotals } from '../../domain/types';
import { describeRefundCounts } from '../../utils/describeRefundCounts';
import { EXPLANATIONS } from '../../utils/explanations';
import {
  formatCount,
  formatPercent,
  formatQuantity,
  formatUsd,
  NO_VALUE,
} from '../../utils/formatNumbers';

export function SalesSummary({
  totals,
}: {
  totals: SalesTotals;
}): ReactElement {
  const refundRate = calculateRefundRate(totals);
  const meanDiscountPct = calculateMeanDiscount(totals);
  return (
    <RowGroup>
      <FigureRow
        label="Gross sales"
        note={formatQuantity(totals.unitsSold, 'unit')}
        value={formatUsd(totals.grossUsd)}
      />
      <FigureRow
        label="Returns"
        note={formatQuantity(totals.unitsReturned, 'unit')}
        value={formatUsd(-totals.returnsUsd)}
      />
      <FigureRow label="Taxes" value={formatUsd(-totals.taxUsd)} />
      <FigureRow
        label="Net sales"
        note="before Valve’s share"
        value={formatUsd(totals.netUsd)}
        isEmphasized
      />
      <FigureRow
        label="Estimated payout"
        note="before withholding"
        value={formatUsd(estimatePayout(totals))}
        explanation={EXPLANATIONS.payout}
      />
      <FigureRow
        label="Refund rate"
        note={describeRefundCounts(totals)}
        value={refundRate === null ? NO_VALUE : formatPercent(refundRate)}
        explanation={EXPLANATIONS.refundRate}
      />
      <FigureRow
        label="Sold at a discount"
        note={
          meanDiscountPct === null
            ? null
            : `average ${formatCount(meanDiscountPct)}% off`
        }
        value={formatQuantity(totals.unitsDiscounted, 'unit')}
      />
      <FigureRow
        label="Key activations"
        value={formatCount(totals.keyActivations)}
      />
    </RowGroup>
  );
}
