import type { ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { Dialog } from '../Dialog/Dialog';
import { ErrorText } from '../ErrorText/ErrorText';

interface DeleteDialogProps {
  title: string;
  /** Says what is deleted. */
  message: string;
  confirmLabel: string;
  onDelete(): Promise<void>;
  onClose(): void;
}

/** Asks before a deletion, and stays open with the cause if it fails. */
export function DeleteDialog({
  onDelete,
  onClose,
  ...texts
}: DeleteDialogProps): ReactElement {
  const { runAction, isRunning, errorCode } = useAsyncAction();
  return (
    <Dialog
      {...texts}
      isDestructive
      isBusy={isRunning}
      onConfirm={() => runAction(() => onDelete().then(onClose))}
      onCancel={onClose}>
      <ErrorText message={errorCode && ERROR_MESSAGES[errorCode]} />
    </Dialog>
  );
}
