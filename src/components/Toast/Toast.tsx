import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { hideToast, type ToastMessage } from '../../store/slices/toastSlice';
import { SPACING, TAB_BAR_HEIGHT, TRANSITION_MS } from '../../styles/measures';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

const MESSAGE_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

function ToastBody({ message }: { message: ToastMessage }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  useAnnouncement(message.text);
  const visibility = useSharedValue(0);
  const entry = useAnimatedStyle(
    () => ({
      opacity: visibility.get(),
      transform: [{ translateY: 12 * (1 - visibility.get()) }],
    }),
    [visibility],
  );

  useEffect(() => {
    visibility.set(withTiming(1, { duration: TRANSITION_MS }));

    const timer = setTimeout(
      () => dispatch(hideToast()),
      message.isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message, dispatch, visibility]);

  return (
    <Animated.View
      role="status"
      style={[
        styles.position,
        { bottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.xl },
        entry,
      ]}>
      <View style={styles.toast}>
        <Icon
          name={message.isError ? 'circle-exclamation' : 'circle-check'}
          size={16}
          color="onPrimary"
        />
        <AppText color="onPrimary">{message.text}</AppText>
      </View>
    </Animated.View>
  );
}

export function Toast(): ReactElement | null {
  const message = useAppSelector(state => state.toast.message);
  return message && <ToastBody message={message} />;
}
