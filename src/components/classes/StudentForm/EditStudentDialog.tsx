import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import type { Student } from '../../../domain/roster/student';
import {
  createStudentFormSchema,
  getIdentityPreview,
  getStudentInput,
} from '../../../domain/roster/studentForm';
import { useDialog } from '../../../hooks/useDialog';
import { useRoster } from '../../../hooks/useRoster';
import { useRosterStore } from '../../../hooks/useStores';
import { ChangeStrapDialog } from '../../straps/ChangeStrapDialog';
import { DiscardDialog } from '../../ui/DiscardDialog';
import { FormDialog } from '../../ui/FormDialog';
import { MoveStudentsDialog } from '../MoveStudents/MoveStudentsDialog';
import { DeleteStudentDialog } from './DeleteStudentDialog';
import { StudentActions } from './StudentActions';
import { StudentFields } from './StudentFields';

interface EditStudentDialogProps {
  student: Student;
}

export function EditStudentDialog({ student }: EditStudentDialogProps): JSX.Element {
  const navigation = useNavigation();
  const { openDialog, closeDialog } = useDialog();
  const classmates = useRoster(student.classId).filter(({ id }) => id !== student.id);
  const updateStudent = useRosterStore(state => state.updateStudent);
  const form = useForm({
    resolver: zodResolver(createStudentFormSchema(classmates)),
    defaultValues: getStudentInput(student),
  });
  const { isDirty } = form.formState;
  const { classmateWithSameInitials } = getIdentityPreview(student, classmates);

  const openStrapDialog = (): void => openDialog(<ChangeStrapDialog student={student} />);
  const openMoveDialog = (): void =>
    openDialog(<MoveStudentsDialog classId={student.classId} student={student} />);

  function openHistory(): void {
    navigation.navigate('StudentHistory', { studentId: student.id });
  }

  function leaveForm(openDestination: () => void): void {
    function handleLeave(): void {
      closeDialog();
      openDestination();
    }

    if (isDirty) {
      openDialog(<DiscardDialog onDiscard={handleLeave} />);
    } else {
      handleLeave();
    }
  }

  return (
    <FormDialog
      form={form}
      title="Edit student"
      message={
        classmateWithSameInitials &&
        `${classmateWithSameInitials.displayName} is also ${student.initials} on the wall board. Type other initials to tell them apart.`
      }
      onSubmit={draft => updateStudent(student.id, draft)}
    >
      <StudentFields control={form.control} classmates={classmates} />
      <StudentActions
        classId={student.classId}
        onOpenHistory={() => leaveForm(openHistory)}
        onChangeStrap={() => leaveForm(openStrapDialog)}
        onMove={() => leaveForm(openMoveDialog)}
        onDelete={() => openDialog(<DeleteStudentDialog student={student} />)}
      />
    </FormDialog>
  );
}
