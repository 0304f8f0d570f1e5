import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { JSX } from 'react';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useLiveClass } from '../../../hooks/useLiveSession';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { useRosterStore } from '../../../hooks/useStores';
import { Dialog } from '../../ui/Dialog';
import { Divider } from '../../ui/Divider';
import { RateAllBar } from '../RateAllBar';
import { OptionRow } from './OptionRow';
import { SegmentSkipRow } from './SegmentSkipRow';

/** The projector mirrors this panel, so it shows no name, bpm or alert either. */
export function TeacherControlsDialog(): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const { closeDialog } = useDialog();
  const { openBoard } = useSessionNavigation();
  const { id: classId, hidesInitials } = useLiveClass();
  const updateClass = useRosterStore(state => state.updateClass);

  function handleToggleInitials(): void {
    closeDialog();
    updateClass(classId, { hidesInitials: !hidesInitials });
  }

  function handleShowTeacherBoard(): void {
    closeDialog();
    openBoard('teacher');
  }

  return (
    <Dialog
      title="Teacher controls"
      isWide
      actions={[{ label: 'Back to wall board', onPress: closeDialog }]}
    >
      <SegmentSkipRow />
      <RateAllBar isStacked={isNarrow} onRate={closeDialog} />
      <Divider />
      <OptionRow
        description={
          hidesInitials ? 'Every tile will come back.' : 'The goal and zone mix will stay.'
        }
        label={hidesInitials ? 'Show initials' : 'Hide initials'}
        icon={hidesInitials ? Eye : EyeOff}
        onPress={handleToggleInitials}
      />
      <OptionRow
        description="Names and heart rates will appear."
        isWarning
        label="Show teacher board"
        icon={LayoutGrid}
        onPress={handleShowTeacherBoard}
      />
    </Dialog>
  );
}
