import { type ReactElement, useState } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { GameArtwork } from '../../components/GameArtwork/GameArtwork';
import { GameMenu } from '../../components/GameMenu/GameMenu';
import type { IconName } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { Column, Row } from '../../components/Layout/Layout';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import {
  type Option,
  SegmentedControl,
} from '../../components/SegmentedControl/SegmentedControl';
import { SettingsRow } from '../../components/SettingsRow/SettingsRow';
import type { Game, ReportKind } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCardTextWidth } from '../../hooks/useCardTextWidth';
import { useAppSelector } from '../../store/hooks';
import { selectStoreSnapshot } from '../../store/selectors';
import { describeReleaseState } from '../../utils/describeStoreData';
import { joinDetails } from '../../utils/formatText';

export type Segment = ReportKind | 'store' | 'news';

const SEGMENT_OPTIONS: Option<Segment>[] = [
  { value: 'wishlist', label: 'Wishlist' },
  { value: 'sales', label: 'Sales' },
  { value: 'store', label: 'Store' },
  { value: 'news', label: 'News' },
];
const MIN_ARTWORK_TEXT_WIDTH = 300;
const MAX_LARGE_NAME_LENGTH = 14;

interface GameHeaderProps {
  game: Game;
  segment: Segment;
  onSegmentChange(segment: Segment): void;
}

export function GameHeader({
  game,
  segment,
  onSegmentChange,
}: GameHeaderProps): ReactElement {
  const { appId } = game;
  const navigation = useAppNavigation();
  const snapshot = useAppSelector(state => selectStoreSnapshot(state, appId));
  const hasRoomForArtwork = useCardTextWidth() >= MIN_ARTWORK_TEXT_WIDTH;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function renderLink(
    icon: IconName,
    label: string,
    openScreen: () => void,
  ): ReactElement {
    return (
      <SettingsRow
        icon={icon}
        label={label}
        onPress={() => {
          setIsMenuOpen(false);
          openScreen();
        }}
      />
    );
  }

  return (
    <ScreenHeader>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Back"
          tone="header"
          onPress={navigation.goBack}
        />
        {hasRoomForArtwork && <GameArtwork game={game} width={76} />}
        <Column grow>
          <AppText
            role="heading"
            variant={
              game.name.length > MAX_LARGE_NAME_LENGTH ? 'item' : 'section'
            }
            numberOfLines={2}>
            {game.name}
          </AppText>
          <Caption color="headerTextSecondary">
            {joinDetails(`App ${appId}`, describeReleaseState(snapshot))}
          </Caption>
        </Column>
        <IconButton
          icon="ellipsis"
          label="More"
          tone="header"
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      <SegmentedControl
        variant="header"
        label="Report"
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={onSegmentChange}
      />
      {isMenuOpen && (
        <GameMenu
          game={game}
          onRemoved={navigation.goBack}
          onClose={() => setIsMenuOpen(false)}>
          {renderLink('calendar-day', 'Events', () =>
            navigation.popTo('Tabs', { screen: 'Events', params: { appId } }),
          )}
          {renderLink('scale-balanced', 'Compare weeks', () =>
            navigation.popTo('Tabs', { screen: 'Compare', params: { appId } }),
          )}
          {renderLink('file-csv', 'Export CSV', () =>
            navigation.navigate('Export', { appId }),
          )}
        </GameMenu>
      )}
    </ScreenHeader>
  );
}
