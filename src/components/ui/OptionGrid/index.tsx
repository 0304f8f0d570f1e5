import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { OptionButton, type OptionButtonProps } from './OptionButton';

export interface GridOption extends Omit<OptionButtonProps, 'role'> {
  id: string;
}

interface OptionGridProps {
  accessibilityLabel: string;
  optionRole?: OptionButtonProps['role'];
  columnCount: number;
  options: GridOption[];
}

/** A choice among options that each have a title and a line of detail. */
export function OptionGrid({
  accessibilityLabel,
  optionRole = 'radio',
  columnCount,
  options,
}: OptionGridProps): JSX.Element {
  return (
    <View
      role={optionRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={accessibilityLabel}
      style={styles.grid}
    >
      {options.map(({ id, ...option }) => (
        <View key={id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <OptionButton role={optionRole} {...option} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
