import Archive from 'lucide-react-native/icons/archive';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { isArchived } from '../../../domain/roster/schoolClass';
import { useDialog } from '../../../hooks/useDialog';
import { useRosterStore } from '../../../hooks/useStores';
import { Button } from '../../ui/Button';
import { ArchivedClassesDialog } from './ArchivedClassesDialog';

export function ArchivedClassesButton(): JSX.Element | null {
  const { openDialog } = useDialog();
  const archivedCount = useRosterStore(state => state.classes.filter(isArchived).length);
  if (archivedCount === 0) {
    return null;
  }
  return (
    <Button
      label={`Archived classes (${archivedCount})`}
      icon={Archive}
      variant="secondary"
      onPress={() => openDialog(<ArchivedClassesDialog />)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
