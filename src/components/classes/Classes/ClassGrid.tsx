import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { SPACING } from '../../../theme';
import { EmptyState } from '../../ui/EmptyState';
import { ClassCard } from './ClassCard';

interface ClassGridProps {
  classes: SchoolClass[];
}

const MIN_COLUMN_WIDTH = 360;

export function ClassGrid({ classes }: ClassGridProps): JSX.Element {
  const { width } = useWindowDimensions();
  const columnCount = Math.max(Math.floor(width / MIN_COLUMN_WIDTH), 1);
  if (classes.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="No current classes"
        message="Create a new class, or bring back an archived one."
      />
    );
  }

  return (
    <View style={styles.grid}>
      {classes.map(schoolClass => (
        <View key={schoolClass.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <ClassCard schoolClass={schoolClass} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.sm },
  cell: { padding: SPACING.sm },
});
