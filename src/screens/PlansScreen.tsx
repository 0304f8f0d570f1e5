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
import { MAX_SEGMENT_COUNT, type Segment } from '../domain/plans/plan';
import type { SegmentDraft } from '../domain/plans/planForm';
import { useAction } from '../hooks/mutations/useAction';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { useClassPlan } from '../hooks/useClassPlan';
import { useDialog } from '../hooks/useDialog';
import { useSchoolClass } from '../hooks/useRoster';
import { usePlanStore } from '../hooks/useStores';
import { saveClassSegments } from '../store/actions/plans';
import { SPACING } from '../theme';
import type { RootScreenProps } from '../types/navigation';
import { createId } from '../utils/createId';

export function PlansScreen({ navigation, route }: RootScreenProps<'Plans'>): JSX.Element {
  const { classId } = route.params;
  const { openDialog } = useDialog();
  const { isNarrow } = useBreakpoints();
  const schoolClass = useSchoolClass(classId);
  const { name, planId } = schoolClass;
  const segments = useClassPlan(schoolClass)?.segments ?? [];
  const plans = usePlanStore(state => state.items);
  const savePlan = useAction(saveClassSegments);
  const sourcePlans = plans.filter(other => other.id !== planId && other.segments.length > 0);

  function saveSegments(updatedSegments: Segment[]): void {
    savePlan(schoolClass, updatedSegments);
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
          sourcePlans={sourcePlans}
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
      actions={sourcePlans.length > 0 ? [copyAction, addAction] : [addAction]}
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
