import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './styles';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A tinted area inside a card. */
export function CardPanel({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.panel}>{children}</View>;
}

/** A card whose children are rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
    </View>
  );
}

interface ListCellProps {
  isFirst?: boolean;
  isLast?: boolean;
}

/** One row of a virtualized list whose rows together look like a `RowGroup`. */
export function ListCell({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<ListCellProps>): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}>
      <View style={!isFirst && styles.divided}>{children}</View>
    </View>
  );
}
