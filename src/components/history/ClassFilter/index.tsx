import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { sortArchivedLast } from '../../../domain/results/termReport';
import { isArchived, type SchoolClass } from '../../../domain/roster/schoolClass';
import { useRosterStore } from '../../../hooks/useStores';
import { truncateMiddle } from '../../../utils/text';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface ClassFilterProps {
  /** Undefined selects all classes. */
  classId?: string;
  onSelect(classId?: string): void;
}

/** With its suffix, the label is not shortened again. */
const MAX_ARCHIVED_NAME_LENGTH = 15;

/** Hidden while there is only one class. Archived classes are last. */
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
          ...sortArchivedLast(classes).map(item => ({
            value: item.id,
            label: getClassLabel(item),
          })),
        ]}
        selectedValue={classId}
        onSelect={onSelect}
        isScrollable
      />
    </View>
  );
}

function getClassLabel(schoolClass: SchoolClass): string {
  return isArchived(schoolClass)
    ? `${truncateMiddle(schoolClass.name, MAX_ARCHIVED_NAME_LENGTH)} (archived)`
    : schoolClass.name;
}

const styles = StyleSheet.create({
  filter: { flexShrink: 1, maxWidth: '100%' },
});
