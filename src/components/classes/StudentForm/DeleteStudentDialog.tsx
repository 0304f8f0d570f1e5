import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import type { Student } from '../../../domain/roster/student';
import { useAction } from '../../../hooks/mutations/useAction';
import { useDialog } from '../../../hooks/useDialog';
import { deleteStudent } from '../../../store/actions/deletions';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

interface DeleteStudentDialogProps {
  student: Student;
}

export function DeleteStudentDialog({ student }: DeleteStudentDialogProps): JSX.Element {
  const { closeAllDialogs } = useDialog();
  const runDeletion = useAction(deleteStudent);

  function handleDelete(): void {
    closeAllDialogs();
    runDeletion(student);
  }

  return (
    <ConfirmDialog
      icon={Trash}
      title={`Delete ${student.displayName}?`}
      message="This can't be undone. Past lessons keep their minutes, as “Removed student”."
      confirmLabel="Delete student"
      isDestructive
      onConfirm={handleDelete}
    />
  );
}
