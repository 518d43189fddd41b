import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button/Button';
import { DeleteAllDataDialog } from '../../components/DeleteAllDataDialog/DeleteAllDataDialog';
import type { ErrorCode } from '../../domain/AppError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { startApp } from '../../store/thunks/startup';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { RecoveryLayout } from './RecoveryLayout';

export function StorageErrorScreen({
  errorCode,
}: {
  errorCode: ErrorCode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const needsUpdate = errorCode === 'newerFormat';
  return (
    <RecoveryLayout
      icon={needsUpdate ? 'circle-arrow-up' : 'database'}
      title={
        needsUpdate ? 'Launchtally needs an update' : 'Couldn’t open your data'
      }
      message={ERROR_MESSAGES[errorCode]}>
      <Button
        label="Try again"
        isBusy={isRunning}
        onPress={() => runAction(() => dispatch(startApp()))}
      />
      <Button
        label="Delete all data"
        variant="destructive"
        onPress={() => setIsDeleteDialogOpen(true)}
      />
      {isDeleteDialogOpen && (
        <DeleteAllDataDialog onClose={() => setIsDeleteDialogOpen(false)} />
      )}
    </RecoveryLayout>
  );
}
