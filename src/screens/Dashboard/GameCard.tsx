import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { Card } from '../../components/Card/Card';
import { GameArtwork } from '../../components/GameArtwork/GameArtwork';
import { Column, Row } from '../../components/Layout/Layout';
import { Sparkline } from '../../components/Sparkline/Sparkline';
import { Touchable } from '../../components/Touchable/Touchable';
import type { Game } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCardTextWidth } from '../../hooks/useCardTextWidth';
import { useAppSelector } from '../../store/hooks';
import { selectIsReadOnly, selectStoreSnapshot } from '../../store/selectors';
import { selectCardFigures } from '../../store/selectors/gameCard';
import { OUTSIDE_ACCOUNT_MESSAGE } from '../../utils/describeCoverage';
import {
  describeReleaseState,
  describeReviewScore,
} from '../../utils/describeStoreData';
import { GameCardFigures } from './GameCardFigures';

const MIN_SPARKLINE_CARD_WIDTH = 290;

/** Selects only its own game's data, so another game's day does not render it. */
export const GameCard = memo(function GameCardContent({
  game,
}: {
  game: Game;
}): ReactElement {
  const { appId } = game;
  const navigation = useAppNavigation();
  const { barHeights, isOutsideAccount } = useAppSelector(
    state => selectCardFigures(state, appId),
    isEqual,
  );
  const snapshot = useAppSelector(state => selectStoreSnapshot(state, appId));
  const isReadOnly = useAppSelector(state => selectIsReadOnly(state, appId));
  const hasRoomForSparkline = useCardTextWidth() >= MIN_SPARKLINE_CARD_WIDTH;
  const subtitle =
    describeReviewScore(snapshot) ?? describeReleaseState(snapshot);
  return (
    <Touchable
      testID={`game-card-${appId}`}
      onPress={() => navigation.navigate('GameDetail', { appId })}>
      <Card>
        <Row gap="md">
          <GameArtwork game={game} />
          <Column grow align="flex-start">
            <AppText variant="item" numberOfLines={2}>
              {game.name}
            </AppText>
            {subtitle !== null && <Caption>{subtitle}</Caption>}
            {isReadOnly && !hasRoomForSparkline && (
              <Badge label="Read-only" icon="lock" />
            )}
          </Column>
          {hasRoomForSparkline &&
            (isReadOnly ? (
              <Badge label="Read-only" icon="lock" />
            ) : (
              <Sparkline barHeights={barHeights} width={58} height={30} />
            ))}
        </Row>
        {isOutsideAccount ? (
          <Row>
            <Badge
              label={OUTSIDE_ACCOUNT_MESSAGE}
              icon="triangle-exclamation"
              tone="warning"
            />
          </Row>
        ) : (
          <GameCardFigures appId={appId} isReadOnly={isReadOnly} />
        )}
      </Card>
    </Touchable>
  );
});
