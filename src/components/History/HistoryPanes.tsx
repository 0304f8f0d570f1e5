import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { SPACING } from '../../theme';
import { Card } from '../Card';
import { ClassFilter } from '../ClassFilter';
import { SegmentedControl } from '../SegmentedControl';
import { LessonList } from './LessonList';
import { StudentList } from './StudentList';

interface HistoryPanesProps {
  classId?: string;
  onSelectClass(classId?: string): void;
}

type Pane = 'lessons' | 'students';

const PANE_OPTIONS: { value: Pane; label: string }[] = [
  { value: 'lessons', label: 'Lessons' },
  { value: 'students', label: 'Students' },
];

/** Lessons beside students on a wide screen, and one of them at a time otherwise. */
export function HistoryPanes({ classId, onSelectClass }: HistoryPanesProps): JSX.Element {
  const { isNarrow, isWide } = useBreakpoints();
  const [pane, setPane] = useState<Pane>('lessons');

  return (
    <>
      <View style={isNarrow ? styles.filterColumn : styles.filterRow}>
        {!isWide && (
          <View>
            <SegmentedControl
              accessibilityLabel="List"
              options={PANE_OPTIONS}
              selectedValue={pane}
              onSelect={setPane}
            />
          </View>
        )}
        <ClassFilter classId={classId} onSelect={onSelectClass} />
      </View>
      <View style={styles.panes}>
        {(isWide || pane === 'lessons') && (
          <Card style={[styles.pane, styles.lessonPane]}>
            <LessonList key={classId} classId={classId} />
          </Card>
        )}
        {(isWide || pane === 'students') && (
          <Card style={styles.pane}>
            <StudentList classId={classId} />
          </Card>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  filterColumn: { gap: SPACING.sm },
  filterRow: { flexDirection: 'row', gap: SPACING.xl, justifyContent: 'space-between' },
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  pane: { flex: 1, overflow: 'hidden', padding: 0 },
  lessonPane: { flex: 2.6 },
});
