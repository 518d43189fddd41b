import type { ReactElement } from 'react';
import type { InfoRowProps } from '../../components/InfoRow/InfoRow';
import { LockedFeature } from '../../components/LockedFeature/LockedFeature';
import { NoGamesState } from '../../components/NoGamesState/NoGamesState';
import { Screen, ScreenScroll } from '../../components/Screen/Screen';
import { TitleHeader } from '../../components/ScreenHeader/ScreenHeader';
import { RETENTION_DAY_COUNT } from '../../config/limits';
import { useAppSelector } from '../../store/hooks';
import { selectGameCount, selectHasProFeatures } from '../../store/selectors';
import { GoalList } from './GoalList';

const BENEFITS: InfoRowProps[] = [
  {
    icon: 'bullseye',
    title: 'Set a target',
    text: 'Wishlists, net sales or units, for one game or all of them.',
  },
  {
    icon: 'gauge-high',
    tone: 'positive',
    title: 'Know your pace',
    text: 'See the date you will get there, and the daily rate that a deadline needs.',
  },
  {
    icon: 'flag-checkered',
    tone: 'warning',
    title: 'Go the distance',
    text: `Progress keeps counting after its days leave your ${RETENTION_DAY_COUNT}-day reports.`,
  },
];

export function GoalsScreen(): ReactElement {
  const hasProFeatures = useAppSelector(selectHasProFeatures);
  const hasGames = useAppSelector(selectGameCount) > 0;
  return (
    <Screen>
      <TitleHeader title="Goals" subtitle="Counted from the day you set them" />
      {!hasProFeatures && (
        <LockedFeature
          feature="goals"
          title="Will you get there?"
          benefits={BENEFITS}
        />
      )}
      {hasProFeatures &&
        (hasGames ? (
          <GoalList />
        ) : (
          <ScreenScroll>
            <NoGamesState />
          </ScreenScroll>
        ))}
    </Screen>
  );
}
