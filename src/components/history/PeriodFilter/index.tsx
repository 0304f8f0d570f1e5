import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getPresetPeriod,
  type PeriodPreset,
  type SelectedPeriod,
} from '../../../domain/results/period';
import { getDefaultPeriod, getTermPeriod, type Term } from '../../../domain/results/term';
import { useDialog } from '../../../hooks/useDialog';
import { useTermStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { compareText } from '../../../utils/text';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { PeriodDialog } from './PeriodDialog';

interface PeriodFilterProps {
  /** Undefined selects "All lessons". */
  period?: SelectedPeriod;
  onSelect(period: SelectedPeriod): void;
  /** Adds the option "All lessons". */
  onSelectAll?(): void;
}

const PRESET_OPTIONS: { value: PeriodPreset; label: string }[] = [
  { value: 'last12Weeks', label: 'Last 12 weeks' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'last12Months', label: 'Last 12 months' },
];
const ALL_OPTION = { value: 'all', label: 'All lessons' };
const CUSTOM_OPTION = { value: 'custom', label: 'Custom' };

/** The saved terms, the preset periods and custom dates. */
export function PeriodFilter({ period, onSelect, onSelectAll }: PeriodFilterProps): JSX.Element {
  const { openDialog } = useDialog();
  const terms = useTermStore(state => state.items);
  const selectedTerm = terms.find(({ id }) => id === period?.id);
  const termOptions = [...terms]
    .sort((left, right) => compareText(right.firstDate, left.firstDate))
    .map(({ id, name }) => ({ value: id, label: name }));

  function openPeriodDialog(term?: Term): void {
    const initialPeriod = period ?? getDefaultPeriod(terms, Date.now());
    openDialog(<PeriodDialog term={term} initialPeriod={initialPeriod} onSelect={onSelect} />);
  }

  function handleSelect(id: string): void {
    const term = terms.find(item => item.id === id);
    const preset = PRESET_OPTIONS.find(({ value }) => value === id);
    if (term) {
      onSelect(getTermPeriod(term));
    } else if (preset) {
      onSelect({ id, ...getPresetPeriod(preset.value, Date.now()) });
    } else if (id === ALL_OPTION.value) {
      onSelectAll?.();
    } else {
      openPeriodDialog();
    }
  }

  return (
    <View style={styles.filter}>
      <View style={styles.options}>
        <SegmentedControl
          accessibilityLabel="Period"
          options={[
            ...(onSelectAll ? [ALL_OPTION] : []),
            ...termOptions,
            ...PRESET_OPTIONS,
            CUSTOM_OPTION,
          ]}
          selectedValue={period?.id ?? ALL_OPTION.value}
          onSelect={handleSelect}
          isScrollable
        />
      </View>
      {selectedTerm && (
        <IconButton
          icon={Pencil}
          accessibilityLabel={`Edit ${selectedTerm.name}`}
          onPress={() => openPeriodDialog(selectedTerm)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  options: { flexShrink: 1 },
});
