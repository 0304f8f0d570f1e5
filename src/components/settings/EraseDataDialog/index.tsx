import type { JSX } from 'react';
import { TypedConfirmDialog } from '../../ui/TypedConfirmDialog';

interface EraseDataDialogProps {
  /** True while a session is running or interrupted. */
  endsSession?: boolean;
  hasBackup?: boolean;
  onConfirm(): Promise<void>;
}

export function EraseDataDialog({
  endsSession = false,
  hasBackup = false,
  onConfirm,
}: EraseDataDialogProps): JSX.Element {
  const sentences = [
    endsSession && 'This ends the running lesson and erases it too.',
    'Every class, student, strap, lesson and setting on this device is erased for good.',
    hasBackup &&
      "So is the recovery code: check that you have it, because your backups won't open without it.",
    'This does not cancel a Pro subscription.',
  ];

  return (
    <TypedConfirmDialog
      title="Erase all data?"
      message={sentences.filter(Boolean).join(' ')}
      expectedText="ERASE"
      confirmLabel="Erase"
      failureMessage="Couldn't erase your data. Try again."
      onConfirm={onConfirm}
    />
  );
}
