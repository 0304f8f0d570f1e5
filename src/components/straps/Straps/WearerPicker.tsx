import type { JSX } from 'react';
import type { Student } from '../../../domain/roster/student';
import type { Strap } from '../../../domain/straps/strap';
import type { StudentStrap } from '../../../domain/straps/studentStraps';
import { useAction } from '../../../hooks/mutations/useAction';
import { useNoticeStore } from '../../../hooks/useStores';
import { useStudentStraps } from '../../../hooks/useStudentStraps';
import { giveStrap } from '../../../store/actions/straps';
import { OptionGrid, type GridOption } from '../../ui/OptionGrid';
import { describeStudentStrap } from '../describeStudentStrap';
import { NoStudentsState } from './NoStudentsState';

interface WearerPickerProps {
  /** Undefined until the teacher selects a strap. */
  strap: Strap | undefined;
  classId: string | undefined;
  onAssign?(): void;
}

/** The students of a class with their straps. Those without one are highlighted. */
export function WearerPicker({ strap, classId, onAssign }: WearerPickerProps): JSX.Element {
  const entries = useStudentStraps(classId);
  const setWearer = useAction(giveStrap);
  const showToast = useNoticeStore(state => state.showToast);

  function handleSelect(student: Student): void {
    if (strap) {
      setWearer({ strap, student });
      onAssign?.();
    } else {
      showToast(`Tap a strap first, then ${student.displayName}`);
    }
  }

  function createOption(entry: StudentStrap): GridOption {
    const { student } = entry;
    return {
      id: student.id,
      title: student.displayName,
      detail: describeStudentStrap(entry),
      isSelected: strap !== undefined && entry.strap?.id === strap.id,
      isSuggested: !entry.strap && !entry.assignedStrap,
      onPress: () => handleSelect(student),
    };
  }

  if (entries.length === 0) {
    return <NoStudentsState classId={classId} />;
  }
  return (
    <OptionGrid accessibilityLabel="Students" columnCount={2} options={entries.map(createOption)} />
  );
}
