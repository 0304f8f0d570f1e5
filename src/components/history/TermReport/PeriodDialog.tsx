import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPeriod, type Period } from '../../../domain/results/period';
import { useServices } from '../../../hooks/useAppStore';
import { useFormatters } from '../../../hooks/useFormatters';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { OptionGrid } from '../../ui/OptionGrid';

interface PeriodDialogProps {
  initialPeriod: Period;
  onSubmit(period: Period): void;
}

const FIELDS = ['firstDay', 'lastDay'] as const;
const FIELD_LABELS = { firstDay: 'First day', lastDay: 'Last day' };

export function PeriodDialog({ initialPeriod, onSubmit }: PeriodDialogProps): JSX.Element {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const [dates, setDates] = useState(initialPeriod);
  const [editedField, setEditedField] = useState<keyof Period>();

  return (
    <ConfirmDialog
      title="Choose the dates"
      confirmLabel="Show report"
      onConfirm={() => onSubmit(createPeriod(dates.firstDay, dates.lastDay))}
    >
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
            maximumDate={Date.now()}
            onChange={date => setDates({ ...dates, [editedField]: date })}
            onClose={() => setEditedField(undefined)}
          />
        </View>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
