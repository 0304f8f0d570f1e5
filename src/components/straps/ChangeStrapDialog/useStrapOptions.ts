import type { Student } from '../../../domain/roster/student';
import { getStrapTitle } from '../../../domain/straps/strap';
import { listStrapChoices, type StrapChoice } from '../../../domain/straps/strapChoices';
import { hasLoan, type StudentStrap } from '../../../domain/straps/studentStraps';
import { useAction } from '../../../hooks/mutations/useAction';
import { useDialog } from '../../../hooks/useDialog';
import { useRadioStore, useStrapStore } from '../../../hooks/useStores';
import { giveStrap, lendStrap, unassignStrap } from '../../../store/actions/straps';
import { truncateMiddle } from '../../../utils/text';
import { ATTENDANCE_LABELS } from '../../session/AttendanceControl';
import type { GridOption } from '../../ui/OptionGrid';

interface StrapOptions {
  options: GridOption[];
  hasFreeStrap: boolean;
}

const MAX_NAME_LENGTH = 24;

/** "No strap", then every known strap. `entries` are those of the student's class. */
export function useStrapOptions(
  student: Student,
  entries: StudentStrap[],
  isTodayOnly: boolean,
): StrapOptions {
  const { closeAllDialogs } = useDialog();
  const inventory = useStrapStore(state => state);
  const isBatteryLowByStrap = useRadioStore(state => state.isBatteryLowByStrap);
  const selectStrap = useAction(isTodayOnly ? lendStrap : giveStrap);
  const selectNoStrap = useAction(unassignStrap);
  const choices = listStrapChoices(student, entries, inventory);
  const hasStrap = choices.some(({ availability }) => availability === 'current');

  function createOption(choice: StrapChoice): GridOption {
    const { strap } = choice;
    const isSelected = choice.availability === 'current';
    const isBatteryLow = isBatteryLowByStrap[strap.id];
    return {
      id: strap.id,
      title: getStrapTitle(strap),
      detail: describeAvailability(choice) + (isBatteryLow ? ' · Low battery' : ''),
      isSelected,
      isSuggested: isAvailable(choice) && !isBatteryLow,
      onPress() {
        closeAllDialogs();
        if (!isSelected) {
          selectStrap({ strap, student });
        }
      },
    };
  }

  const noStrapOption: GridOption = {
    id: 'none',
    title: 'No strap',
    detail: 'Rate effort by observation',
    isSelected: !hasStrap,
    onPress() {
      closeAllDialogs();
      if (hasStrap) {
        selectNoStrap(student);
      }
    },
  };

  return {
    // A loan always has a strap, so "No strap" cannot be limited to one session.
    options: [...(isTodayOnly && hasStrap ? [] : [noStrapOption]), ...choices.map(createOption)],
    hasFreeStrap: choices.some(isAvailable),
  };
}

function isAvailable({ availability }: StrapChoice): boolean {
  return availability === 'free' || availability === 'lendable';
}

function describeAvailability({ availability, wearer }: StrapChoice): string {
  if (wearer === undefined) {
    return availability === 'owned' ? "Today only · a student's own" : 'Free';
  }
  const displayName = truncateMiddle(wearer.student.displayName, MAX_NAME_LENGTH);
  switch (availability) {
    case 'lendable':
      return `Today only · ${displayName} is ${ATTENDANCE_LABELS[wearer.attendance].toLowerCase()}`;
    case 'owned':
      return `Today only · worn by ${displayName}`;
    default:
      return hasLoan(wearer) ? `Lent to ${displayName}` : `Worn by ${displayName}`;
  }
}
