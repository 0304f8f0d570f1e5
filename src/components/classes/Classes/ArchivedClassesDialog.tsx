import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { isArchived } from '../../../domain/roster/schoolClass';
import { useDialog } from '../../../hooks/useDialog';
import { useRosterStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { ClassMenuDialog } from './ClassMenuDialog';

export function ArchivedClassesDialog(): JSX.Element {
  const { openDialog, closeDialog } = useDialog();
  const archivedClasses = useRosterStore(state => state.classes).filter(isArchived);
  const updateClass = useRosterStore(state => state.updateClass);

  function restoreClass(classId: string): void {
    closeDialog();
    updateClass(classId, { archivedAt: undefined });
  }

  return (
    <Dialog
      title="Archived classes"
      message={
        archivedClasses.length > 0
          ? 'Their lessons stay in History and reports.'
          : 'There are none.'
      }
      hasCloseButton
    >
      {archivedClasses.map(schoolClass => (
        <View key={schoolClass.id} style={styles.row}>
          <AppText variant="bodyStrong" style={styles.name}>
            {schoolClass.name}
          </AppText>
          <Button
            label="Bring back"
            accessibilityLabel={`Bring back ${schoolClass.name}`}
            variant="secondary"
            onPress={() => restoreClass(schoolClass.id)}
          />
          <IconButton
            icon={EllipsisVertical}
            accessibilityLabel={`More for ${schoolClass.name}`}
            onPress={() => openDialog(<ClassMenuDialog schoolClass={schoolClass} />)}
          />
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, marginRight: -SPACING.sm },
  name: { flex: 1 },
});
