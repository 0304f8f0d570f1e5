import type { JSX } from 'react';
import { TypedConfirmDialog } from '../../ui/TypedConfirmDialog';

interface EraseDataDialogProps {
  /** True while a session is running or interrupted. */
  endsSession?: boolean;
  onConfirm(): Promise<void>;
}

const MESSAGE =
  'Every class, student, strap, lesson and setting on this device is erased for good. This does not cancel a Pro subscription.';

export function EraseDataDialog({
  endsSession = false,
  onConfirm,
}: EraseDataDialogProps): JSX.Element {
  return (
    <TypedConfirmDialog
      title="Erase all data?"
      message={endsSession ? `This ends the running lesson and erases it too. ${MESSAGE}` : MESSAGE}
      expectedText="ERASE"
      confirmLabel="Erase"
      failureMessage="Couldn't erase your data. Try again."
      onConfirm={onConfirm}
    />
  );
}
