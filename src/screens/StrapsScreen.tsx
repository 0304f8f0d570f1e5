import { useCallback, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { BluetoothBanner } from '../components/straps/BluetoothBanner';
import { useStrapCheckAction } from '../components/straps/StrapCheck/useStrapCheckAction';
import { StrapList } from '../components/straps/Straps/StrapList';
import { useRosterOrderAction } from '../components/straps/Straps/useRosterOrderAction';
import { useSelectedClass } from '../components/straps/Straps/useSelectedClass';
import { useStrapDiscovery } from '../components/straps/Straps/useStrapDiscovery';
import { WearerDialog } from '../components/straps/Straps/WearerDialog';
import { WearerPane } from '../components/straps/Straps/WearerPane';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import type { Strap } from '../domain/straps/strap';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { useDialog } from '../hooks/useDialog';
import { useStudentStraps } from '../hooks/useStudentStraps';
import { SPACING } from '../theme';

export function StrapsScreen(): JSX.Element {
  const { openDialog } = useDialog();
  const { isShort, isCompact } = useBreakpoints();
  const { straps, statusText } = useStrapDiscovery();
  const { classes, classId, selectClass } = useSelectedClass();
  const entries = useStudentStraps(classId);
  const rosterOrderAction = useRosterOrderAction(straps, classId);
  const strapCheckAction = useStrapCheckAction();
  const [selectedStrapId, setSelectedStrapId] = useState<string>();
  const selectedStrap = straps.find(strap => strap.id === selectedStrapId);
  const hasTwoPanes = !isCompact;

  const handleSelectStrap = useCallback(
    (strap: Strap) => {
      setSelectedStrapId(strap.id);
      if (!hasTwoPanes) {
        openDialog(<WearerDialog strap={strap} classId={classId} />);
      }
    },
    [classId, hasTwoPanes, openDialog],
  );

  const controls = (
    <>
      <BluetoothBanner />
      {classId !== undefined && (
        <SegmentedControl
          accessibilityLabel="Class"
          options={classes.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={classId}
          onSelect={selectClass}
          isScrollable
        />
      )}
    </>
  );

  // A short window has no height for fixed controls, so they scroll with the list.
  return (
    <ScreenLayout
      title="Straps"
      subtitle={statusText}
      actions={rosterOrderAction ? [strapCheckAction, rosterOrderAction] : [strapCheckAction]}
    >
      {!isShort && controls}
      <View style={styles.panes}>
        <StrapList
          straps={straps}
          entries={entries}
          selectedStrapId={selectedStrapId}
          onSelect={handleSelectStrap}
          header={isShort ? controls : undefined}
        />
        {hasTwoPanes && <WearerPane strap={selectedStrap} classId={classId} />}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.md },
});
