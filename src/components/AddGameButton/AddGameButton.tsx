import { type ReactElement, useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePreviewMode } from '../../hooks/usePreviewMode';
import { LeavePreviewDialog } from '../LeavePreviewDialog/LeavePreviewDialog';
import { PillButton } from '../PillButton/PillButton';

export function AddGameButton(): ReactElement {
  const navigation = useAppNavigation();
  const { isPreview } = usePreviewMode();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <PillButton
        icon="plus"
        label="Add game"
        onPress={() =>
          isPreview ? setIsDialogOpen(true) : navigation.navigate('AddGame')
        }
      />
      {isDialogOpen && (
        <LeavePreviewDialog
          title="Add your own game?"
          destination={{ name: 'AddGame' }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
