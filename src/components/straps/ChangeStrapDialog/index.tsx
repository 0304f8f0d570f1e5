import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type JSX } from 'react';
import { View } from 'react-native';
import type { Student } from '../../../domain/roster/student';
import { findStudentStrap } from '../../../domain/straps/studentStraps';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useStudentStraps } from '../../../hooks/useStudentStraps';
import { Checkbox } from '../../ui/Checkbox';
import { Dialog } from '../../ui/Dialog';
import { OptionGrid } from '../../ui/OptionGrid';
import { CurrentStrapActions } from './CurrentStrapActions';
import { useStrapOptions } from './useStrapOptions';

interface ChangeStrapDialogProps {
  student: Student;
}

/** Every choice closes all dialogs, which would otherwise cover its Undo. */
export function ChangeStrapDialog({ student }: ChangeStrapDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const { isNarrow } = useBreakpoints();
  const entries = useStudentStraps(student.classId);
  const entry = findStudentStrap(entries, student.id);
  // An assignment would take the student's own strap away.
  const [isTodayOnly, setIsTodayOnly] = useState(entry?.isOwn ?? false);
  const { options, hasFreeStrap } = useStrapOptions(student, entries, isTodayOnly);
  const durationText = isTodayOnly
    ? "The change applies to today's lesson only."
    : 'The change also applies to later lessons, unless a strap says "Today only".';

  return (
    <Dialog
      icon={HeartPulse}
      title={`Strap for ${student.displayName}`}
      message={
        hasFreeStrap
          ? durationText
          : 'There are no free straps. To add one, label it on the Straps tab.'
      }
      actions={[{ label: 'Cancel', variant: 'secondary', onPress: closeDialog }]}
      isWide
    >
      {entry?.strap && <CurrentStrapActions entry={entry} strap={entry.strap} />}
      <View>
        <Checkbox label="Only for today" isChecked={isTodayOnly} onChange={setIsTodayOnly} />
        <OptionGrid accessibilityLabel="Straps" columnCount={isNarrow ? 1 : 2} options={options} />
      </View>
    </Dialog>
  );
}
