import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type JSX } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSessionStore } from '../../../hooks/useStores';
import { UnreadableValueError } from '../../../services/storage/storageErrors';
import { describeStorageError } from '../../app/StorageError/describeStorageError';
import { Dialog, type DialogProps } from '../../ui/Dialog';
import { FieldError } from '../../ui/FieldError';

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
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteSession = useSessionStore(state => state.deleteInterruptedSession);
  const deletion = useAsyncAction(deleteSession);
  const cancelDeletion = (): void => setIsConfirming(false);

  if (isConfirming) {
    return (
      <Dialog
        icon={Trash}
        title="Delete the interrupted lesson?"
        message="Everything it saved is deleted for good. Your other lessons are not affected."
        onDismiss={cancelDeletion}
        notice={
          deletion.hasFailed && <FieldError>Couldn't delete the lesson. Try again.</FieldError>
        }
        actions={[
          { label: 'Cancel', variant: 'secondary', onPress: cancelDeletion },
          { label: 'Delete', variant: 'danger', onPress: deletion.runAction },
        ]}
      />
    );
  }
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
        { label: 'Delete lesson', variant: 'dangerSoft', onPress: () => setIsConfirming(true) },
        { label: 'Try again', onPress: onRetry },
      ]}
    />
  );
}
