import type { JSX } from 'react';
import { REMOVED_STUDENT_NAME } from '../../../domain/results/sessionReport';
import { isArchived, type SchoolClass } from '../../../domain/roster/schoolClass';
import type { Student } from '../../../domain/roster/student';
import { useAction } from '../../../hooks/mutations/useAction';
import { useRoster } from '../../../hooks/useRoster';
import { useRosterStore } from '../../../hooks/useStores';
import { deleteClass } from '../../../store/actions/deletions';
import { formatCount } from '../../../utils/format';
import { TypedConfirmDialog } from '../../ui/TypedConfirmDialog';

interface DeleteClassDialogProps {
  schoolClass: SchoolClass;
}

export function DeleteClassDialog({ schoolClass }: DeleteClassDialogProps): JSX.Element {
  const { id: classId, name } = schoolClass;
  const runDeletion = useAction(deleteClass);
  const roster = useRoster(classId);
  const studentCount = roster.length;
  const formerClasses = useRosterStore(state => state.classes).filter(({ id }) =>
    roster.some(student => student.formerClassIds?.includes(id)),
  );
  const formerStudents = useRosterStore(state => state.students).filter(student =>
    student.formerClassIds?.includes(classId),
  );
  const sentences = [
    studentCount > 0
      ? `This deletes its ${formatCount(studentCount, 'student')}, their strap assignments and all of its lessons for good.`
      : 'This deletes all of its lessons for good.',
    describeLostHistory(formerStudents),
    formerClasses.length > 0 &&
      `Students who moved here become “${REMOVED_STUDENT_NAME}” in the lessons of ${formerClasses.map(formerClass => formerClass.name).join(' and ')}.`,
    !isArchived(schoolClass) && 'To keep the lessons, archive the class instead.',
  ];

  return (
    <TypedConfirmDialog
      title={`Delete ${name}?`}
      message={sentences.filter(Boolean).join(' ')}
      expectedText="DELETE"
      confirmLabel="Delete class"
      failureMessage={`Couldn't delete ${name}. Try again.`}
      onConfirm={() => runDeletion(classId)}
    />
  );
}

function describeLostHistory(formerStudents: Student[]): string | undefined {
  const [student] = formerStudents;
  return formerStudents.length > 1
    ? `${formerStudents.length} students who moved to another class lose those lessons too.`
    : student && `${student.displayName}, who moved to another class, loses those lessons too.`;
}
