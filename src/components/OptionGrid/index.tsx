import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { OptionButton, type OptionButtonProps } from './OptionButton';

export interface GridOption extends OptionButtonProps {
  id: string;
}

interface OptionGridProps {
  accessibilityLabel: string;
  columnCount: number;
  options: GridOption[];
}

/** A single choice among options that each have a title and a line of detail. */
export function OptionGrid({
  accessibilityLabel,
  columnCount,
  options,
}: OptionGridProps): JSX.Element {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {options.map(({ id, ...option }) => (
        <View key={id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <OptionButton {...option} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
