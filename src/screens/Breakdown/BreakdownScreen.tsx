import {
  type PropsWithChildren,
  type ReactElement,
  useMemo,
  useState,
} from 'react';
import { ScrollView } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup/ChipGroup';
import {
  type Option,
  SegmentedControl,
} from '../../components/SegmentedControl/SegmentedControl';
import { Select } from '../../components/Select/Select';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import type { Dimension } from '../../domain/breakdown';
import type { MetricId } from '../../domain/metrics';
import { type RangeSelection, resolveRange } from '../../domain/rangeSelection';
import type { ReportKind } from '../../domain/types';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectGame, selectReportDates } from '../../store/selectors';
import { joinDetails } from '../../utils/formatText';
import { BreakdownList } from './BreakdownList';
import {
  listDimensionOptions,
  listMetricOptions,
  resolveGrouping,
} from './groupingOptions';
import { RangeButton } from './RangeButton';
import { useStyles } from './styles';

const REPORT_OPTIONS: Option<ReportKind>[] = [
  { value: 'wishlist', label: 'Wishlist' },
  { value: 'sales', label: 'Sales' },
];

function PillRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.pillScroll}
      contentContainerStyle={styles.pills}>
      {children}
    </ScrollView>
  );
}

export function BreakdownScreen({
  route: { params },
}: ScreenProps<'Breakdown'>): ReactElement {
  const game = useAppSelector(state => selectGame(state, params.appId));
  const [report, setReport] = useState(params.report);
  const [dimension, setDimension] = useState<Dimension>('country');
  const [metricId, setMetricId] = useState<MetricId>('net_usd');
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>(
    params.dayCount,
  );
  const today = useAppSelector(selectReportDates)[report];
  const grouping = useMemo(
    () => resolveGrouping(report, dimension, metricId),
    [report, dimension, metricId],
  );
  const request = useMemo(
    () =>
      game && { game, grouping, range: resolveRange(rangeSelection, today) },
    [game, grouping, rangeSelection, today],
  );

  return (
    <StackScreen title={joinDetails('Breakdown', game?.name)}>
      {request && (
        <BreakdownList request={request}>
          <SegmentedControl
            label="Report"
            options={REPORT_OPTIONS}
            value={report}
            onChange={setReport}
          />
          <PillRow>
            <ChipGroup
              label="Dimension"
              options={listDimensionOptions(grouping)}
              value={grouping.dimension}
              onChange={setDimension}
            />
          </PillRow>
          <PillRow>
            <Select
              variant="pill"
              label="Metric"
              options={listMetricOptions(grouping)}
              value={grouping.metricId}
              onChange={setMetricId}
            />
            <RangeButton
              report={report}
              selection={rangeSelection}
              today={today}
              onChange={setRangeSelection}
            />
          </PillRow>
        </BreakdownList>
      )}
    </StackScreen>
  );
}
