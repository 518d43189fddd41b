import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Game, StoreListing } from '../../domain/types';
import { usePreviewMode } from '../../hooks/usePreviewMode';
import { useAppSelector } from '../../store/hooks';
import { selectStoreSnapshot } from '../../store/selectors';
import { TILE_GRADIENTS } from '../../styles/colors';
import { AppText } from '../AppText/AppText';
import { GradientFill } from '../GradientFill/GradientFill';
import { SampleArtwork } from './SampleArtwork';
import { styles } from './styles';

const HEADER_IMAGE_RATIO = 460 / 215;

interface GameArtworkProps {
  game: Pick<Game, 'appId' | 'name'>;
  /** For a game that is not tracked yet. */
  listing?: StoreListing | null;
  width?: number;
}

function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

/** Steam's header image, over a tile with initials that shows until it loads. */
export function GameArtwork({
  game,
  listing,
  width = 86,
}: GameArtworkProps): ReactElement {
  const { isPreview } = usePreviewMode();
  const imageUrl = useAppSelector(
    state =>
      (listing ?? selectStoreSnapshot(state, game.appId).listing?.value)
        ?.headerImageUrl,
  );
  return (
    <View
      aria-hidden
      style={[styles.tile, { width, height: width / HEADER_IMAGE_RATIO }]}>
      {isPreview ? (
        <SampleArtwork appId={game.appId} />
      ) : (
        <>
          <GradientFill
            colors={TILE_GRADIENTS[game.appId % TILE_GRADIENTS.length]}
          />
          <AppText
            variant="item"
            allowFontScaling={false}
            style={styles.initials}>
            {getInitials(game.name)}
          </AppText>
          {imageUrl ? (
            <Image source={{ uri: imageUrl }} style={StyleSheet.absoluteFill} />
          ) : null}
        </>
      )}
    </View>
  );
}
