import type { ReactElement } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { deleteAllData } from '../../store/thunks/deleteAllData';
import { DeleteDialog } from '../DeleteDialog/DeleteDialog';

interface DeleteAllDataDialogProps {
  onDeleted?(): void;
  onClose(): void;
}

export function DeleteAllDataDialog({
  onDeleted,
  onClose,
}: DeleteAllDataDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <DeleteDialog
      title="Delete all data?"
      message="This deletes your key, games, reports, events, goals and exports from this phone, and can’t be undone. It doesn’t cancel a subscription."
      confirmLabel="Delete everything"
      onDelete={() => dispatch(deleteAllData()).then(onDeleted)}
      onClose={onClose}
    />
  );
}
