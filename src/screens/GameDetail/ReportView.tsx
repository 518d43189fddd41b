import type { ReactElement, ReactNode } from 'react';
import { ListCell } from '../../components/Card/Card';
import type { ChartValue } from '../../components/DailyBarChart/chartLayout';
import type { Series } from '../../components/DailyBarChart/ChartLegend';
import { EmptyRange } from '../../components/EmptyRange/EmptyRange';
import { Column } from '../../components/Layout/Layout';
import { PillButton } from '../../components/PillButton/PillButton';
import { ScreenList, ScreenScroll } from '../../components/Screen/Screen';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { RETENTION_DAY_COUNT } from '../../config/limits';
import type { LeadMetricId } from '../../domain/dashboard';
import { getRangeEndingOn, listDates } from '../../domain/reportDates';
import { hasReportsInRange, isReported } from '../../domain/reportDays';
import { type Report, summarizeRange } from '../../domain/reports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCardTextWidth } from '../../hooks/useCardTextWidth';
import { useAppSelector } from '../../store/hooks';
import { selectDailyTotals, selectReportDates } from '../../store/selectors';
import { DAY_KIND_LABELS, formatDateRange } from '../../utils/formatDates';
import { ChartCard, type ReportSegmentProps } from './ChartCard';
import { TableHeader, TableRow } from './DailyTable';
import { GameBanners } from './GameBanners';
import { calculateColumnWidths, type TableColumn } from './tableLayout';

/** How one report appears in the chart and the daily table. */
export interface ReportPresentation<Totals> {
  report: Report<Totals>;
  metricId: LeadMetricId;
  series: [Series, ...Series[]];
  getChartValue(totals: Totals): ChartValue;
  columns: TableColumn<Totals>[];
  details: TableColumn<Totals>[];
}

interface ReportViewProps<Totals> extends ReportSegmentProps {
  presentation: ReportPresentation<Totals>;
  /** Shown above the chart. */
  introduction?: ReactNode;
  renderTotals?(totals: Totals): ReactNode;
}

export function ReportView<Totals>({
  presentation,
  introduction,
  renderTotals,
  ...segmentProps
}: ReportViewProps<Totals>): ReactElement {
  const navigation = useAppNavigation();
  const { appId, dayCount, onDayCountChange } = segmentProps;
  const { report, metricId, series, getChartValue, columns, details } =
    presentation;
  const today = useAppSelector(selectReportDates)[report.kind];
  const game = useAppSelector(state => selectDailyTotals(state, appId));
  const range = getRangeEndingOn(today, dayCount);
  const days = listDates(range).map(date => report.getDay(game, date));
  const { totals, notLoadedDayCount } = summarizeRange(report, [game], range);
  const columnWidths = calculateColumnWidths(columns, days, useCardTextWidth());

  if (!totals || !hasReportsInRange(game, report.kind, range)) {
    const widenRange = {
      label: `Show ${RETENTION_DAY_COUNT} days`,
      onPress: () => onDayCountChange(RETENTION_DAY_COUNT),
    };
    return (
      <ScreenScroll>
        <GameBanners appId={appId} />
        {introduction}
        <EmptyRange
          appId={appId}
          notLoadedDayCount={notLoadedDayCount}
          action={dayCount < RETENTION_DAY_COUNT ? widenRange : undefined}
        />
      </ScreenScroll>
    );
  }

  const chartDays = days.map(day =>
    isReported(day) ? { ...day, value: getChartValue(day.value) } : day,
  );
  const openBreakdown = (): void =>
    navigation.navigate('Breakdown', { appId, report: report.kind, dayCount });
  const titles = columns.map(column => column.title);
  return (
    <ScreenList
      data={[...days].reverse()}
      keyExtractor={day => day.date}
      renderItem={({ item, index }) => (
        <ListCell isLast={index === days.length - 1}>
          <TableRow
            day={item}
            today={today}
            columns={columns}
            details={details}
            columnWidths={columnWidths}
          />
        </ListCell>
      )}
      ListHeaderComponent={
        <Column gap="md">
          <GameBanners appId={appId} />
          {introduction}
          <ChartCard
            {...segmentProps}
            metricId={metricId}
            days={chartDays}
            series={series}
          />
          <SectionTitle
            title={formatDateRange(range)}
            accessory={
              <PillButton
                icon="chart-pie"
                label="Breakdown"
                onPress={openBreakdown}
              />
            }
          />
          {renderTotals?.(totals)}
          <ListCell isFirst>
            <TableHeader
              dayKind={DAY_KIND_LABELS[report.kind]}
              titles={titles}
              columnWidths={columnWidths}
            />
          </ListCell>
        </Column>
      }
    />
  );
}
