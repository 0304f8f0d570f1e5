import Target from 'lucide-react-native/icons/target';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getSessionMinutes,
  suggestGoalMinutes,
  type SchoolClass,
} from '../../../domain/roster/schoolClass';
import { useDialog } from '../../../hooks/useDialog';
import { useRosterStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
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
  const { id: classId, mvpaGoalMinutes, segments } = schoolClass;
  const { openDialog } = useDialog();
  const updateClass = useRosterStore(state => state.updateClass);
  const sessionMinutes = getSessionMinutes(segments);
  const suggestedMinutes = suggestGoalMinutes(studentCount, segments);

  const saveGoal = (minutes: number): void => updateClass(classId, { mvpaGoalMinutes: minutes });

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
            onPress={() => saveGoal(suggestedMinutes)}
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
