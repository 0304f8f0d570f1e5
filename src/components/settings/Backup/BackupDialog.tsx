import FileLock from 'lucide-react-native/icons/file-lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { useBackup } from '../../../hooks/mutations/useBackup';
import { useDialog } from '../../../hooks/useDialog';
import { useBackupStore } from '../../../hooks/useStores';
import type { ButtonProps } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/FieldError';
import { BackupSummary } from './BackupSummary';
import { describeBackupError } from './backupText';
import { OmissionsBanner } from './OmissionsBanner';
import { RecoveryCodeDialog } from './RecoveryCodeDialog';
import { TaskProgressDialog } from './TaskProgressDialog';

export function BackupDialog(): JSX.Element {
  const isCodeConfirmed = useBackupStore(state => state.status.isCodeConfirmed);
  const updateStatus = useBackupStore(state => state.updateStatus);
  return isCodeConfirmed ? (
    <BackupSteps />
  ) : (
    <RecoveryCodeDialog onConfirm={() => updateStatus({ isCodeConfirmed: true })} />
  );
}

function BackupSteps(): JSX.Element {
  const { closeDialog } = useDialog();
  const { backup, error, isPending, percent, startBackup, saveFile, cancelTask } = useBackup();
  const cancelAction: ButtonProps = {
    label: 'Cancel',
    variant: 'secondary',
    isDisabled: isPending,
    onPress: closeDialog,
  };

  if (backup) {
    // The save dialog opens on a tap, above this one: iOS presents none while a modal is animating.
    return (
      <Dialog
        icon={FileLock}
        title="Save your backup"
        message="Choose a place outside this device, such as your school's drive."
        isDismissible={false}
        notice={
          error !== null && (
            <FieldError>Couldn't save it there. Try again, or choose another place.</FieldError>
          )
        }
        actions={[
          cancelAction,
          { label: 'Save file', isBusy: isPending, onPress: () => saveFile(closeDialog) },
        ]}
      >
        <BackupSummary manifest={backup.manifest} />
        {backup.omissions.length > 0 && <OmissionsBanner omissions={backup.omissions} />}
      </Dialog>
    );
  }
  if (error !== null) {
    return (
      <Dialog
        icon={TriangleAlert}
        title="Couldn't back up"
        message={describeBackupError(error)}
        actions={[cancelAction, { label: 'Try again', onPress: startBackup }]}
      />
    );
  }
  return (
    <TaskProgressDialog
      icon={FileLock}
      title="Backing up"
      percent={percent}
      onCancel={cancelTask}
    />
  );
}
