import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { useAsyncAction } from '../../../hooks/mutations/useAsyncAction';
import { useDialog } from '../../../hooks/useDialog';
import { useSessionStore } from '../../../hooks/useStores';
import { Dialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/FieldError';

export function DeleteInterruptedDialog(): JSX.Element {
  const { closeDialog } = useDialog();
  const deletion = useAsyncAction(useSessionStore(state => state.discardSession));

  return (
    <Dialog
      icon={Trash}
      title="Delete the interrupted lesson?"
      message="Everything it saved is deleted for good. Your other lessons are not affected."
      notice={deletion.hasFailed && <FieldError>Couldn't delete the lesson. Try again.</FieldError>}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
        { label: 'Delete', variant: 'danger', onPress: deletion.runAction },
      ]}
    />
  );
}
