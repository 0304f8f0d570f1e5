import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Period } from '../../../domain/results/period';
import { useServices } from '../../../hooks/useAppStore';
import { useFormatters } from '../../../hooks/useFormatters';
import { getDayStart } from '../../../utils/calendar';
import { OptionGrid } from '../../ui/OptionGrid';

interface PeriodFieldsProps {
  /** As entered: the last day can be before the first. */
  dates: Period;
  onChange(dates: Period): void;
}

const FIELDS = ['firstDay', 'lastDay'] as const;
const FIELD_LABELS = { firstDay: 'First day', lastDay: 'Last day' };
/** The terms of the next school year can be saved in advance. */
const MAX_DAYS_AHEAD = 550;

export function PeriodFields({ dates, onChange }: PeriodFieldsProps): JSX.Element {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const [editedField, setEditedField] = useState<keyof Period>();

  return (
    <>
      <OptionGrid
        accessibilityLabel="Date to change"
        columnCount={2}
        options={FIELDS.map(field => ({
          id: field,
          title: FIELD_LABELS[field],
          detail: formatDate(dates[field]),
          isSelected: field === editedField,
          onPress: () => setEditedField(field),
        }))}
      />
      {editedField && (
        <View key={editedField} style={styles.picker}>
          <DatePicker
            accessibilityLabel={FIELD_LABELS[editedField]}
            date={dates[editedField]}
            maximumDate={getDayStart(Date.now(), MAX_DAYS_AHEAD)}
            onChange={date => onChange({ ...dates, [editedField]: date })}
            onClose={() => setEditedField(undefined)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
