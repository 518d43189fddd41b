import type { ReactElement } from 'react';
import { WISHLIST_REPORT } from '../../domain/reports';
import type { WishlistTotals } from '../../domain/types';
import { calculateWishlistNet } from '../../domain/wishlistTotals';
import {
  addPlusSign,
  formatCount,
  formatQuantity,
} from '../../utils/formatNumbers';
import type { ReportSegmentProps } from './ChartCard';
import { type ReportPresentation, ReportView } from './ReportView';
import { WishlistBalanceCard } from './WishlistBalanceCard';

const PRESENTATION: ReportPresentation<WishlistTotals> = {
  report: WISHLIST_REPORT,
  metricId: 'wishlist_adds',
  series: [{ label: 'Adds', color: 'wishlistSeries' }],
  getChartValue: ({ adds }) => ({
    value: adds,
    description: formatQuantity(adds, 'add'),
  }),
  columns: [
    { title: 'Adds', formatCell: totals => formatCount(totals.adds) },
    { title: 'Removals', formatCell: totals => formatCount(totals.removes) },
    { title: 'Purchases', formatCell: totals => formatCount(totals.purchases) },
    { title: 'Gifts', formatCell: totals => formatCount(totals.gifts) },
    {
      title: 'Net',
      formatCell: totals =>
        addPlusSign(formatCount(calculateWishlistNet(totals))),
    },
  ],
  details: [],
};

export function WishlistSegment(props: ReportSegmentProps): ReactElement {
  return (
    <ReportView
      {...props}
      presentation={PRESENTATION}
      introduction={<WishlistBalanceCard appId={props.appId} />}
    />
  );
}
