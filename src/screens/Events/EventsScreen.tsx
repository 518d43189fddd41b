import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { InfoRowProps } from '../../components/InfoRow/InfoRow';
import { LockedFeature } from '../../components/LockedFeature/LockedFeature';
import { NoGamesState } from '../../components/NoGamesState/NoGamesState';
import { Screen, ScreenScroll } from '../../components/Screen/Screen';
import { TitleHeader } from '../../components/ScreenHeader/ScreenHeader';
import { listGameOptions } from '../../components/Select/gameOptions';
import { Select } from '../../components/Select/Select';
import type { TabParams } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectGames, selectHasProFeatures } from '../../store/selectors';
import { EventList } from './EventList';

const BENEFITS: InfoRowProps[] = [
  {
    icon: 'star',
    tone: 'warning',
    title: 'Mark what happened',
    text: 'Festivals, demos, press, discounts and updates appear on your charts.',
  },
  {
    icon: 'arrow-trend-up',
    tone: 'positive',
    title: 'Measure the lift',
    text: 'See the wishlists and sales that each one added over a typical day.',
  },
  {
    icon: 'calendar-day',
    title: 'Plan ahead',
    text: 'Count down to each game’s next dates.',
  },
];

export function EventsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'Events'>): ReactElement {
  const hasProFeatures = useAppSelector(selectHasProFeatures);
  const games = useAppSelector(selectGames);
  const game =
    games.find(({ appId }) => appId === route.params?.appId) ?? games[0];
  return (
    <Screen>
      <TitleHeader
        title="Events"
        subtitle="Shown on your charts"
        accessory={
          hasProFeatures &&
          game && (
            <Select
              variant="headerPill"
              label="Game"
              options={listGameOptions(games)}
              value={game.appId}
              onChange={appId => navigation.setParams({ appId })}
            />
          )
        }
      />
      {!hasProFeatures && (
        <LockedFeature
          feature="events"
          title="Did the festival work?"
          benefits={BENEFITS}
        />
      )}
      {hasProFeatures &&
        (game ? (
          <EventList key={game.appId} appId={game.appId} />
        ) : (
          <ScreenScroll>
            <NoGamesState />
          </ScreenScroll>
        ))}
    </Screen>
  );
}
