import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { JSX } from 'react';
import type { Student } from '../../../domain/roster/student';
import { getStrapTitle, sortStraps, type Strap } from '../../../domain/straps/strap';
import { useAssignedStrap } from '../../../hooks/useAssignedStrap';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useRadioStore, useStrapStore } from '../../../hooks/useStores';
import { useStrapWearers } from '../../../hooks/useStrapWearers';
import { Dialog } from '../../ui/Dialog';
import { OptionGrid, type GridOption } from '../../ui/OptionGrid';

interface ChangeStrapDialogProps {
  student: Student;
}

/** Offers the known straps. Those that classmates wear come last. */
export function ChangeStrapDialog({ student }: ChangeStrapDialogProps): JSX.Element {
  const { closeDialog, closeAllDialogs } = useDialog();
  const { isNarrow } = useBreakpoints();
  const { wearersByStrapId, setWearer } = useStrapWearers(student.classId);
  const currentStrap = useAssignedStrap(student.id);
  const straps = sortStraps(useStrapStore(state => state.straps));
  const unassignStudents = useStrapStore(state => state.unassignStudents);
  const isBatteryLowByStrap = useRadioStore(state => state.isBatteryLowByStrap);
  const otherStraps = straps.filter(strap => strap !== currentStrap);
  const freeStraps = otherStraps.filter(strap => !wearersByStrapId.has(strap.id));
  const wornStraps = otherStraps.filter(strap => wearersByStrapId.has(strap.id));

  function createStrapOption(strap: Strap): GridOption {
    const wearer = wearersByStrapId.get(strap.id);
    const availability = wearer ? `Worn by ${wearer.displayName}` : 'Free';
    const isBatteryLow = isBatteryLowByStrap[strap.id];
    return {
      id: strap.id,
      title: getStrapTitle(strap),
      detail: isBatteryLow ? `${availability} · Low battery` : availability,
      isSelected: strap === currentStrap,
      isSuggested: !wearer && !isBatteryLow,
      onPress() {
        closeAllDialogs();
        setWearer(strap, student);
      },
    };
  }

  const noStrapOption: GridOption = {
    id: 'none',
    title: 'No strap',
    detail: 'Rate effort by observation',
    isSelected: currentStrap === undefined,
    onPress() {
      closeAllDialogs();
      unassignStudents([student.id]);
    },
  };
  const orderedStraps = [...(currentStrap ? [currentStrap] : []), ...freeStraps, ...wornStraps];

  return (
    <Dialog
      icon={HeartPulse}
      title={`Strap for ${student.displayName}`}
      message={
        freeStraps.length === 0
          ? 'There are no free straps. To add one, label it on the Straps tab.'
          : 'The change also applies to later lessons.'
      }
      actions={[{ label: 'Cancel', variant: 'secondary', onPress: closeDialog }]}
      isWide
    >
      <OptionGrid
        accessibilityLabel="Straps"
        columnCount={isNarrow ? 1 : 2}
        options={[noStrapOption, ...orderedStraps.map(createStrapOption)]}
      />
    </Dialog>
  );
}
