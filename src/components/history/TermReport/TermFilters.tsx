import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SelectedPeriod } from '../../../domain/results/period';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { ClassFilter } from '../ClassFilter';
import { PeriodFilter } from '../PeriodFilter';

export interface TermFilter {
  /** Undefined selects all classes. */
  classId?: string;
  period: SelectedPeriod;
}

interface TermFiltersProps {
  filter: TermFilter;
  onChange(filter: TermFilter): void;
}

export function TermFilters({ filter, onChange }: TermFiltersProps): JSX.Element {
  const { isShort } = useBreakpoints();

  return (
    <View style={isShort ? styles.row : styles.column}>
      <View style={isShort && styles.rowPeriods}>
        <PeriodFilter period={filter.period} onSelect={period => onChange({ ...filter, period })} />
      </View>
      <ClassFilter
        classId={filter.classId}
        onSelect={classId => onChange({ ...filter, classId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xl },
  rowPeriods: { flexShrink: 1, minWidth: '60%' },
});
