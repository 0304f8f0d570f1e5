import Handshake from 'lucide-react-native/icons/handshake';
import type { JSX } from 'react';
import type { StrapPair } from '../../../domain/straps/assignments';
import { getStrapTitle } from '../../../domain/straps/strap';
import { useAction } from '../../../hooks/mutations/useAction';
import { useStudentStraps } from '../../../hooks/useStudentStraps';
import { lendStrap } from '../../../store/actions/straps';
import { ClassmateDialog } from './ClassmateDialog';

/** Lends the strap of `student`. Classmates without one come first. */
export function LendStrapDialog({ strap, student }: StrapPair): JSX.Element {
  const lendTo = useAction(lendStrap);
  const classmates = useStudentStraps(student.classId).filter(
    entry => entry.attendance === 'present' && entry.student.id !== student.id,
  );

  return (
    <ClassmateDialog
      icon={Handshake}
      title={`Who borrows ${getStrapTitle(strap)}?`}
      message="It goes back after today's lesson."
      classmates={classmates}
      isSuggested={entry => entry.strap === undefined}
      onSelect={borrower => lendTo({ strap, student: borrower })}
    />
  );
}
