import type { ReactElement } from 'react';
import type { Destination } from '../../hooks/useAppNavigation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePreviewMode } from '../../hooks/usePreviewMode';
import { Dialog } from '../Dialog/Dialog';

interface LeavePreviewDialogProps {
  title: string;
  /** Where a user who already has a key continues. */
  destination: Destination;
  onClose(): void;
}

/** Takes the place of a form that would create a record during the preview. */
export function LeavePreviewDialog({
  title,
  destination,
  onClose,
}: LeavePreviewDialogProps): ReactElement {
  const { hasOwnKey, leavePreview } = usePreviewMode();
  const showError = useErrorToast();

  function confirmLeaving(): void {
    onClose();
    leavePreview(hasOwnKey ? destination : { name: 'KeySetup' }).catch(
      showError,
    );
  }

  return (
    <Dialog
      title={title}
      message={`The preview holds only sample data. ${
        hasOwnKey
          ? 'Leave it to work with your own games.'
          : 'Leave it and connect your key to work with your own games.'
      }`}
      confirmLabel={hasOwnKey ? 'Leave preview' : 'Connect key'}
      cancelLabel="Stay in preview"
      onConfirm={confirmLeaving}
      onCancel={onClose}
    />
  );
}
