import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from '../../styles/measures';
import { styles } from './styles';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

interface RowProps extends LayoutProps {
  justify?: ViewStyle['justifyContent'];
  /** Moves children that do not fit to the next line. */
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  grow,
  style,
  ...props
}: LayoutProps): ReactElement {
  const gapSize = gap && SPACING[gap];
  return (
    <View
      style={[
        { rowGap: gapSize, columnGap: gapSize, alignItems: align },
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[
        styles.row,
        { justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}
