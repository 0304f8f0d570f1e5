import type { JSX } from 'react';
import type { Student } from '../../../domain/roster/student';
import { getStrapTitle } from '../../../domain/straps/strap';
import type { StudentStrap } from '../../../domain/straps/studentStraps';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { Dialog, type DialogProps } from '../../ui/Dialog';
import { OptionGrid, type GridOption } from '../../ui/OptionGrid';

interface ClassmateDialogProps extends Pick<DialogProps, 'icon' | 'title' | 'message'> {
  classmates: StudentStrap[];
  /** Highlights those without a strap. */
  suggestsUnstrapped?: boolean;
  onSelect(classmate: Student): void;
}

/** A choice closes all dialogs, which would otherwise cover its Undo. */
export function ClassmateDialog({
  classmates,
  suggestsUnstrapped = false,
  onSelect,
  message,
  ...dialogProps
}: ClassmateDialogProps): JSX.Element {
  const { closeDialog, closeAllDialogs } = useDialog();
  const { isNarrow } = useBreakpoints();
  const options = classmates.map(({ student, strap }): GridOption => ({
    id: student.id,
    title: student.displayName,
    detail: strap ? getStrapTitle(strap) : 'No strap',
    isSelected: false,
    isSuggested: suggestsUnstrapped && !strap,
    onPress() {
      closeAllDialogs();
      onSelect(student);
    },
  }));

  return (
    <Dialog
      {...dialogProps}
      message={options.length > 0 ? message : 'No classmate is taking part today.'}
      actions={[{ label: 'Cancel', variant: 'secondary', onPress: closeDialog }]}
      isWide
    >
      <OptionGrid
        accessibilityLabel="Classmates"
        columnCount={isNarrow ? 2 : 3}
        options={options}
      />
    </Dialog>
  );
}
