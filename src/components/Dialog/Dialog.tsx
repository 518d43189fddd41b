import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Column } from '../Layout/Layout';
import { useStyles } from './styles';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null omits the second button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}>
      <View
        style={[
          styles.backdrop,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="bodyLarge" color="textSecondary">
              {message}
            </AppText>
          )}
          {children}
          <Column gap="sm" style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            {cancelLabel !== null && (
              <Button
                label={cancelLabel}
                variant="secondary"
                onPress={onCancel}
              />
            )}
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}
