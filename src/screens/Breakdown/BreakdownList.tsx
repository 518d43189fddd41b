import sumBy from 'lodash/sumBy';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { ListCell } from '../../components/Card/Card';
import { EmptyRange } from '../../components/EmptyRange/EmptyRange';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Row } from '../../components/Layout/Layout';
import { LoadingCard } from '../../components/LoadingCard/LoadingCard';
import { NoSalesState } from '../../components/NoSalesState/NoSalesState';
import { ScreenList } from '../../components/Screen/Screen';
import type { BreakdownRow, Grouping } from '../../domain/breakdown';
import { OTHER_LABEL } from '../../domain/dimensionLabels';
import { METRICS } from '../../domain/metrics';
import { hasReportsInRange } from '../../domain/reportDays';
import { useManualCheck } from '../../hooks/useManualCheck';
import type { BreakdownRequest } from '../../services/reports/buildBreakdown';
import { useAppSelector } from '../../store/hooks';
import { selectDailyTotals } from '../../store/selectors';
import { selectNoSalesReason } from '../../store/selectors/noSalesReason';
import { describeNotLoadedDays } from '../../utils/describeCoverage';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { formatMetric, formatQuantity } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { METRIC_LABELS } from '../../utils/metricLabels';
import { DIMENSION_LABELS } from './groupingOptions';
import { RankedRow } from './RankedRow';
import { useStyles } from './styles';
import { useBreakdown } from './useBreakdown';

function describeGroupCount(
  rows: BreakdownRow[],
  { dimension }: Grouping,
): string {
  const groupCount = rows.filter(row => row.id !== OTHER_LABEL).length;
  return formatQuantity(
    groupCount,
    dimension,
    DIMENSION_LABELS[dimension].plural,
  );
}

/** The total and the ranked rows, below the controls in `children`. */
export function BreakdownList({
  request,
  children,
}: PropsWithChildren<{ request: BreakdownRequest }>): ReactElement {
  const styles = useStyles();
  const startCheck = useManualCheck();
  const { game, range, grouping } = request;
  const metric = METRICS[grouping.metricId];
  const totals = useAppSelector(state => selectDailyTotals(state, game.appId));
  const { notLoadedDayCount } = metric.summarizeRange([totals], range);
  const { rows, errorCode, reloadRows } = useBreakdown(request);
  const noSalesReason = useAppSelector(state =>
    selectNoSalesReason(state, game.appId),
  );
  const listedRows = rows ?? [];
  const maxValue = Math.max(...listedRows.map(row => Math.abs(row.value)));
  const hasPlatformNote =
    listedRows.length > 0 &&
    grouping.report === 'wishlist' &&
    grouping.dimension === 'platform';

  function renderEmptyState(): ReactElement {
    if (errorCode) {
      const retry = {
        label: 'Try again',
        onPress: () => startCheck().then(reloadRows),
      };
      return (
        <EmptyState
          icon="triangle-exclamation"
          tone="negative"
          title="Couldn’t build this breakdown."
          message={ERROR_MESSAGES[errorCode]}
          action={retry}
        />
      );
    }
    if (!rows) {
      return <LoadingCard />;
    }
    if (grouping.report === 'sales' && noSalesReason) {
      return <NoSalesState reason={noSalesReason} />;
    }
    return hasReportsInRange(totals, grouping.report, range) ? (
      <EmptyState
        title="Nothing to break down."
        message={`${METRIC_LABELS[grouping.metricId]}: none in this range.`}
      />
    ) : (
      <EmptyRange appId={game.appId} notLoadedDayCount={notLoadedDayCount} />
    );
  }

  return (
    <ScreenList
      data={listedRows}
      keyExtractor={row => row.id}
      renderItem={({ item, index }) => (
        <ListCell
          isFirst={index === 0}
          isLast={index === listedRows.length - 1}>
          <RankedRow row={item} grouping={grouping} maxValue={maxValue} />
        </ListCell>
      )}
      header={
        <>
          {children}
          {listedRows.length > 0 && (
            <Row wrap align="baseline">
              <AppText testID="breakdown-total" variant="title">
                {formatMetric(sumBy(listedRows, 'value'), metric.unit)}
              </AppText>
              <Caption>
                {joinDetails(
                  describeGroupCount(listedRows, grouping),
                  grouping.metricId === 'net_usd' && 'before Valve’s share',
                  describeNotLoadedDays(notLoadedDayCount),
                )}
              </Caption>
            </Row>
          )}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        hasPlatformNote ? (
          <Caption align="center" style={styles.footnote}>
            Valve splits only adds by platform. “Other” is players who set no
            platform preference.
          </Caption>
        ) : null
      }
    />
  );
}
