import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRosterStore } from '../../../hooks/useStores';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface ClassFilterProps {
  /** Undefined selects all classes. */
  classId?: string;
  onSelect(classId?: string): void;
}

/** Hidden while there is only one class. */
export function ClassFilter({ classId, onSelect }: ClassFilterProps): JSX.Element | null {
  const classes = useRosterStore(state => state.classes);
  if (classes.length < 2) {
    return null;
  }
  return (
    <View style={styles.filter}>
      <SegmentedControl
        accessibilityLabel="Class"
        options={[
          { value: undefined, label: 'All classes' },
          ...classes.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        selectedValue={classId}
        onSelect={onSelect}
        isScrollable
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { flexShrink: 1, maxWidth: '100%' },
});
