import type { JSX } from 'react';
import type { Student } from '../../domain/roster/student';
import { AddStudentDialog } from './AddStudentDialog';
import { EditStudentDialog } from './EditStudentDialog';

interface StudentFormDialogProps {
  classId: string;
  /** The student to edit. Without it, the dialog adds students until it is closed. */
  student?: Student;
}

export function StudentFormDialog({ classId, student }: StudentFormDialogProps): JSX.Element {
  return student ? <EditStudentDialog student={student} /> : <AddStudentDialog classId={classId} />;
}
