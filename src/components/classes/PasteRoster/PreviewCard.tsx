import { useState, type JSX } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { getColumnLayout } from './columnLayout';
import { PreviewHeader } from './PreviewHeader';
import { PreviewRow } from './PreviewRow';
import type { RosterImport } from './useRosterImport';

interface PreviewCardProps {
  rosterImport: RosterImport;
  className: string;
}

/** In screens of rows. The default would render hundreds of rows again for each keystroke. */
const WINDOW_SIZE = 5;

export function PreviewCard({ rosterImport, className }: PreviewCardProps): JSX.Element {
  const { plan, editRow } = rosterImport;
  const { width, onLayout } = useMeasuredSize();
  const [showsAllColumns, setShowsAllColumns] = useState(false);
  const layout = getColumnLayout(plan.roles, width - 2 * SPACING.md, showsAllColumns);

  return (
    <Card style={styles.card} onLayout={onLayout}>
      <FlatList
        data={plan.rows}
        keyExtractor={row => String(row.lineNumber)}
        renderItem={({ item: row }) => (
          <PreviewRow
            row={row}
            layout={layout}
            className={className}
            onEdit={edit => editRow(row.key, edit)}
          />
        )}
        ItemSeparatorComponent={Divider}
        // The header scrolls with the rows, so that they can fill the card on a phone.
        ListHeaderComponent={
          plan.rows.length > 0 ? (
            <PreviewHeader
              rosterImport={rosterImport}
              layout={layout}
              showsAllColumns={showsAllColumns}
              onChangeShowsAll={setShowsAllColumns}
            />
          ) : undefined
        }
        ListEmptyComponent={
          <View style={styles.emptyText}>
            <AppText variant="subheading" role="heading">
              Preview
            </AppText>
            <AppText color="textSecondary">
              Each student appears here before you import. An age after a comma is optional. From a
              spreadsheet, copy the header row too: only names, ages and student IDs are kept.
            </AppText>
          </View>
        }
        windowSize={WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  content: { padding: SPACING.md },
  emptyText: { gap: SPACING.sm },
});
