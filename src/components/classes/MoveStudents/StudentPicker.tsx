import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../../domain/roster/student';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { Checkbox } from '../../ui/Checkbox';
import { PickerSection } from './PickerSection';

interface StudentPickerProps {
  roster: Student[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  /** Options for the selection. They are above the students, so that no scrolling is needed. */
  children: ReactNode;
}

export function StudentPicker({
  roster,
  selectedIds,
  onChange,
  children,
}: StudentPickerProps): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const action =
    selectedIds.length === roster.length
      ? { label: 'Select none', onPress: () => onChange([]) }
      : { label: 'Select all', onPress: () => onChange(roster.map(({ id }) => id)) };

  return (
    <PickerSection title="Who moves?" action={action}>
      {children}
      <View style={styles.grid}>
        {roster.map(({ id, displayName }) => (
          <Checkbox
            key={id}
            label={displayName}
            isChecked={selectedIds.includes(id)}
            onChange={isChecked =>
              onChange(
                isChecked ? [...selectedIds, id] : selectedIds.filter(otherId => otherId !== id),
              )
            }
            style={isNarrow ? styles.halfWidth : styles.thirdWidth}
          />
        ))}
      </View>
    </PickerSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  halfWidth: { width: '50%' },
  thirdWidth: { width: '33.3%' },
});
