import Cast from 'lucide-react-native/icons/cast';
import type { JSX } from 'react';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useRunningClassId } from '../../../hooks/useLiveSession';
import { useRoster } from '../../../hooks/useRoster';
import { useRosterStore } from '../../../hooks/useStores';
import { AppText } from '../../ui/AppText';
import { Dialog } from '../../ui/Dialog';
import { Divider } from '../../ui/Divider';
import { OptionGrid } from '../../ui/OptionGrid';
import { InitialsOptionRow } from '../WallBoard/InitialsOptionRow';

/** Opens from the teacher board, so it may show names. */
export function WallOptionsDialog(): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const { closeDialog } = useDialog();
  const roster = useRoster(useRunningClassId());
  const updateStudent = useRosterStore(state => state.updateStudent);

  const options = roster.map(({ id, displayName, initials, isHiddenOnWall = false }) => ({
    id,
    title: displayName,
    detail: isHiddenOnWall ? 'Hidden' : `Shown as ${initials}`,
    isSelected: isHiddenOnWall,
    onPress: () => updateStudent(id, { isHiddenOnWall: !isHiddenOnWall }),
  }));

  return (
    <Dialog
      icon={Cast}
      title="Wall board options"
      isWide
      actions={[{ label: 'Done', onPress: closeDialog }]}
    >
      <InitialsOptionRow />
      <Divider />
      <AppText variant="captionStrong">
        Tap a student to hide them. Their minutes still count.
      </AppText>
      <OptionGrid
        accessibilityLabel="Hidden from the wall board"
        optionRole="checkbox"
        columnCount={isNarrow ? 2 : 3}
        options={options}
      />
    </Dialog>
  );
}
