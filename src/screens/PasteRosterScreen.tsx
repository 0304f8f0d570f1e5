import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '../components/app/DiscardGuard/useDiscardGuard';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { PasteField } from '../components/classes/PasteRoster/PasteField';
import { PreviewCard } from '../components/classes/PasteRoster/PreviewCard';
import { useRosterImport } from '../components/classes/PasteRoster/useRosterImport';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { useSchoolClass } from '../hooks/useRoster';
import { SPACING } from '../theme';
import type { RootScreenProps } from '../types/navigation';

export function PasteRosterScreen({
  navigation,
  route,
}: RootScreenProps<'PasteRoster'>): JSX.Element {
  const schoolClass = useSchoolClass(route.params.classId);
  const { isNarrow } = useBreakpoints();
  const { text, editText, preview, importValidRows, removeExistingRows } = useRosterImport(
    schoolClass.id,
  );
  const leaveScreen = useDiscardGuard(text.trim() !== '');

  function handleImport(): void {
    importValidRows();
    if (preview.flaggedRows.length === 0) {
      leaveScreen();
    }
  }

  return (
    <ScreenLayout
      title="Paste list"
      subtitle={`Add students to ${schoolClass.name}`}
      onBack={navigation.goBack}
    >
      <View style={[styles.panes, !isNarrow && styles.sideBySide]}>
        <PasteField text={text} error={preview.error} onChangeText={editText} />
        <PreviewCard
          preview={preview}
          onImport={handleImport}
          onRemoveExisting={removeExistingRows}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
});
