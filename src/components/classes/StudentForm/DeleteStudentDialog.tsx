import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import type { Student } from '../../../domain/roster/student';
import { useDialog } from '../../../hooks/useDialog';
import { useStores } from '../../../hooks/useStores';
import { deleteStudent } from '../../../store/deletions';
import { Dialog } from '../../ui/Dialog';

interface DeleteStudentDialogProps {
  student: Student;
  onCancel(): void;
}

export function DeleteStudentDialog({ student, onCancel }: DeleteStudentDialogProps): JSX.Element {
  const stores = useStores();
  const { closeDialog } = useDialog();

  function handleDelete(): void {
    closeDialog();
    deleteStudent(stores, student);
  }

  return (
    <Dialog
      icon={Trash}
      title={`Delete ${student.displayName}?`}
      message="This can't be undone. Past lessons keep their minutes, as “Removed student”."
      onDismiss={onCancel}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onCancel },
        { label: 'Delete student', variant: 'danger', onPress: handleDelete },
      ]}
    />
  );
}
