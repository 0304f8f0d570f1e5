import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import type { Student } from '../../../domain/roster/student';
import {
  getIdentityPreview,
  getStudentInput,
  studentFormSchema,
} from '../../../domain/roster/studentForm';
import { useDialog } from '../../../hooks/useDialog';
import { useRoster } from '../../../hooks/useRoster';
import { useRosterStore } from '../../../hooks/useStores';
import { ChangeStrapDialog } from '../../straps/ChangeStrapDialog';
import { DiscardDialog } from '../../ui/DiscardDialog';
import { FormDialog } from '../../ui/FormDialog';
import { DeleteStudentDialog } from './DeleteStudentDialog';
import { StudentActions } from './StudentActions';
import { StudentFields } from './StudentFields';

interface EditStudentDialogProps {
  student: Student;
}

/** Rendered in place of the form and not through `openDialog`, which would drop the typed text. */
type Confirmation = { kind: 'delete' } | { kind: 'discard'; onDiscard(): void };

export function EditStudentDialog({ student }: EditStudentDialogProps): JSX.Element {
  const navigation = useNavigation();
  const { openDialog, closeDialog } = useDialog();
  const classmates = useRoster(student.classId).filter(({ id }) => id !== student.id);
  const updateStudent = useRosterStore(state => state.updateStudent);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const form = useForm({
    resolver: zodResolver(studentFormSchema),
    defaultValues: getStudentInput(student, classmates),
  });
  const { isDirty } = form.formState;
  const { classmateWithSameInitials } = getIdentityPreview(student, classmates);

  const showForm = (): void => setConfirmation(null);
  const openStrapDialog = (): void => openDialog(<ChangeStrapDialog student={student} />);

  function openHistory(): void {
    closeDialog();
    navigation.navigate('StudentHistory', { studentId: student.id });
  }

  function leaveForm(openDestination: () => void): void {
    if (isDirty) {
      setConfirmation({ kind: 'discard', onDiscard: openDestination });
    } else {
      openDestination();
    }
  }

  if (confirmation?.kind === 'delete') {
    return <DeleteStudentDialog student={student} onCancel={showForm} />;
  }
  if (confirmation?.kind === 'discard') {
    return <DiscardDialog onKeep={showForm} onDiscard={confirmation.onDiscard} />;
  }
  return (
    <FormDialog
      form={form}
      title="Edit student"
      message={
        classmateWithSameInitials &&
        `${classmateWithSameInitials.displayName} is also ${student.initials} on the wall board. Type other initials to tell them apart.`
      }
      onSubmit={draft => updateStudent(student, draft)}
    >
      <StudentFields control={form.control} classmates={classmates} />
      <StudentActions
        classId={student.classId}
        onOpenHistory={() => leaveForm(openHistory)}
        onChangeStrap={() => leaveForm(openStrapDialog)}
        onDelete={() => setConfirmation({ kind: 'delete' })}
      />
    </FormDialog>
  );
}
