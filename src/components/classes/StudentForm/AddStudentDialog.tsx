import { zodResolver } from '@hookform/resolvers/zod';
import Users from 'lucide-react-native/icons/users';
import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import { MAX_STUDENTS_PER_CLASS, type StudentDraft } from '../../../domain/roster/student';
import { BLANK_STUDENT_INPUT, createStudentFormSchema } from '../../../domain/roster/studentForm';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDialog } from '../../../hooks/useDialog';
import { useRoster } from '../../../hooks/useRoster';
import { useRosterStore } from '../../../hooks/useStores';
import { Dialog } from '../../ui/Dialog';
import { FormDialog } from '../../ui/FormDialog';
import { StudentFields } from './StudentFields';

interface AddStudentDialogProps {
  classId: string;
}

const LIMIT_MESSAGE = `A class can have up to ${MAX_STUDENTS_PER_CLASS} students.`;

export function AddStudentDialog({ classId }: AddStudentDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const roster = useRoster(classId);
  const addStudents = useRosterStore(state => state.addStudents);
  // A toast would appear behind the dialog.
  const [confirmation, setConfirmation] = useState<string>();
  useAnnouncement(confirmation);
  const form = useForm({
    resolver: zodResolver(createStudentFormSchema(roster)),
    defaultValues: BLANK_STUDENT_INPUT,
  });
  const { isDirty } = form.formState;

  function handleAdd(draft: StudentDraft): void {
    const [student] = addStudents(classId, [draft]);
    if (student) {
      setConfirmation(describeAddition(draft.displayName, student.displayName));
      form.setFocus('displayName');
      form.reset();
    }
  }

  if (roster.length >= MAX_STUDENTS_PER_CLASS) {
    return (
      <Dialog
        icon={Users}
        title="This class is full"
        message={confirmation ? `${confirmation} ${LIMIT_MESSAGE}` : LIMIT_MESSAGE}
        actions={[{ label: 'Close', onPress: closeDialog }]}
      />
    );
  }
  return (
    <FormDialog
      form={form}
      title="New student"
      message={confirmation ?? 'Only the name is needed.'}
      submitLabel="Add student"
      cancelLabel={confirmation ? 'Done' : 'Cancel'}
      staysOpen
      // The second tap of a double tap would submit the cleared form.
      isSubmitDisabled={confirmation !== undefined && !isDirty}
      onSubmit={handleAdd}
    >
      <StudentFields control={form.control} classmates={roster} focusesName />
    </FormDialog>
  );
}

function describeAddition(typedName: string, savedName: string): string {
  return savedName === typedName
    ? `Added ${savedName}.`
    : `Added as ${savedName}, because that name is taken.`;
}
