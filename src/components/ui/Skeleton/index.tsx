import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../../theme';

interface SkeletonProps {
  rowCount: number;
  rowHeight: number;
}

/** Grey rows that reserve the space of content while it loads. */
export function Skeleton({ rowCount, rowHeight }: SkeletonProps): JSX.Element {
  const { colors } = useTheme();
  const rowStyle = [styles.row, { backgroundColor: colors.muted, height: rowHeight }];
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={rowStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { borderRadius: RADII.md },
});
