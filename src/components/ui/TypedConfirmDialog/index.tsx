import Trash from 'lucide-react-native/icons/trash';
import { useState, type JSX } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { getComparisonKey } from '../../../utils/text';
import { Dialog } from '../Dialog';
import { FieldError } from '../FieldError';
import { TextField } from '../TextField';

interface TypedConfirmDialogProps {
  title: string;
  message: string;
  /** The word to type. Letter case and extra spaces are ignored. */
  expectedText: string;
  confirmLabel: string;
  /** Shown in the dialog when `onConfirm` rejects. */
  failureMessage: string;
  /** The dialog stays open until it settles, so that no tap reaches what is being deleted. */
  onConfirm(): Promise<void>;
}

/** Guards a deletion that cannot be undone. */
export function TypedConfirmDialog({
  title,
  message,
  expectedText,
  confirmLabel,
  failureMessage,
  onConfirm,
}: TypedConfirmDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isPending = status === 'pending';
  const isMatch = getComparisonKey(text) === getComparisonKey(expectedText);

  function handleConfirm(): void {
    setStatus('pending');
    onConfirm().then(
      () => closeDialog(),
      () => setStatus('failed'),
    );
  }

  return (
    <Dialog
      icon={Trash}
      title={title}
      message={message}
      isDismissible={!isPending}
      notice={status === 'failed' && <FieldError>{failureMessage}</FieldError>}
      actions={[
        { label: 'Cancel', variant: 'secondary', isDisabled: isPending, onPress: closeDialog },
        {
          label: confirmLabel,
          variant: 'danger',
          isDisabled: !isMatch,
          isBusy: isPending,
          onPress: handleConfirm,
        },
      ]}
    >
      <TextField
        label={`Type ${expectedText} to confirm`}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={isMatch && !isPending ? handleConfirm : undefined}
      />
    </Dialog>
  );
}
