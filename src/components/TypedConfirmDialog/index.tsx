import Trash from 'lucide-react-native/icons/trash';
import { useState, type JSX } from 'react';
import { useDialog } from '../../hooks/useDialog';
import { getComparisonKey } from '../../utils/text';
import { Dialog } from '../Dialog';
import { TextField } from '../TextField';

interface TypedConfirmDialogProps {
  title: string;
  message: string;
  /** The word to type. Letter case and extra spaces are ignored. */
  expectedText: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Guards a deletion that cannot be undone. */
export function TypedConfirmDialog({
  title,
  message,
  expectedText,
  confirmLabel,
  onConfirm,
}: TypedConfirmDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const [text, setText] = useState('');
  const isMatch = getComparisonKey(text) === getComparisonKey(expectedText);

  function handleConfirm(): void {
    closeDialog();
    onConfirm();
  }

  return (
    <Dialog
      icon={Trash}
      title={title}
      message={message}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
        { label: confirmLabel, variant: 'danger', isDisabled: !isMatch, onPress: handleConfirm },
      ]}
    >
      <TextField
        label={`Type ${expectedText} to confirm`}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoFocus
      />
    </Dialog>
  );
}
