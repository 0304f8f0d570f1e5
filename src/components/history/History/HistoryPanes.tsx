import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { Card } from '../../ui/Card';
import { DeferredContent } from '../../ui/DeferredContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ClassFilter } from '../ClassFilter';
import { SessionList } from './SessionList';
import { StudentList } from './StudentList';

interface HistoryPanesProps {
  classId?: string;
  onSelectClass(classId?: string): void;
}

type Pane = 'sessions' | 'students';

const PANE_OPTIONS: { value: Pane; label: string }[] = [
  { value: 'sessions', label: 'Lessons' },
  { value: 'students', label: 'Students' },
];

/** Sessions beside students on a wide screen, and one of them at a time otherwise. */
export function HistoryPanes({ classId, onSelectClass }: HistoryPanesProps): JSX.Element {
  const { isNarrow, isWide } = useBreakpoints();
  const [pane, setPane] = useState<Pane>('sessions');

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
        {(isWide || pane === 'sessions') && (
          <Card style={[styles.pane, styles.sessionPane]}>
            <SessionList key={classId} classId={classId} />
          </Card>
        )}
        {(isWide || pane === 'students') && (
          <Card style={styles.pane}>
            <DeferredContent>
              <StudentList classId={classId} />
            </DeferredContent>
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
  sessionPane: { flex: 2.6 },
});
