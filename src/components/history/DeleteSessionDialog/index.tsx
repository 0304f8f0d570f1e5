import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import type { SessionRef } from '../../../domain/session/session';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNoticeStore, useStores } from '../../../hooks/useStores';
import { deleteSession } from '../../../store/deletions';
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
  const stores = useStores();
  const { formatDate, formatTime } = useFormatters();
  const showToast = useNoticeStore(state => state.showToast);
  const deletion = useAsyncAction(async () => {
    onConfirm?.();
    await deleteSession(stores, sessionRef);
    showToast('Lesson deleted');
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
