import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AddGameButton } from '../../components/AddGameButton/AddGameButton';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { Banner } from '../../components/Banner/Banner';
import { ListCell } from '../../components/Card/Card';
import { GameMenu } from '../../components/GameMenu/GameMenu';
import { IconButton } from '../../components/IconButton/IconButton';
import { LabeledValue } from '../../components/LabeledValue/LabeledValue';
import { Row } from '../../components/Layout/Layout';
import { NoGamesState } from '../../components/NoGamesState/NoGamesState';
import { ScreenList } from '../../components/Screen/Screen';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow/SettingsRow';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import type { Game } from '../../domain/types';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectGames,
  selectIsReadOnly,
  selectPlanLimits,
} from '../../store/selectors';
import { moveGame } from '../../store/thunks/games';
import { formatQuantity } from '../../utils/formatNumbers';
import { styles } from './styles';

interface GameRowProps {
  game: Game;
  index: number;
  isLast: boolean;
}

function GameRow({ game, index, isLast }: GameRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const isReadOnly = useAppSelector(state =>
    selectIsReadOnly(state, game.appId),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function moveToIndex(targetIndex: number): void {
    setIsMenuOpen(false);
    dispatch(moveGame(game.appId, targetIndex)).catch(showError);
  }

  return (
    <>
      <LabeledValue
        style={styles.row}
        value={
          <View style={styles.buttons}>
            <IconButton
              icon="arrow-up"
              label={`Move ${game.name} up`}
              disabled={index === 0}
              onPress={() => moveToIndex(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move ${game.name} down`}
              disabled={isLast}
              onPress={() => moveToIndex(index + 1)}
            />
            <IconButton
              icon="ellipsis"
              label={`More for ${game.name}`}
              onPress={() => setIsMenuOpen(true)}
            />
          </View>
        }>
        <AppText variant="item" numberOfLines={2}>
          {game.name}
        </AppText>
        <Row wrap gap="xs">
          <Caption>App {game.appId}</Caption>
          {isReadOnly && <Badge label="Read-only" icon="lock" />}
        </Row>
      </LabeledValue>
      {isMenuOpen && (
        <GameMenu game={game} onClose={() => setIsMenuOpen(false)}>
          {index > 0 && (
            <SettingsRow
              icon="angles-up"
              label="Move to top"
              onPress={() => moveToIndex(0)}
            />
          )}
        </GameMenu>
      )}
    </>
  );
}

const MemoizedGameRow = memo(GameRow);

export function GamesScreen(): ReactElement {
  const games = useAppSelector(selectGames);
  const { gameLimit } = useAppSelector(selectPlanLimits);
  return (
    <StackScreen title="Games">
      <ScreenList
        data={games}
        keyExtractor={game => String(game.appId)}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === games.length - 1}>
            <MemoizedGameRow
              game={item}
              index={index}
              isLast={index === games.length - 1}
            />
          </ListCell>
        )}
        header={
          games.length > 0 && (
            <>
              {games.length > gameLimit && (
                <Banner
                  icon="lock"
                  tone="accent"
                  message="The free plan checks only the first game. Move a game to the top to make it the active one."
                />
              )}
              <SectionTitle
                title={formatQuantity(games.length, 'game')}
                accessory={<AddGameButton />}
              />
            </>
          )
        }
        ListEmptyComponent={<NoGamesState />}
      />
    </StackScreen>
  );
}
