import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { getStrapTitle, type Strap } from '../../../domain/straps/strap';
import { findHolder } from '../../../domain/straps/studentStraps';
import { useAction } from '../../../hooks/mutations/useAction';
import { useDialog } from '../../../hooks/useDialog';
import { useStrapStore } from '../../../hooks/useStores';
import { useStudentStraps } from '../../../hooks/useStudentStraps';
import { releaseStrap } from '../../../store/actions/straps';
import type { ButtonProps } from '../../ui/Button';
import { CompactButtonRow } from '../../ui/CompactButtonRow';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { LabelDialog } from './LabelDialog';
import { useMatchAction } from './useMatchAction';

interface StrapActionsProps {
  strap: Strap;
  classId: string | undefined;
}

export function StrapActions({ strap, classId }: StrapActionsProps): JSX.Element {
  const { openDialog, closeAllDialogs } = useDialog();
  const matchAction = useMatchAction(strap);
  const holder = findHolder(useStudentStraps(classId), strap.id);
  const isKnown = useStrapStore(state => state.straps.some(({ id }) => id === strap.id));
  const takeStrap = useAction(releaseStrap);
  const forgetStrap = useStrapStore(state => state.forgetStrap);
  const title = getStrapTitle(strap);

  function handleUnassign(): void {
    // On a phone, this component is in a dialog that would cover the Undo.
    closeAllDialogs();
    if (holder) {
      takeStrap({ strap, student: holder.student });
    }
  }

  function handleForget(): void {
    openDialog(
      <ConfirmDialog
        icon={Trash}
        title={`Forget ${title}?`}
        message="This removes its label and unassigns it in every class. Past lessons don't change. While it is nearby, it stays in the list as a new strap."
        confirmLabel="Forget strap"
        isDestructive
        onConfirm={() => forgetStrap(strap.id)}
      />,
    );
  }

  const actions: ButtonProps[] = [
    ...(matchAction ? [matchAction] : []),
    { label: 'Label', onPress: () => openDialog(<LabelDialog strap={strap} />) },
    {
      label: 'Unassign',
      isDisabled: !holder,
      onPress: handleUnassign,
    },
    { label: 'Forget', variant: 'dangerSoft', isDisabled: !isKnown, onPress: handleForget },
  ];

  return (
    <CompactButtonRow
      actions={actions.map(action => ({
        ...action,
        accessibilityLabel: `${action.label} ${title}`,
      }))}
    />
  );
}
