import type { ReactElement } from 'react';
import { Caption } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { Banner } from '../../components/Banner/Banner';
import { RowGroup } from '../../components/Card/Card';
import { EmptyRange } from '../../components/EmptyRange/EmptyRange';
import { NoSalesState } from '../../components/NoSalesState/NoSalesState';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { compareWeeks, type ComparisonMode } from '../../domain/comparison';
import { hasSalesRows } from '../../domain/noSalesReason';
import { getRangeEndingOn, WEEK_DAY_COUNT } from '../../domain/reportDates';
import { type Report, summarizeRange } from '../../domain/reports';
import type { DailyTotals } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectReportDates } from '../../store/selectors';
import { selectNoSalesReason } from '../../store/selectors/noSalesReason';
import { describeNotLoadedDays } from '../../utils/describeCoverage';
import { DAY_KIND_LABELS, formatDateRange } from '../../utils/formatDates';
import type { ComparedFigure } from './comparedFigures';
import { ComparisonRow } from './ComparisonRow';

interface ComparisonSectionProps<Totals> {
  report: Report<Totals>;
  figures: ComparedFigure<Totals>[];
  /** Null for all games. */
  appId: number | null;
  games: DailyTotals[];
  mode: ComparisonMode;
}

export function ComparisonSection<Totals>({
  report,
  figures,
  appId,
  games,
  mode,
}: ComparisonSectionProps<Totals>): ReactElement {
  const today = useAppSelector(selectReportDates)[report.kind];
  const noSalesReason = useAppSelector(state =>
    selectNoSalesReason(state, appId),
  );
  const comparison = compareWeeks(report, games, today, mode);
  const isSales = report.kind === 'sales';

  function renderContent(): ReactElement {
    if (isSales && noSalesReason && !games.some(hasSalesRows)) {
      return <NoSalesState reason={noSalesReason} />;
    }
    if (comparison && (comparison.current.totals || comparison.prior.totals)) {
      const coverageNote = describeNotLoadedDays(
        comparison.current.notLoadedDayCount +
          comparison.prior.notLoadedDayCount,
      );
      return (
        <>
          {coverageNote !== null && (
            <Banner
              icon="hourglass-half"
              tone="warning"
              message={`${coverageNote}, so no change is shown.`}
            />
          )}
          <RowGroup>
            {figures.map(figure => (
              <ComparisonRow
                key={figure.label}
                figure={figure}
                comparison={comparison}
              />
            ))}
          </RowGroup>
          {isSales && (
            <Caption align="center">
              Net sales are before Valve’s share.
            </Caption>
          )}
        </>
      );
    }
    const { notLoadedDayCount } = summarizeRange(
      report,
      games,
      getRangeEndingOn(today, WEEK_DAY_COUNT),
    );
    return <EmptyRange appId={appId} notLoadedDayCount={notLoadedDayCount} />;
  }

  return (
    <>
      <SectionTitle
        title={isSales ? 'Sales' : 'Wishlist'}
        note={
          comparison
            ? `${formatDateRange(
                comparison.current.range,
              )} vs ${formatDateRange(comparison.prior.range)}`
            : undefined
        }
        accessory={<Badge label={DAY_KIND_LABELS[report.kind]} />}
      />
      {renderContent()}
    </>
  );
}
