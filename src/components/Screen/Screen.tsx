import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ADD_BUTTON_SIZE, SCREEN_MARGIN, SPACING } from '../../styles/measures';
import { useStyles } from './styles';

export function Screen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  // Edge-to-edge Android no longer resizes the window, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScreenScroll({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        styles.spaced,
        { paddingBottom },
      ]}>
      {children}
    </ScrollView>
  );
}

interface ScreenListProps<Item> extends FlatListProps<Item> {
  header?: ReactNode;
  /** For separate cards; `ListCell` rows touch each other. */
  hasGaps?: boolean;
  hasAddButton?: boolean;
}

export function ScreenList<Item>({
  header,
  hasGaps,
  hasAddButton,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom =
    SCREEN_MARGIN +
    (hasAddButton ? ADD_BUTTON_SIZE + SPACING.lg : insets.bottom);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        hasGaps && styles.spaced,
        { paddingBottom },
      ]}
      ListHeaderComponent={
        header ? (
          <View style={[styles.spaced, !hasGaps && styles.listHeader]}>
            {header}
          </View>
        ) : null
      }
      {...props}
    />
  );
}

/** Holds a screen's main button, above the home indicator or the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}
