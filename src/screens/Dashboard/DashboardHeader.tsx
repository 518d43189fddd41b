import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { Figure } from '../../components/Figure/Figure';
import { Column, Row } from '../../components/Layout/Layout';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { TrendButton } from '../../components/TrendButton/TrendButton';
import type { LeadMetricId } from '../../domain/dashboard';
import { METRICS } from '../../domain/metrics';
import { useAppSelector } from '../../store/hooks';
import {
  selectCountedTotals,
  selectGameCount,
  selectIsChecking,
  selectLocalDate,
} from '../../store/selectors';
import { selectDashboardFigures } from '../../store/selectors/dashboard';
import { describeNotLoadedDays } from '../../utils/describeCoverage';
import { formatDate } from '../../utils/formatDates';
import { formatMetric, formatQuantity } from '../../utils/formatNumbers';
import { CheckControl } from './CheckControl';
import { useStyles } from './styles';

const LEAD_LABELS: Record<LeadMetricId, string> = {
  net_usd: 'Net sales · last 7 PT days',
  wishlist_adds: 'Wishlist adds · last 7 days, GMT',
};

function DateTile(): ReactElement {
  const styles = useStyles();
  const date = useAppSelector(selectLocalDate);
  return (
    <View accessible style={styles.dateTile}>
      <AppText
        variant="captionStrong"
        color="onDateTile"
        allowFontScaling={false}>
        {formatDate(date, 'MMM')}
      </AppText>
      <AppText
        variant="section"
        color="onDateTile"
        allowFontScaling={false}
        style={styles.dateTileDay}>
        {formatDate(date, 'D')}
      </AppText>
    </View>
  );
}

function LeadFigure(): ReactElement {
  const { metrics, leadMetricId, leadTrendPct } = useAppSelector(
    selectDashboardFigures,
    isEqual,
  );
  const isChecking = useAppSelector(selectIsChecking);
  const { totals, notLoadedDayCount } = metrics[leadMetricId].week;
  const coverageNote = describeNotLoadedDays(notLoadedDayCount);
  return (
    <View>
      <AppText color="headerTextSecondary">{LEAD_LABELS[leadMetricId]}</AppText>
      <Row wrap>
        <Figure
          testID="lead-figure"
          variant="display"
          text={formatMetric(totals, METRICS[leadMetricId].unit)}
          isIncomplete={notLoadedDayCount > 0}
          isOnHeader
        />
        {coverageNote && !isChecking ? (
          <Badge label={coverageNote} tone="header" />
        ) : (
          <TrendButton percent={leadTrendPct} appId={null} tone="header" />
        )}
      </Row>
    </View>
  );
}

export function DashboardHeader(): ReactElement {
  const gameCount = useAppSelector(selectGameCount);
  const countedGameCount = useAppSelector(
    state => selectCountedTotals(state).size,
  );
  const gamesText = formatQuantity(gameCount, 'game');
  return (
    <ScreenHeader>
      <Row>
        <Column grow>
          <AppText color="headerTextSecondary">
            {countedGameCount < gameCount
              ? `${countedGameCount} of ${gamesText}`
              : `${gamesText} tracked`}
          </AppText>
          <AppText role="heading" variant="title">
            {gameCount > 0 && countedGameCount === gameCount
              ? 'All games'
              : 'Your games'}
          </AppText>
        </Column>
        <DateTile />
      </Row>
      {gameCount > 0 && <LeadFigure />}
      {gameCount > 0 && <CheckControl />}
    </ScreenHeader>
  );
}
