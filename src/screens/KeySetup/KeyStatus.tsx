import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button/Button';
import { RowGroup } from '../../components/Card/Card';
import { DeleteDialog } from '../../components/DeleteDialog/DeleteDialog';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { InfoRow } from '../../components/InfoRow/InfoRow';
import { ScreenFooter, ScreenScroll } from '../../components/Screen/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasProFeatures, selectSettings } from '../../store/selectors';
import { showToast } from '../../store/slices/toastSlice';
import { removeApiKey, retryStoredApiKey } from '../../store/thunks/apiKey';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { KeyWarning } from './KeyWarning';

export function KeyStatus({ onReplace }: { onReplace(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const { isKeyRejected, hasSalesAccess } = useAppSelector(selectSettings);
  const hasProFeatures = useAppSelector(selectHasProFeatures);
  const [isRemoveDialogOpen, setIsRemoveDialogOpen] = useState(false);
  const { runAction, isRunning, errorCode } = useAsyncAction();

  async function retryKey(): Promise<void> {
    await dispatch(retryStoredApiKey());
    dispatch(
      showToast(
        hasProFeatures
          ? 'Key accepted. Turn background checks on again in Alerts.'
          : 'Key accepted',
      ),
    );
  }

  async function removeKey(): Promise<void> {
    await dispatch(removeApiKey());
    dispatch(showToast('Key and reports removed'));
  }

  return (
    <>
      <ScreenScroll>
        <RowGroup>
          {isKeyRejected ? (
            <InfoRow
              icon="key"
              tone="negative"
              title="Rejected"
              text={ERROR_MESSAGES.keyRejected}
            />
          ) : (
            <InfoRow
              icon="key"
              tone="positive"
              title="Connected"
              text="Your key is in this phone’s keychain and goes only to Valve."
            />
          )}
          {!hasSalesAccess && (
            <InfoRow
              icon="dollar-sign"
              tone="warning"
              title="Wishlists only"
              text={ERROR_MESSAGES.noSalesAccess}
            />
          )}
        </RowGroup>
        <KeyWarning />
      </ScreenScroll>
      <ScreenFooter>
        <ErrorText
          message={
            errorCode === 'keyRejected'
              ? 'Valve still rejects this key.'
              : errorCode && ERROR_MESSAGES[errorCode]
          }
        />
        {isKeyRejected && (
          <Button
            label="Try again"
            isBusy={isRunning}
            onPress={() => runAction(retryKey)}
          />
        )}
        <Button label="Replace key" variant="secondary" onPress={onReplace} />
        <Button
          label="Remove key"
          variant="destructive"
          onPress={() => setIsRemoveDialogOpen(true)}
        />
      </ScreenFooter>
      {isRemoveDialogOpen && (
        <DeleteDialog
          title="Remove your key?"
          message="This deletes the key, all saved reports and any wishlist totals that you entered. Your games, events and goals stay."
          confirmLabel="Remove"
          onDelete={removeKey}
          onClose={() => setIsRemoveDialogOpen(false)}
        />
      )}
    </>
  );
}
