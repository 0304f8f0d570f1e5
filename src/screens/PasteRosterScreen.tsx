import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '../components/app/DiscardGuard/useDiscardGuard';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { describeCounts, getImportLabel } from '../components/classes/PasteRoster/describeImport';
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
  const { isWide, isShort } = useBreakpoints();
  const rosterImport = useRosterImport(schoolClass.id);
  const { text, table, plan, counts } = rosterImport;
  const leaveScreen = useDiscardGuard(plan.rows.length > 0);
  const isSideBySide = isWide || isShort;

  function handleImport(): void {
    rosterImport.importRows();
    if (counts.flaggedCount === 0) {
      leaveScreen();
    }
  }

  return (
    <ScreenLayout
      title="Paste list"
      subtitle={describeCounts(counts, schoolClass.name)}
      onBack={navigation.goBack}
      actions={[
        {
          label: getImportLabel(counts),
          icon: Check,
          isDisabled:
            counts.newCount + counts.updatedCount === 0 ||
            rosterImport.defaultAgeError !== undefined,
          onPress: handleImport,
        },
      ]}
    >
      <View style={[styles.panes, isSideBySide && styles.sideBySide]}>
        <PasteField
          text={text}
          error={table.error}
          onChangeText={rosterImport.setText}
          style={isSideBySide ? styles.sideField : styles.topField}
        />
        <PreviewCard rosterImport={rosterImport} className={schoolClass.name} />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  sideField: { width: '28%' },
  topField: { height: '20%', minHeight: 132 },
});
