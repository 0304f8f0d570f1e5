import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { JSX } from 'react';
import type { StrapPair } from '../../../domain/straps/assignments';
import { getStrapTitle } from '../../../domain/straps/strap';
import { useAction } from '../../../hooks/mutations/useAction';
import { useRunningClassId } from '../../../hooks/useLiveSession';
import { useStudentStraps } from '../../../hooks/useStudentStraps';
import { swapStudentStraps } from '../../../store/actions/straps';
import { ClassmateDialog } from './ClassmateDialog';

/** Asks who has put on the strap that `student` should be wearing. */
export function SwapStrapsDialog({ strap, student }: StrapPair): JSX.Element {
  const swapWith = useAction(swapStudentStraps);
  const isRunning = useRunningClassId() === student.classId;
  const classmates = useStudentStraps(student.classId).filter(
    entry => entry.attendance !== 'absent' && entry.student.id !== student.id,
  );

  return (
    <ClassmateDialog
      icon={ArrowLeftRight}
      title={`Who is wearing ${getStrapTitle(strap)}?`}
      message={
        isRunning
          ? `They and ${student.displayName} keep the straps on, and each gets their own readings back.`
          : `They and ${student.displayName} swap straps for today's lesson.`
      }
      classmates={classmates}
      onSelect={wearer => swapWith({ strap, student }, wearer)}
    />
  );
}
