import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../EmptyState/EmptyState';

export function NoGamesState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="gamepad"
      title="No games yet"
      message="Add a game by its App ID or store link to load its last 90 days of wishlists and sales."
      action={{
        label: 'Add game',
        onPress: () => navigation.navigate('AddGame'),
      }}
      isActionPrimary
    />
  );
}
