import { useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface ClassPanesProps {
  rosterPane: ReactNode;
  setupPane: ReactNode;
}

const PANE_OPTIONS = [
  { value: 'roster', label: 'Students' },
  { value: 'setup', label: 'Plan, goal and zones' },
] as const;

/** A narrow window shows one pane at a time, so that the set-up is never below 60 rows. */
export function ClassPanes({ rosterPane, setupPane }: ClassPanesProps): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const [selectedPane, setSelectedPane] = useState<'roster' | 'setup'>('roster');

  if (isNarrow) {
    return (
      <>
        <SegmentedControl
          accessibilityLabel="Section"
          options={PANE_OPTIONS}
          selectedValue={selectedPane}
          onSelect={setSelectedPane}
        />
        {selectedPane === 'roster' ? rosterPane : setupPane}
      </>
    );
  }
  return (
    <View style={styles.panes}>
      <View style={styles.rosterPane}>{rosterPane}</View>
      <View style={styles.setupPane}>{setupPane}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  rosterPane: { flex: 1 },
  // With `flex`, Yoga would add the pane's share of the row to `minWidth`.
  setupPane: { minWidth: 300, width: '33%' },
});
