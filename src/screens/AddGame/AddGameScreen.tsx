import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ScreenScroll } from '../../components/Screen/Screen';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import {
  selectGames,
  selectHasValidKey,
  selectPlanLimits,
  selectSettings,
} from '../../store/selectors';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { Paywall } from '../Paywall/Paywall';
import { AddGameForm } from './AddGameForm';

export function AddGameScreen({
  navigation,
  route,
}: ScreenProps<'AddGame'>): ReactElement {
  const { keyPresent } = useAppSelector(selectSettings);
  const hasValidKey = useAppSelector(selectHasValidKey);
  const { gameLimit, hasProFeatures } = useAppSelector(selectPlanLimits);
  // The count on opening: the game that this screen adds must not lock it.
  const [gameCount] = useState(useAppSelector(selectGames).length);

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function renderContent(): ReactElement {
    if (gameCount >= gameLimit) {
      return (
        <ScreenScroll>
          <EmptyState
            icon="layer-group"
            title="Your list is full"
            message={ERROR_MESSAGES.gameLimit}
            action={{
              label: 'Manage games',
              onPress: () => navigation.popTo('Games'),
            }}
            isActionPrimary
          />
        </ScreenScroll>
      );
    }
    if (!hasValidKey) {
      return (
        <ScreenScroll>
          <EmptyState
            icon="key"
            title="Adding a game needs a working key"
            message={ERROR_MESSAGES[keyPresent ? 'keyRejected' : 'keyMissing']}
            action={{
              label: keyPresent ? 'Fix key' : 'Connect key',
              onPress: () => navigation.navigate('KeySetup'),
            }}
            isActionPrimary
          />
        </ScreenScroll>
      );
    }
    return <AddGameForm onAdded={closeScreen} />;
  }

  if (gameCount >= gameLimit && !hasProFeatures) {
    return <Paywall feature="games" />;
  }
  return (
    <StackScreen title={route.params?.isOnboarding ? 'Step 2 of 2' : undefined}>
      {renderContent()}
    </StackScreen>
  );
}
