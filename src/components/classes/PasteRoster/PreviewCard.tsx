import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { InlineNotice } from '../../ui/InlineNotice';
import { PreviewRow } from './PreviewRow';
import type { ImportPreview } from './useRosterImport';

interface PreviewCardProps {
  preview: ImportPreview;
  onImport(): void;
  onRemoveExisting(): void;
}

/** Lists the flagged rows first, so that none is out of view in a long list. */
export function PreviewCard({
  preview,
  onImport,
  onRemoveExisting,
}: PreviewCardProps): JSX.Element {
  const { validRows, flaggedRows, existingRows, skippedLineCount } = preview;
  const { isNarrow } = useBreakpoints();
  const hasValidRows = validRows.length > 0;

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <View aria-live="polite" style={styles.header}>
        <View style={styles.counts}>
          <AppText variant="subheading" role="heading" style={styles.title}>
            Preview
          </AppText>
          {hasValidRows && (
            <Badge label={`${validRows.length} ready`} icon={Check} tone="success" />
          )}
          {flaggedRows.length > 0 && (
            <Badge label={`${flaggedRows.length} to fix`} icon={TriangleAlert} tone="danger" />
          )}
        </View>
        {skippedLineCount > 0 && (
          <InlineNotice
            icon={Info}
            text={`Skipped ${formatCount(skippedLineCount, 'line')} above the header row`}
          />
        )}
        {existingRows.length > 0 && (
          <Button
            label={`Leave out the ${existingRows.length} already in this class`}
            variant="accent"
            isCompact
            onPress={onRemoveExisting}
          />
        )}
      </View>
      <FlatList
        data={[...flaggedRows, ...validRows]}
        keyExtractor={row => String(row.lineNumber)}
        renderItem={({ item }) => <PreviewRow row={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary">
            Each student appears here before you import. An age after a comma is optional. From a
            spreadsheet, copy the header row too: only names and ages are read.
          </AppText>
        }
        keyboardDismissMode="on-drag"
        tabIndex={0}
        contentContainerStyle={styles.rows}
      />
      {/* In the title bar, the second tap of a double tap would reach "Start lesson" behind it. */}
      <Button
        label={hasValidRows ? `Import ${formatCount(validRows.length, 'student')}` : 'Import'}
        isDisabled={!hasValidRows}
        onPress={onImport}
        style={styles.importButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  narrowCard: { flex: 1.5 },
  header: { gap: SPACING.sm, padding: SPACING.md, paddingBottom: SPACING.sm },
  counts: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  title: { flexGrow: 1 },
  rows: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
  importButton: { margin: SPACING.md, marginTop: SPACING.sm },
});
