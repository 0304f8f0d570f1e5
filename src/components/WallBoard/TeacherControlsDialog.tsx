import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../hooks/useDialog';
import { useLessonNavigation } from '../../hooks/useLessonNavigation';
import { useLiveClass } from '../../hooks/useLiveSession';
import { useRosterStore } from '../../hooks/useStores';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { RateAllBar } from '../RateAllBar';
import { SegmentSkipRow } from './SegmentSkipRow';

/** The projector mirrors this panel, so it shows no name, bpm or alert either. */
export function TeacherControlsDialog(): JSX.Element {
  const { closeDialog } = useDialog();
  const { openBoard } = useLessonNavigation();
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
      <RateAllBar onRate={closeDialog} />
      <View style={styles.options}>
        <View style={styles.option}>
          <Button
            label={hidesInitials ? 'Show initials' : 'Hide initials'}
            variant="secondary"
            icon={hidesInitials ? Eye : EyeOff}
            onPress={handleToggleInitials}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            The goal and zone mix always show.
          </AppText>
        </View>
        <View style={styles.option}>
          <Button
            label="Show teacher board"
            variant="secondary"
            icon={LayoutGrid}
            onPress={handleShowTeacherBoard}
          />
          <AppText variant="captionStrong" color="danger" align="center">
            Names and heart rates will appear.
          </AppText>
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  option: { flexBasis: 240, flexGrow: 1, gap: SPACING.xs },
});
