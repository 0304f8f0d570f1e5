import Plus from 'lucide-react-native/icons/plus';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { NewPlanDialog } from '../components/classes/Plans/NewPlanDialog';
import { PlanHeader } from '../components/classes/Plans/PlanHeader';
import { PlanList } from '../components/classes/Plans/PlanList';
import { SegmentEditor } from '../components/classes/Plans/SegmentEditor';
import type { ButtonProps } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import type { Plan, Segment } from '../domain/plans/plan';
import { useAction } from '../hooks/mutations/useAction';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { useClassPlan } from '../hooks/useClassPlan';
import { useDialog } from '../hooks/useDialog';
import { useRunningClassId } from '../hooks/useLiveSession';
import { useSchoolClass } from '../hooks/useRoster';
import { usePlanStore } from '../hooks/useStores';
import { addPlan } from '../store/actions/plans';
import { SPACING } from '../theme';
import type { RootScreenProps } from '../types/navigation';

export function PlansScreen({ navigation, route }: RootScreenProps<'Plans'>): JSX.Element {
  const { openDialog } = useDialog();
  const { isNarrow } = useBreakpoints();
  const schoolClass = useSchoolClass(route.params.classId);
  const currentPlan = useClassPlan(schoolClass);
  const [selectedId, setSelectedId] = useState(currentPlan?.id);
  const plan = usePlanStore(state => state.items.find(({ id }) => id === selectedId));
  const savePlan = usePlanStore(state => state.saveItem);
  const runAddition = useAction(addPlan);
  const isSessionRunning = useRunningClassId() !== undefined;

  function handleAdd(fields: Omit<Plan, 'id'>): void {
    setSelectedId(runAddition(fields, schoolClass.id).id);
  }

  function handleSegmentsChange(segments: Segment[]): void {
    if (plan) {
      savePlan({ ...plan, segments });
    } else {
      handleAdd({ name: `${schoolClass.name} plan`, segments });
    }
  }

  const newAction: ButtonProps = {
    label: 'New plan',
    icon: Plus,
    variant: 'secondary',
    onPress: () => openDialog(<NewPlanDialog onSubmit={handleAdd} />),
  };

  return (
    <ScreenLayout
      title="Lesson plans"
      subtitle={
        isSessionRunning
          ? 'Changes apply from the next lesson'
          : `Choose the plan for ${schoolClass.name}`
      }
      onBack={navigation.goBack}
      actions={[newAction]}
      isScrollable
    >
      <View style={[styles.panes, !isNarrow && styles.sideBySide]}>
        <PlanList currentPlan={currentPlan} selectedPlan={plan} onSelect={setSelectedId} />
        <Card style={[styles.editor, !isNarrow && styles.editorPane]}>
          <PlanHeader schoolClass={schoolClass} plan={plan} onDuplicate={handleAdd} />
          <SegmentEditor
            segments={plan?.segments ?? []}
            zoneNames={schoolClass.zoneNames}
            onChange={handleSegmentsChange}
          />
        </Card>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panes: { gap: SPACING.md },
  sideBySide: { alignItems: 'flex-start', flexDirection: 'row' },
  editor: { gap: SPACING.compact },
  editorPane: { flex: 1 },
});
