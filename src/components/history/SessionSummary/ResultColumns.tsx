import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';

interface ResultColumnsProps {
  name?: ReactNode;
  bar?: ReactNode;
  /** One cell per zone, then one for MVPA. */
  minutes: ReactNode[];
  sources?: ReactNode;
  chevron?: ReactNode;
}

/** The column layout that the table's header and rows share. A narrow screen stacks the columns. */
export function ResultColumns({
  name,
  bar,
  minutes,
  sources,
  chevron,
}: ResultColumnsProps): JSX.Element {
  const { isNarrow, isWide } = useBreakpoints();
  const minuteCells = minutes.map((cell, index) => (
    <View key={index} style={styles.cell}>
      {cell}
    </View>
  ));

  if (isNarrow) {
    return (
      <View style={[styles.container, styles.stack]}>
        {name && (
          <View style={styles.row}>
            <View style={styles.cell}>{name}</View>
            <View style={styles.narrowSources}>{sources}</View>
            {chevron}
          </View>
        )}
        {bar}
        {minutes.length > 0 && <View style={styles.row}>{minuteCells}</View>}
      </View>
    );
  }
  return (
    <View style={[styles.container, styles.row]}>
      <View style={[styles.nameColumn, styles.stack]}>
        {name}
        {!isWide && bar}
      </View>
      {isWide && <View style={styles.barColumn}>{bar}</View>}
      {minutes.length > 0 ? minuteCells : <View style={styles.blankCells} />}
      <View style={styles.sourceColumn}>{sources}</View>
      <View style={styles.chevronColumn}>{chevron}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  stack: { gap: 6, justifyContent: 'center' },
  cell: { flex: 1 },
  nameColumn: { flex: 2.8 },
  barColumn: { flex: 2.2 },
  blankCells: { flex: 6 },
  narrowSources: { maxWidth: '40%' },
  sourceColumn: { marginLeft: SPACING.md, width: 120 },
  chevronColumn: { width: 16 },
});
