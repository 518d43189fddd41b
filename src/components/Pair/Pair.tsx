import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCardTextWidth } from '../../hooks/useCardTextWidth';
import { Column } from '../Layout/Layout';
import { styles } from './styles';

export const MIN_COLUMN_TEXT_WIDTH = 96;

interface PairProps {
  /** The text width, at font scale 1, below which the two are stacked. */
  minTextWidth?: number;
}

/** Two cards or fields of equal width, side by side when they fit. */
export function Pair({
  minTextWidth = 0,
  children,
}: PropsWithChildren<PairProps>): ReactElement {
  const isStacked =
    useCardTextWidth(2) < Math.max(MIN_COLUMN_TEXT_WIDTH, minTextWidth);
  return (
    <View style={[styles.pair, !isStacked && styles.sideBySide]}>
      {Children.map(children, child => (
        <Column grow={!isStacked}>{child}</Column>
      ))}
    </View>
  );
}
