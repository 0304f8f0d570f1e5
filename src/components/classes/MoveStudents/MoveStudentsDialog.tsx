import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Cake from 'lucide-react-native/icons/cake';
import { useState, type JSX } from 'react';
import { getMoveError } from '../../../domain/roster/move';
import type { Student } from '../../../domain/roster/student';
import { useAction } from '../../../hooks/mutations/useAction';
import { useDialog } from '../../../hooks/useDialog';
import { useActiveClasses, useRoster } from '../../../hooks/useRoster';
import { useNoticeStore } from '../../../hooks/useStores';
import { moveStudents } from '../../../store/actions/classes';
import { formatCount } from '../../../utils/format';
import { SwitchRow } from '../../settings/Settings/SwitchRow';
import { Dialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/FieldError';
import { DestinationPicker } from './DestinationPicker';
import { MoveNotices } from './MoveNotices';
import { StudentPicker } from './StudentPicker';

interface MoveStudentsDialogProps {
  classId: string;
  /** The one student to move. Without it, the teacher selects from the roster. */
  student?: Student;
}

export function MoveStudentsDialog({ classId, student }: MoveStudentsDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const runMove = useAction(moveStudents);
  const showToast = useNoticeStore(state => state.showToast);
  const roster = useRoster(classId);
  const destinations = useActiveClasses().filter(({ id }) => id !== classId);
  const [destinationId, setDestinationId] = useState(
    destinations.length === 1 ? destinations[0]?.id : undefined,
  );
  const [studentIds, setStudentIds] = useState(student ? [student.id] : []);
  const [incrementsAges, setIncrementsAges] = useState(false);
  const destinationRoster = useRoster(destinationId);

  const destination = destinations.find(({ id }) => id === destinationId);
  const students = roster.filter(({ id }) => studentIds.includes(id));
  const offersAges = !student && students.length === roster.length && roster.some(({ age }) => age);
  const error = destination && getMoveError(students, destination, destinationRoster);
  const subject = student?.displayName ?? formatCount(studentIds.length, 'student');

  function handleMove(): void {
    if (destination) {
      closeDialog();
      runMove({ studentIds, destination, incrementsAges: offersAges && incrementsAges });
      showToast(`Moved ${subject} to ${destination.name}`);
    }
  }

  return (
    <Dialog
      icon={student && ArrowRightLeft}
      title={student ? `Move ${student.displayName}` : 'Move students'}
      message="Their lesson history goes with them."
      isWide={!student}
      notice={
        error ? (
          <FieldError>{error}</FieldError>
        ) : (
          <MoveNotices students={students} destinationRoster={destinationRoster} />
        )
      }
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
        {
          label: student || studentIds.length === 0 ? 'Move' : `Move ${subject}`,
          isDisabled: !destination || studentIds.length === 0 || error !== undefined,
          onPress: handleMove,
        },
      ]}
    >
      <DestinationPicker
        classes={destinations}
        selectedId={destinationId}
        onSelect={setDestinationId}
      />
      {!student && (
        <StudentPicker roster={roster} selectedIds={studentIds} onChange={setStudentIds}>
          {offersAges && (
            <SwitchRow
              icon={Cake}
              label="Add a year to their ages"
              description="For a new school year"
              isOn={incrementsAges}
              onChange={setIncrementsAges}
            />
          )}
        </StudentPicker>
      )}
    </Dialog>
  );
}
