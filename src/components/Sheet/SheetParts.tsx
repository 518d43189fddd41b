import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from './styles';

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
  // animatedIndex runs from −1 (closed) to 0 (open).
  const fade = useAnimatedStyle(
    () => ({ opacity: animatedIndex.get() + 1 }),
    [animatedIndex],
  );
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Pressable
        role="button"
        aria-label="Close sheet"
        onPress={onPress}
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
