import { type ReactElement, useState } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { AddGameButton } from '../../components/AddGameButton/AddGameButton';
import { Caption } from '../../components/AppText/AppText';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Column } from '../../components/Layout/Layout';
import { NoGamesState } from '../../components/NoGamesState/NoGamesState';
import { Screen } from '../../components/Screen/Screen';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { StatusBanner } from '../../components/StatusBanner/StatusBanner';
import {
  filterGamesByName,
  type GameOrder,
  orderGames,
} from '../../domain/dashboard';
import { useManualCheck } from '../../hooks/useManualCheck';
import { useAppSelector } from '../../store/hooks';
import {
  selectCountedTotals,
  selectGames,
  selectReportDates,
} from '../../store/selectors';
import { SPACING } from '../../styles/measures';
import { useColors } from '../../styles/theme';
import { DashboardHeader } from './DashboardHeader';
import { DashboardTotals } from './DashboardTotals';
import { GameCard } from './GameCard';
import { GameFilter } from './GameFilter';
import { PreviewBanner } from './PreviewBanner';
import { useStyles } from './styles';

const MAX_UNFILTERED_GAME_COUNT = 5;

export function DashboardScreen(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const startCheck = useManualCheck();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<GameOrder>('custom');
  const [isScrolled, setIsScrolled] = useState(false);
  const allGames = useAppSelector(selectGames);
  const hasGames = allGames.length > 0;
  const hasFilter = allGames.length > MAX_UNFILTERED_GAME_COUNT;
  const listedGames = useAppSelector(
    state =>
      hasFilter
        ? orderGames(
            filterGamesByName(allGames, query),
            selectCountedTotals(state),
            order,
            selectReportDates(state),
          )
        : allGames,
    shallowEqual,
  );

  return (
    <Screen>
      <FlatList
        testID="dashboard-list"
        data={listedGames}
        keyExtractor={game => String(game.appId)}
        renderItem={({ item }) => (
          <View style={styles.inset}>
            <GameCard game={item} />
          </View>
        )}
        initialNumToRender={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SPACING.md)
        }
        // The header shows a check's progress, so the spinner does not stay.
        refreshControl={
          <RefreshControl
            refreshing={false}
            onRefresh={startCheck}
            progressViewOffset={insets.top}
            tintColor={colors.textSecondary}
          />
        }
        ListHeaderComponent={
          <Column gap="lg">
            <DashboardHeader />
            <Column gap="md" style={styles.inset}>
              <PreviewBanner />
              <StatusBanner />
              {hasGames ? <DashboardTotals /> : <NoGamesState />}
              {hasGames && (
                <SectionTitle
                  title="Games"
                  note="last 7 days"
                  accessory={<AddGameButton />}
                />
              )}
              {hasFilter && (
                <GameFilter
                  query={query}
                  order={order}
                  onQueryChange={setQuery}
                  onOrderChange={setOrder}
                />
              )}
              {hasGames && listedGames.length === 0 && (
                <EmptyState
                  icon="magnifying-glass"
                  title="No game matches"
                  message="Check the spelling, or clear the filter."
                />
              )}
            </Column>
          </Column>
        }
        ListFooterComponent={
          hasGames ? (
            <Caption align="center" style={styles.inset}>
              Net sales are before Valve’s share.{'\n'}Wishlists use GMT days;
              sales use PT days.
            </Caption>
          ) : null
        }
      />
      {isScrolled && (
        <View style={[styles.statusBarCover, { height: insets.top }]} />
      )}
    </Screen>
  );
}
