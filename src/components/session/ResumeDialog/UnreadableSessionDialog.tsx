import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { UnreadableValueError } from '../../../services/storage/storageErrors';
import { describeStorageError } from '../../app/StorageError/describeStorageError';
import { Dialog, type DialogProps } from '../../ui/Dialog';
import { DeleteInterruptedDialog } from './DeleteInterruptedDialog';

interface UnreadableSessionDialogProps extends Pick<DialogProps, 'title' | 'isDismissible'> {
  error: unknown;
  onRetry(): void;
}

/** A failed read can be permanent too, so deletion is offered for every `error`. */
export function UnreadableSessionDialog({
  error,
  onRetry,
  ...dialogProps
}: UnreadableSessionDialogProps): JSX.Element {
  const { openDialog } = useDialog();

  return (
    <Dialog
      {...dialogProps}
      icon={TriangleAlert}
      message={
        error instanceof UnreadableValueError
          ? 'What it saved is damaged. Your other lessons are not affected.'
          : describeStorageError(error).message
      }
      actions={[
        {
          label: 'Delete lesson',
          variant: 'dangerSoft',
          onPress: () => openDialog(<DeleteInterruptedDialog />),
        },
        { label: 'Try again', onPress: onRetry },
      ]}
    />
  );
}
