import {
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from 'react';
import { Button } from '../Button/Button';
import { DeleteDialog } from '../DeleteDialog/DeleteDialog';
import { Dialog } from '../Dialog/Dialog';
import { ErrorText } from '../ErrorText/ErrorText';
import { Sheet } from '../Sheet/Sheet';
import { TextButton } from '../TextButton/TextButton';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last save failed. */
  error?: string;
  /** Adds a Delete button and its confirmation. */
  deletion?: Omit<ComponentProps<typeof DeleteDialog>, 'onClose'>;
  onSubmit(): void;
  onClose(): void;
}

/** A sheet with a save button, which asks before it discards changes. */
export function FormSheet({
  title,
  submitLabel,
  isDirty,
  isSubmitting,
  error,
  deletion,
  onSubmit,
  onClose,
  children,
}: PropsWithChildren<FormSheetProps>): ReactElement {
  const [openDialog, setOpenDialog] = useState<'discard' | 'delete' | null>(
    null,
  );
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <Sheet
        title={title}
        accessory={
          deletion && (
            <TextButton
              label="Delete"
              color="negative"
              onPress={() => setOpenDialog('delete')}
            />
          )
        }
        onClose={onClose}
        onCloseRequest={isDirty ? () => setOpenDialog('discard') : undefined}>
        {children}
        <ErrorText message={error} />
        <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
      </Sheet>
      {openDialog === 'discard' && (
        <Dialog
          title="Discard your changes?"
          message="What you entered here has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'delete' && deletion && (
        <DeleteDialog
          {...deletion}
          onDelete={() => deletion.onDelete().then(onClose)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
