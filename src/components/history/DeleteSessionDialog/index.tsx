import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import type { SessionRef } from '../../../domain/session/session';
import { useAction } from '../../../hooks/mutations/useAction';
import { useAsyncAction } from '../../../hooks/mutations/useAsyncAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { deleteSession } from '../../../store/actions/deletions';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

interface DeleteSessionDialogProps {
  sessionRef: SessionRef;
  className: string;
  /** Called before the deletion starts, so that a screen that shows the session can close. */
  onConfirm?(): void;
}

export function DeleteSessionDialog({
  sessionRef,
  className,
  onConfirm,
}: DeleteSessionDialogProps): JSX.Element {
  const { startedAt } = sessionRef;
  const runDeletion = useAction(deleteSession);
  const { formatDate, formatTime } = useFormatters();
  const deletion = useAsyncAction(async () => {
    onConfirm?.();
    await runDeletion(sessionRef);
  }, "Couldn't delete the lesson. Try again.");

  return (
    <ConfirmDialog
      icon={Trash}
      title="Delete this lesson?"
      message={`The results for ${className} on ${formatDate(startedAt)} at ${formatTime(startedAt)} are deleted for good.`}
      confirmLabel="Delete lesson"
      isDestructive
      onConfirm={deletion.runAction}
    />
  );
}
