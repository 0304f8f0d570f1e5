import type { JSX } from 'react';
import type { Student } from '../../../domain/roster/student';
import { findAssignedStrap, getStrapTitle, type Strap } from '../../../domain/straps/strap';
import { useNoticeStore, useStrapStore } from '../../../hooks/useStores';
import { useStrapWearers } from '../../../hooks/useStrapWearers';
import { OptionGrid, type GridOption } from '../../ui/OptionGrid';
import { NoStudentsState } from './NoStudentsState';

interface WearerPickerProps {
  /** Undefined until the teacher selects a strap. */
  strap: Strap | undefined;
  classId: string | undefined;
  onAssign?(): void;
}

/** The students of a class with their straps. Those without one are highlighted. */
export function WearerPicker({ strap, classId, onAssign }: WearerPickerProps): JSX.Element {
  const { roster, setWearer } = useStrapWearers(classId);
  const inventory = useStrapStore(state => state);
  const showToast = useNoticeStore(state => state.showToast);

  function handleSelect(student: Student): void {
    if (strap) {
      setWearer(strap, student);
      onAssign?.();
    } else {
      showToast(`Tap a strap first, then ${student.displayName}`);
    }
  }

  function createOption(student: Student): GridOption {
    const assignedStrap = findAssignedStrap(inventory, student.id);
    return {
      id: student.id,
      title: student.displayName,
      detail: assignedStrap ? getStrapTitle(assignedStrap) : 'No strap',
      isSelected: assignedStrap !== undefined && assignedStrap.id === strap?.id,
      isSuggested: assignedStrap === undefined,
      onPress: () => handleSelect(student),
    };
  }

  if (roster.length === 0) {
    return <NoStudentsState classId={classId} />;
  }
  return (
    <OptionGrid accessibilityLabel="Students" columnCount={2} options={roster.map(createOption)} />
  );
}
