import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import noop from 'lodash/noop';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../styles/measures';
import { AppText } from '../AppText/AppText';
import { Row } from '../Layout/Layout';
import {
  SheetBackdrop,
  SheetBackground,
  SheetContainer,
  SheetHandle,
} from './SheetParts';
import { useStyles } from './styles';

interface SheetProps {
  title: string;
  accessory?: ReactNode;
  /** The sheet was dragged closed; the owner must unmount it. */
  onClose(): void;
  /** Disables dragging, and replaces `onClose` for the backdrop and back button. */
  onCloseRequest?(): void;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  accessory,
  onClose,
  onCloseRequest,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  // Held in a ref, because a new backdropComponent would remount the backdrop.
  const closeHandlerRef = useRef(onClose);
  useEffect(() => {
    closeHandlerRef.current = onCloseRequest ?? onClose;
  });
  const requestClose = useCallback(() => {
    closeHandlerRef.current();
    return true;
  }, []);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={requestClose} />
    ),
    [requestClose],
  );

  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    sheet?.present();
    const backSubscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', requestClose)
        : null;
    return () => {
      // onDismiss follows the closing animation, when the owner may show another sheet.
      closeHandlerRef.current = noop;
      backSubscription?.remove();
      Keyboard.dismiss();
      sheet?.dismiss();
    };
  }, [requestClose]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!onCloseRequest}
      onDismiss={requestClose}
      // By default the sheet is one element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
          ]}>
          <Row justify="space-between" style={styles.titleRow}>
            <AppText role="heading" variant="section" numberOfLines={2}>
              {title}
            </AppText>
            {accessory}
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
