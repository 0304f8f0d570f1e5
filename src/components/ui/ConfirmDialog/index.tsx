import type { JSX } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { Dialog, type DialogProps } from '../Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions' | 'onDismiss'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after the dialog has started to close. */
  onConfirm(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): JSX.Element {
  const { closeDialog } = useDialog();

  function handleConfirm(): void {
    closeDialog();
    onConfirm();
  }

  return (
    <Dialog
      {...dialogProps}
      actions={[
        { label: cancelLabel, variant: 'secondary', onPress: closeDialog },
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          onPress: handleConfirm,
        },
      ]}
    />
  );
}
