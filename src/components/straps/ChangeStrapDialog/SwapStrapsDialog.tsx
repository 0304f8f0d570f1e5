import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { JSX } from 'react';
import type { StrapPair } from '../../../domain/straps/assignments';
import { getStrapTitle } from '../../../domain/straps/strap';
import { useAction } from '../../../hooks/mutations/useAction';
import { useIsClassRunning } from '../../../hooks/useLiveSession';
import { useStudentStraps } from '../../../hooks/useStudentStraps';
import { swapStudentStraps } from '../../../store/actions/straps';
import { ClassmateDialog } from './ClassmateDialog';

/** Asks who has put on the strap that `student` should be wearing. */
export function SwapStrapsDialog({ strap, student }: StrapPair): JSX.Element {
  const swapWith = useAction(swapStudentStraps);
  const isRunning = useIsClassRunning(student.classId);
  const classmates = useStudentStraps(student.classId).filter(
    entry => entry.attendance !== 'absent' && entry.student.id !== student.id,
  );

  return (
    <ClassmateDialog
      icon={ArrowLeftRight}
      title={`Who is wearing ${getStrapTitle(strap)}?`}
      message={
        isRunning
          ? `Their strap and readings so far are swapped with those of ${student.displayName}. Nobody has to take a strap off.`
          : `They swap straps with ${student.displayName} for today's lesson.`
      }
      classmates={classmates}
      isSuggested={entry => entry.strap !== undefined}
      onSelect={wearer => swapWith({ strap, student }, wearer)}
    />
  );
}
