import type { JSX } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Strap } from '../../../domain/straps/strap';
import { findHolder, type StudentStrap } from '../../../domain/straps/studentStraps';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { LabelAllBar } from './LabelAllBar';
import { NoStrapsState } from './NoStrapsState';
import { ReadingNotices } from './ReadingNotices';
import { StrapRow } from './StrapRow';

interface StrapListProps {
  straps: Strap[];
  /** Those of the selected class. */
  entries: StudentStrap[];
  selectedStrapId: string | undefined;
  /** Needs a stable identity, or every row renders with the list. */
  onSelect(strap: Strap): void;
  /** Scrolls with the rows. */
  header?: JSX.Element;
}

export function StrapList({
  straps,
  entries,
  selectedStrapId,
  onSelect,
  header,
}: StrapListProps): JSX.Element {
  const { isShort } = useBreakpoints();
  return (
    <Card style={styles.card}>
      <FlatList
        data={straps}
        windowSize={5}
        keyExtractor={strap => strap.id}
        renderItem={({ item: strap }) => (
          <StrapRow
            strap={strap}
            wearerName={findHolder(entries, strap.id)?.student.displayName}
            isSelected={strap.id === selectedStrapId}
            onPress={onSelect}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoStrapsState}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={isShort ? ReadingNotices : undefined}
        contentContainerStyle={styles.rows}
      />
      {/* These follow the rows, so that appearing during a scan moves no row. */}
      {!isShort && <ReadingNotices />}
      <LabelAllBar straps={straps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 4, padding: 0 },
  rows: { flexGrow: 1, padding: SPACING.sm },
  header: { gap: SPACING.sm, padding: SPACING.sm },
});
