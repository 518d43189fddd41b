import type { ReactElement } from 'react';
import { ListCell } from '../../components/Card/Card';
import { NoGamesState } from '../../components/NoGamesState/NoGamesState';
import { ScreenList } from '../../components/Screen/Screen';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { StatusBanner } from '../../components/StatusBanner/StatusBanner';
import { useSystemStatus } from '../../hooks/useSystemStatus';
import { useAppSelector } from '../../store/hooks';
import { selectGames } from '../../store/selectors';
import { SystemRows } from './SystemRows';
import { ThresholdRow } from './ThresholdRow';

export function AlertsScreen(): ReactElement {
  const games = useAppSelector(selectGames);
  const systemStatus = useSystemStatus();
  return (
    <StackScreen title="Alerts">
      <ScreenList
        data={games}
        keyExtractor={game => String(game.appId)}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === games.length - 1}>
            <ThresholdRow
              game={item}
              onAlertEnabled={systemStatus.requestPermission}
            />
          </ListCell>
        )}
        header={
          <>
            <StatusBanner />
            <SystemRows {...systemStatus} />
            <SectionTitle
              title="Wishlist alerts"
              note="one per game per GMT day"
            />
          </>
        }
        ListEmptyComponent={<NoGamesState />}
      />
    </StackScreen>
  );
}
