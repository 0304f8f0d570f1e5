import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { planMove } from '../../../domain/roster/move';
import type { Student } from '../../../domain/roster/student';
import { useStrapStore } from '../../../hooks/useStores';
import { InlineNotice } from '../../ui/InlineNotice';

interface MoveNoticesProps {
  students: Student[];
  destinationRoster: Student[];
}

/** What a move changes besides the class. */
export function MoveNotices({ students, destinationRoster }: MoveNoticesProps): JSX.Element {
  const assignments = useStrapStore(state => state.assignments);
  const movedStudents = planMove(students, destinationRoster, assignments);
  const renamed = movedStudents.filter(moved => moved.displayName !== moved.student.displayName);
  const unassigned = movedStudents.filter(moved => moved.losesStrap);
  return (
    <>
      {renamed[0] && (
        <InlineNotice
          icon={Users}
          text={
            renamed.length > 1
              ? `${renamed.length} names are taken there, so they get a number.`
              : `${renamed[0].student.displayName} will be ${renamed[0].displayName}, because that name is taken there.`
          }
        />
      )}
      {unassigned[0] && (
        <InlineNotice
          icon={Bluetooth}
          text={`${unassigned.length > 1 ? `${unassigned.length} students` : unassigned[0].student.displayName} will need another strap, because theirs is worn there.`}
        />
      )}
    </>
  );
}
