import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { NoSalesState } from '../../components/NoSalesState/NoSalesState';
import { ScreenScroll } from '../../components/Screen/Screen';
import { hasSalesRows } from '../../domain/noSalesReason';
import { SALES_REPORT } from '../../domain/reports';
import type { SalesTotals } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import {
  selectDailyTotals,
  selectSettings,
  selectStoreSnapshot,
} from '../../store/selectors';
import { selectNoSalesReason } from '../../store/selectors/noSalesReason';
import { formatCount, formatUsd } from '../../utils/formatNumbers';
import type { ReportSegmentProps } from './ChartCard';
import { GameBanners } from './GameBanners';
import { type ReportPresentation, ReportView } from './ReportView';
import { SalesSummary } from './SalesSummary';

const PRESENTATION: ReportPresentation<SalesTotals> = {
  report: SALES_REPORT,
  metricId: 'net_usd',
  series: [
    { label: 'Net', color: 'netSeries' },
    { label: 'Gross', color: 'grossSeries' },
  ],
  getChartValue: ({ netUsd, grossUsd }) => ({
    value: netUsd,
    backgroundValue: grossUsd,
    description: `${formatUsd(netUsd)} net · ${formatUsd(grossUsd)} gross`,
  }),
  columns: [
    { title: 'Units', formatCell: totals => formatCount(totals.unitsSold) },
    { title: 'Gross', formatCell: totals => formatUsd(totals.grossUsd) },
    { title: 'Net', formatCell: totals => formatUsd(totals.netUsd) },
  ],
  details: [
    { title: 'Returns', formatCell: totals => formatUsd(totals.returnsUsd) },
    { title: 'Taxes', formatCell: totals => formatUsd(totals.taxUsd) },
  ],
};

export function SalesSegment(props: ReportSegmentProps): ReactElement {
  const { appId } = props;
  const totals = useAppSelector(state => selectDailyTotals(state, appId));
  const snapshot = useAppSelector(state => selectStoreSnapshot(state, appId));
  const { hasSalesAccess } = useAppSelector(selectSettings);
  const noSalesReason = useAppSelector(state =>
    selectNoSalesReason(state, appId),
  );

  if (noSalesReason && !hasSalesRows(totals)) {
    return (
      <ScreenScroll>
        <GameBanners appId={appId} />
        <NoSalesState
          reason={hasSalesAccess ? noSalesReason : 'noSalesAccess'}
        />
      </ScreenScroll>
    );
  }
  return (
    <ReportView
      {...props}
      presentation={PRESENTATION}
      introduction={
        snapshot.listing?.value?.isFree && (
          <Banner
            icon="gift"
            tone="accent"
            title="Free to play."
            message="Revenue includes in-game purchases; units count store packages only."
          />
        )
      }
      renderTotals={rangeTotals => <SalesSummary totals={rangeTotals} />}
    />
  );
}
