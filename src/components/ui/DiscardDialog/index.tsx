import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { JSX } from 'react';
import { Dialog } from '../Dialog';

interface DiscardDialogProps {
  onKeep(): void;
  onDiscard(): void;
}

/** Asks before typed text is lost. */
export function DiscardDialog({ onKeep, onDiscard }: DiscardDialogProps): JSX.Element {
  return (
    <Dialog
      icon={PencilOff}
      title="Discard what you entered?"
      message="It hasn't been saved."
      onDismiss={onKeep}
      actions={[
        { label: 'Keep editing', variant: 'secondary', onPress: onKeep },
        { label: 'Discard', variant: 'danger', onPress: onDiscard },
      ]}
    />
  );
}
