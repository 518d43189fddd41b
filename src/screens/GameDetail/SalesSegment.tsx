import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import type { IconName } from '../../components/Icon/Icon';
import { ScreenScroll } from '../../components/Screen/Screen';
import type { NoSalesReason } from '../../domain/noSalesReason';
import { SALES_REPORT } from '../../domain/reports';
import type { SalesTotals } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import {
  selectDailyTotals,
  selectSettings,
  selectStoreSnapshot,
} from '../../store/selectors';
import { selectNoSalesReason } from '../../store/selectors/noSalesReason';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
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

const NO_SALES_TEXTS: Record<
  NoSalesReason,
  { icon: IconName; title: string; message: string }
> = {
  unreleased: {
    icon: 'rocket',
    title: 'Not on sale yet.',
    message: 'Sales appear here once the game is released.',
  },
  dlc: {
    icon: 'puzzle-piece',
    title: 'This is a DLC.',
    message:
      'Steam reports its sales under the base game. Track that game and break its sales down by package.',
  },
  noSalesAccess: {
    icon: 'key',
    title: 'No sales to show.',
    message: ERROR_MESSAGES.noSalesAccess,
  },
};

export function SalesSegment(props: ReportSegmentProps): ReactElement {
  const { appId } = props;
  const totals = useAppSelector(state => selectDailyTotals(state, appId));
  const snapshot = useAppSelector(state => selectStoreSnapshot(state, appId));
  const { hasSalesAccess } = useAppSelector(selectSettings);
  const noSalesReason = useAppSelector(state =>
    selectNoSalesReason(state, appId),
  );
  // A game without revenue can still have key activations.
  const hasRows = Object.keys(totals.sales.days).length > 0;

  if (noSalesReason && !hasRows) {
    return (
      <ScreenScroll>
        <GameBanners appId={appId} />
        <EmptyState
          {...NO_SALES_TEXTS[hasSalesAccess ? noSalesReason : 'noSalesAccess']}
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
