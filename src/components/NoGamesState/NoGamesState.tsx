import type { ReactElement } from 'react';
import { RETENTION_DAY_COUNT } from '../../config/limits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../EmptyState/EmptyState';

export function NoGamesState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="gamepad"
      title="No games yet"
      message={`Add a game by its App ID or store link to load its last ${RETENTION_DAY_COUNT} days of wishlists and sales.`}
      action={{
        label: 'Add game',
        onPress: () => navigation.navigate('AddGame'),
      }}
      isActionPrimary
    />
  );
}
