import type { JSX } from 'react';
import { TypedConfirmDialog } from '../../ui/TypedConfirmDialog';

interface EraseDataDialogProps {
  onConfirm(): Promise<void>;
}

export function EraseDataDialog({ onConfirm }: EraseDataDialogProps): JSX.Element {
  return (
    <TypedConfirmDialog
      title="Erase all data?"
      message="Every class, student, strap, lesson and setting on this device is erased for good. This does not cancel a Pro subscription."
      expectedText="ERASE"
      confirmLabel="Erase"
      failureMessage="Couldn't erase your data. Try again."
      onConfirm={onConfirm}
    />
  );
}
