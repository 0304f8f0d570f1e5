import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPresetPeriod, type Period, type PeriodPreset } from '../../../domain/results/period';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING } from '../../../theme';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ClassFilter } from '../ClassFilter';
import { PeriodDialog } from './PeriodDialog';

export interface TermFilter {
  classId?: string;
  preset: PeriodPreset | 'custom';
  period: Period;
}

interface TermFiltersProps {
  filter: TermFilter;
  onChange(filter: TermFilter): void;
}

const PERIOD_OPTIONS: { value: TermFilter['preset']; label: string }[] = [
  { value: 'last12Weeks', label: 'Last 12 weeks' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'last12Months', label: 'Last 12 months' },
  { value: 'custom', label: 'Custom' },
];

export function TermFilters({ filter, onChange }: TermFiltersProps): JSX.Element {
  const { isShort } = useBreakpoints();
  const { openDialog } = useDialog();

  function handleSelectPreset(preset: TermFilter['preset']): void {
    const setPeriod = (period: Period): void => onChange({ ...filter, preset, period });
    if (preset === 'custom') {
      openDialog(<PeriodDialog initialPeriod={filter.period} onSubmit={setPeriod} />);
    } else {
      setPeriod(getPresetPeriod(preset, Date.now()));
    }
  }

  return (
    <View style={[styles.filters, !isShort && styles.wrapping]}>
      <View style={isShort ? styles.shortPeriods : styles.periods}>
        <SegmentedControl
          accessibilityLabel="Period"
          options={PERIOD_OPTIONS}
          selectedValue={filter.preset}
          onSelect={handleSelectPreset}
          isScrollable
        />
      </View>
      <ClassFilter
        classId={filter.classId}
        onSelect={classId => onChange({ ...filter, classId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    columnGap: SPACING.xl,
    flexDirection: 'row',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  periods: { maxWidth: '100%' },
  shortPeriods: { flexShrink: 1, minWidth: '60%' },
});
