import type { JSX } from 'react';
import type { Student } from '../../../domain/roster/student';
import type { StudentStrap } from '../../../domain/straps/studentStraps';
import { useDialog } from '../../../hooks/useDialog';
import { Dialog, type DialogProps } from '../../ui/Dialog';
import { OptionGrid, type GridOption } from '../../ui/OptionGrid';
import { describeStudentStrap } from '../describeStudentStrap';

interface ClassmateDialogProps extends Pick<DialogProps, 'icon' | 'title' | 'message'> {
  classmates: StudentStrap[];
  /** Suggested classmates come first, and are highlighted. */
  isSuggested(classmate: StudentStrap): boolean;
  onSelect(classmate: Student): void;
}

/** A choice closes all dialogs, which would otherwise cover its Undo. */
export function ClassmateDialog({
  classmates,
  isSuggested,
  onSelect,
  message,
  ...dialogProps
}: ClassmateDialogProps): JSX.Element {
  const { closeDialog, closeAllDialogs } = useDialog();
  const orderedClassmates = [
    ...classmates.filter(isSuggested),
    ...classmates.filter(entry => !isSuggested(entry)),
  ];
  const options = orderedClassmates.map((entry): GridOption => ({
    id: entry.student.id,
    title: entry.student.displayName,
    detail: describeStudentStrap(entry),
    isSelected: false,
    isSuggested: isSuggested(entry),
    onPress() {
      closeAllDialogs();
      onSelect(entry.student);
    },
  }));

  return (
    <Dialog
      {...dialogProps}
      message={options.length > 0 ? message : 'No classmate is taking part today.'}
      actions={[{ label: 'Cancel', variant: 'secondary', onPress: closeDialog }]}
      isWide
    >
      <OptionGrid accessibilityLabel="Classmates" columnCount={2} options={options} />
    </Dialog>
  );
}
