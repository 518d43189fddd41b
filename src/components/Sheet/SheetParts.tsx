import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from './styles';

const DOUBLE_TAP_MS = 300;

/** Keeps a screen reader inside the sheet. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

export function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress(): void }): ReactElement {
  const styles = useStyles();
  const [mountedAt] = useState(Date.now);
  // animatedIndex runs from −1 (closed) to 0 (open).
  const fade = useAnimatedStyle(
    () => ({ opacity: animatedIndex.get() + 1 }),
    [animatedIndex],
  );

  // The second tap of a double tap lands here while the sheet is still opening.
  function closeIfOpen(): void {
    if (Date.now() - mountedAt > DOUBLE_TAP_MS) {
      onPress();
    }
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Pressable
        role="button"
        aria-label="Close sheet"
        onPress={closeIfOpen}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}
