import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { JSX } from 'react';
import { ConfirmDialog } from '../ConfirmDialog';

interface DiscardDialogProps {
  onDiscard(): void;
}

/** Asks before typed text is lost. */
export function DiscardDialog({ onDiscard }: DiscardDialogProps): JSX.Element {
  return (
    <ConfirmDialog
      icon={PencilOff}
      title="Discard what you entered?"
      message="It hasn't been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
