import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Caption } from '../../components/AppText/AppText';
import { NoGamesState } from '../../components/NoGamesState/NoGamesState';
import { Screen, ScreenScroll } from '../../components/Screen/Screen';
import { TitleHeader } from '../../components/ScreenHeader/ScreenHeader';
import {
  type Option,
  SegmentedControl,
} from '../../components/SegmentedControl/SegmentedControl';
import {
  ALL_GAMES_OPTION,
  listGameOptions,
} from '../../components/Select/gameOptions';
import { Select } from '../../components/Select/Select';
import { StatusBanner } from '../../components/StatusBanner/StatusBanner';
import type { ComparisonMode } from '../../domain/comparison';
import { SALES_REPORT, WISHLIST_REPORT } from '../../domain/reports';
import type { TabParams } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import {
  selectCountedTotals,
  selectDailyTotals,
  selectGames,
} from '../../store/selectors';
import { formatQuantity } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { SALES_FIGURES, WISHLIST_FIGURES } from './comparedFigures';
import { ComparisonSection } from './ComparisonSection';

const MODE_OPTIONS: Option<ComparisonMode>[] = [
  { value: 'includingToday', label: 'Including today' },
  { value: 'completeDays', label: 'Complete days' },
];

export function CompareScreen({
  navigation,
  route: { params },
}: BottomTabScreenProps<TabParams, 'Compare'>): ReactElement {
  const allGames = useAppSelector(selectGames);
  const countedGameCount = useAppSelector(
    state => selectCountedTotals(state).size,
  );
  const mode = params?.mode ?? 'includingToday';
  const appId =
    allGames.find(game => game.appId === params?.appId)?.appId ?? null;
  const games = useAppSelector(
    state =>
      appId === null
        ? [...selectCountedTotals(state).values()]
        : [selectDailyTotals(state, appId)],
    shallowEqual,
  );
  const omitsGames = appId === null && countedGameCount < allGames.length;
  const hasGames = allGames.length > 0;

  return (
    <Screen>
      <TitleHeader
        title="Compare"
        subtitle={joinDetails(
          '7 days against the 7 before',
          omitsGames &&
            `${countedGameCount} of ${formatQuantity(allGames.length, 'game')}`,
        )}
        accessory={
          allGames.length > 1 && (
            <Select<number | null>
              variant="headerPill"
              label="Game"
              options={[ALL_GAMES_OPTION, ...listGameOptions(allGames)]}
              value={appId}
              onChange={value => navigation.setParams({ appId: value })}
            />
          )
        }
      />
      <ScreenScroll>
        <StatusBanner />
        {hasGames ? (
          <>
            <SegmentedControl
              label="Days"
              options={MODE_OPTIONS}
              value={mode}
              onChange={value => navigation.setParams({ mode: value })}
            />
            {mode === 'includingToday' && (
              <Caption align="center">
                Today is in progress, so this week reads lower.
              </Caption>
            )}
            <ComparisonSection
              report={WISHLIST_REPORT}
              figures={WISHLIST_FIGURES}
              appId={appId}
              games={games}
              mode={mode}
            />
            <ComparisonSection
              report={SALES_REPORT}
              figures={SALES_FIGURES}
              appId={appId}
              games={games}
              mode={mode}
            />
          </>
        ) : (
          <NoGamesState />
        )}
      </ScreenScroll>
    </Screen>
  );
}
