import Copy from 'lucide-react-native/icons/copy';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { CopyPlanDialog } from '../components/classes/Plans/CopyPlanDialog';
import { PlanSummary } from '../components/classes/Plans/PlanSummary';
import { SegmentDialog } from '../components/classes/Plans/SegmentDialog';
import { SegmentList } from '../components/classes/Plans/SegmentList';
import { Button, type ButtonProps } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import type { SegmentDraft } from '../domain/plans/planForm';
import { MAX_SEGMENT_COUNT, type Segment } from '../domain/roster/schoolClass';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { useDialog } from '../hooks/useDialog';
import { useSchoolClass } from '../hooks/useRoster';
import { useRosterStore } from '../hooks/useStores';
import { SPACING } from '../theme';
import type { RootScreenProps } from '../types/navigation';
import { createId } from '../utils/createId';

export function PlansScreen({ navigation, route }: RootScreenProps<'Plans'>): JSX.Element {
  const { classId } = route.params;
  const { openDialog } = useDialog();
  const { isNarrow } = useBreakpoints();
  const { name, segments } = useSchoolClass(classId);
  const classes = useRosterStore(state => state.classes);
  const updateClass = useRosterStore(state => state.updateClass);
  const sourceClasses = classes.filter(other => other.id !== classId && other.segments.length > 0);

  function saveSegments(updatedSegments: Segment[]): void {
    updateClass(classId, { segments: updatedSegments });
  }

  function addSegment(draft: SegmentDraft): void {
    saveSegments([...segments, { id: createId(), ...draft }]);
  }

  const copyAction: ButtonProps = {
    label: 'Copy from a class',
    icon: Copy,
    variant: 'secondary',
    onPress: () =>
      openDialog(
        <CopyPlanDialog
          sourceClasses={sourceClasses}
          replacesPlan={segments.length > 0}
          onCopy={saveSegments}
        />,
      ),
  };
  const addAction: ButtonProps = {
    label: 'Add segment',
    icon: Plus,
    isDisabled: segments.length >= MAX_SEGMENT_COUNT,
    onPress: () => openDialog(<SegmentDialog onSubmit={addSegment} />),
  };

  return (
    <ScreenLayout
      title="Lesson plan"
      subtitle={`${name} · Saved as you go`}
      onBack={navigation.goBack}
      actions={sourceClasses.length > 0 ? [copyAction, addAction] : [addAction]}
      isScrollable
    >
      <View style={[styles.panes, !isNarrow && styles.sideBySide]}>
        <Card style={[styles.list, !isNarrow && styles.listPane]}>
          {segments.length > 0 ? (
            <SegmentList segments={segments} onChange={saveSegments} />
          ) : (
            <EmptyState
              icon={ListOrdered}
              title="No segments yet"
              message="Add timed parts, such as Warm-up and Small games. Without them, a lesson runs until you end it."
            >
              <Button {...addAction} label="Add the first segment" variant="accent" />
            </EmptyState>
          )}
        </Card>
        <PlanSummary segments={segments} style={!isNarrow && styles.summaryPane} />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panes: { gap: SPACING.md },
  sideBySide: { alignItems: 'flex-start', flexDirection: 'row' },
  list: { paddingVertical: SPACING.sm },
  listPane: { flex: 2 },
  summaryPane: { flex: 1 },
});
