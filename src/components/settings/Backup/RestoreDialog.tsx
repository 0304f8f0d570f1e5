import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { JSX } from 'react';
import { useRestore } from '../../../hooks/mutations/useRestore';
import { useDialog } from '../../../hooks/useDialog';
import { Dialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/FieldError';
import { describeRestoreError } from './backupText';
import { ConfirmRestoreDialog } from './ConfirmRestoreDialog';
import { EnterCodeDialog } from './EnterCodeDialog';
import { TaskProgressDialog } from './TaskProgressDialog';

export function RestoreDialog(): JSX.Element {
  const { closeDialog } = useDialog();
  const {
    step,
    error,
    isPending,
    percent,
    recoveryCode,
    chooseFile,
    submitCode,
    startRestore,
    cancelTask,
  } = useRestore();
  const errorMessage = error === null ? undefined : describeRestoreError(error);

  switch (step.name) {
    case 'file':
      // The picker opens on a tap, above this dialog: iOS presents none while a modal is animating.
      return (
        <Dialog
          icon={DatabaseBackup}
          title="Restore from a backup"
          message="Choose your backup file, and have its recovery code ready."
          isDismissible={!isPending}
          notice={
            errorMessage && <FieldError>{`${errorMessage} Nothing has been changed.`}</FieldError>
          }
          actions={[
            { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
            { label: 'Choose file', isBusy: isPending, onPress: chooseFile },
          ]}
        />
      );
    case 'code':
      return (
        <EnterCodeDialog
          initialCode={recoveryCode}
          errorMessage={errorMessage}
          onSubmit={code => submitCode(step.entries, code)}
        />
      );
    case 'confirmation':
      return (
        <ConfirmRestoreDialog
          manifest={step.archive.manifest}
          replacedData={step.replacedData}
          onConfirm={() => startRestore(step.archive)}
        />
      );
    case 'progress':
      return (
        <TaskProgressDialog
          icon={DatabaseBackup}
          title="Restoring"
          percent={percent}
          onCancel={cancelTask}
        />
      );
  }
}
