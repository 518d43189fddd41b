import { useWindowDimensions } from 'react-native';
import { CARD_GAP, CARD_PADDING, SCREEN_MARGIN } from '../styles/measures';
import { MAX_FONT_SCALE } from '../styles/typography';

/** The width inside one of `columnCount` adjacent cards, in points at font scale 1. */
export function useCardTextWidth(columnCount = 1): number {
  const { width, fontScale } = useWindowDimensions();
  const cardWidth =
    (width - 2 * SCREEN_MARGIN - (columnCount - 1) * CARD_GAP) / columnCount;
  return (cardWidth - 2 * CARD_PADDING) / Math.min(fontScale, MAX_FONT_SCALE);
}
