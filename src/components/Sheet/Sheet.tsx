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
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { SPACING } from '../../styles/measures';
import { AppText } from '../AppText/AppText';
import { Row } from '../Layout/Layout';
import { SheetCountContext } from './SheetHost';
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
  const navigation = useAppNavigation();
  const changeSheetCount = useRequiredContext(SheetCountContext);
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
    changeSheetCount(1);
    return () => {
      // onDismiss follows the closing animation, when the owner may show another sheet.
      closeHandlerRef.current = noop;
      Keyboard.dismiss();
      sheet?.dismiss();
      changeSheetCount(-1);
    };
  }, [changeSheetCount]);

  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', requestClose)
        .remove;
    }
  }, [requestClose]);

  // A press on an alert or a widget can open another screen under the sheet.
  useEffect(
    () => navigation.addListener('blur', requestClose),
    [navigation, requestClose],
  );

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
