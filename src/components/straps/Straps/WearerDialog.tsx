import type { JSX } from 'react';
import { getStrapTitle, type Strap } from '../../../domain/straps/strap';
import { useDialog } from '../../../hooks/useDialog';
import { Dialog } from '../../ui/Dialog';
import { StrapActions } from './StrapActions';
import { WearerPicker } from './WearerPicker';

interface WearerDialogProps {
  strap: Strap;
  classId: string | undefined;
}

/** Replaces `WearerPane` in a window that is too small for two panes. */
export function WearerDialog({ strap, classId }: WearerDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  return (
    <Dialog
      title={`Who wears ${getStrapTitle(strap)}?`}
      actions={[{ label: 'Close', onPress: closeDialog }]}
      isWide
    >
      <StrapActions strap={strap} classId={classId} />
      <WearerPicker strap={strap} classId={classId} onAssign={closeDialog} />
    </Dialog>
  );
}
