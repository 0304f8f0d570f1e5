import Target from 'lucide-react-native/icons/target';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_SESSION_MS, getPlannedMinutes } from '../../../domain/plans/plan';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { getClassTargetMinutes, sumTargets } from '../../../domain/roster/target';
import { useClassPlan } from '../../../hooks/useClassPlan';
import { useDialog } from '../../../hooks/useDialog';
import { useRosterStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { MINUTE_MS } from '../../../utils/time';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { describeGoal } from './describeClass';
import { EditableCard } from './EditableCard';
import { GoalDialog } from './GoalDialog';

interface GoalCardProps {
  schoolClass: SchoolClass;
  studentCount: number;
}

export function GoalCard({ schoolClass, studentCount }: GoalCardProps): JSX.Element {
  const classId = schoolClass.id;
  const segments = useClassPlan(schoolClass)?.segments ?? [];
  const { openDialog } = useDialog();
  const updateClass = useRosterStore(state => state.updateClass);
  const sessionMinutes = getPlannedMinutes(segments) || DEFAULT_SESSION_MS / MINUTE_MS;
  const suggestedMinutes = sumTargets([
    studentCount * getClassTargetMinutes(schoolClass, segments),
  ]);
  const { mvpaGoalMinutes = suggestedMinutes } = schoolClass;

  const saveGoal = (minutes?: number): void => updateClass(classId, { mvpaGoalMinutes: minutes });

  return (
    <EditableCard
      title="Class MVPA goal"
      editLabel="Edit goal"
      onEdit={() => openDialog(<GoalDialog goalMinutes={mvpaGoalMinutes} onSubmit={saveGoal} />)}
    >
      <View>
        <AppText variant="display">{mvpaGoalMinutes} min</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeGoal(mvpaGoalMinutes, studentCount, sessionMinutes)}
        </AppText>
      </View>
      {studentCount > 0 && suggestedMinutes !== mvpaGoalMinutes && (
        <View style={styles.suggestion}>
          <Button
            label={`Use suggested ${suggestedMinutes} min`}
            icon={Target}
            variant="accent"
            onPress={() => saveGoal(undefined)}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            {describeGoal(suggestedMinutes, studentCount, sessionMinutes)}
          </AppText>
        </View>
      )}
    </EditableCard>
  );
}

const styles = StyleSheet.create({
  suggestion: { gap: SPACING.sm, marginTop: SPACING.xs },
});
