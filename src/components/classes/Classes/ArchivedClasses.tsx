import Archive from 'lucide-react-native/icons/archive';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { isArchived } from '../../../domain/roster/schoolClass';
import { useDialog } from '../../../hooks/useDialog';
import { useRosterStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DisclosureButton } from '../../ui/DisclosureButton';
import { IconButton } from '../../ui/IconButton';
import { ClassMenuDialog } from './ClassMenuDialog';

/** Collapsed, so that past classes do not compete with the current ones. */
export function ArchivedClasses(): JSX.Element | null {
  const { openDialog } = useDialog();
  const archivedClasses = useRosterStore(state => state.classes).filter(isArchived);
  const updateClass = useRosterStore(state => state.updateClass);
  const [isExpanded, setIsExpanded] = useState(false);
  if (archivedClasses.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <DisclosureButton
        icon={Archive}
        label={`Archived classes (${archivedClasses.length})`}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded &&
        archivedClasses.map(schoolClass => (
          <Card key={schoolClass.id} style={styles.row}>
            <AppText variant="bodyStrong" style={styles.name}>
              {schoolClass.name}
            </AppText>
            <Button
              label="Bring back"
              accessibilityLabel={`Bring back ${schoolClass.name}`}
              variant="secondary"
              onPress={() => updateClass(schoolClass.id, { archivedAt: undefined })}
            />
            <IconButton
              icon={EllipsisVertical}
              accessibilityLabel={`More for ${schoolClass.name}`}
              onPress={() => openDialog(<ClassMenuDialog schoolClass={schoolClass} />)}
            />
          </Card>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, maxWidth: 560 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
});
