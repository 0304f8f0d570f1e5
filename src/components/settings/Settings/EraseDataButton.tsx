import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { useErasure } from '../../../hooks/mutations/useErasure';
import { useDialog } from '../../../hooks/useDialog';
import { useBackupStore, useSessionStore } from '../../../hooks/useStores';
import { Button } from '../../ui/Button';
import { EraseDataDialog } from '../EraseDataDialog';

export function EraseDataButton(): JSX.Element {
  const handleErase = useErasure();
  const { openDialog } = useDialog();
  const hasActiveSession = useSessionStore(state => state.lifecycle.status !== 'idle');
  const hasBackup = useBackupStore(state => state.status.lastBackupAt !== undefined);

  return (
    <Button
      label="Erase all data"
      icon={Trash}
      variant="dangerSoft"
      onPress={() =>
        openDialog(
          <EraseDataDialog
            endsSession={hasActiveSession}
            hasBackup={hasBackup}
            onConfirm={handleErase}
          />,
        )
      }
    />
  );
}
