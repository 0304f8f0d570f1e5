import Timer from 'lucide-react-native/icons/timer';
import { useDialog } from '../../../hooks/useDialog';
import { useBackupStore, useSessionStore } from '../../../hooks/useStores';
import { Dialog } from '../../ui/Dialog';
import { BackupDialog } from './BackupDialog';
import { RestoreDialog } from './RestoreDialog';

interface BackupDialogs {
  openBackup(): void;
  openRestore(): void;
}

export function useBackupDialogs(): BackupDialogs {
  const { openDialog, closeDialog } = useDialog();
  const isIdle = useSessionStore(state => state.lifecycle.status === 'idle');
  const ensureRecoveryCode = useBackupStore(state => state.ensureRecoveryCode);

  const activeSessionDialog = (
    <Dialog
      icon={Timer}
      title="End the lesson first"
      message="You can back up or restore once the lesson has ended."
      actions={[{ label: 'OK', onPress: closeDialog }]}
    />
  );

  return {
    openBackup() {
      ensureRecoveryCode();
      openDialog(isIdle ? <BackupDialog /> : activeSessionDialog);
    },
    openRestore: () => openDialog(isIdle ? <RestoreDialog /> : activeSessionDialog),
  };
}
