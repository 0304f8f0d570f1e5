import Target from 'lucide-react-native/icons/target';
import type { JSX } from 'react';
import { View } from 'react-native';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { getClassTargetMinutes, sumTargets } from '../../../domain/roster/target';
import { useClassPlan } from '../../../hooks/useClassPlan';
import { useDialog } from '../../../hooks/useDialog';
import { useRoster } from '../../../hooks/useRoster';
import { useRosterStore } from '../../../hooks/useStores';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { describeGoal } from './describeClass';
import { EditableCard } from './EditableCard';
import { GoalDialog } from './GoalDialog';

interface GoalCardProps {
  schoolClass: SchoolClass;
}

export function GoalCard({ schoolClass }: GoalCardProps): JSX.Element {
  const { id: classId, mvpaGoalMinutes } = schoolClass;
  const { openDialog } = useDialog();
  const updateClass = useRosterStore(state => state.updateClass);
  const roster = useRoster(classId);
  const classTargetMinutes = getClassTargetMinutes(
    schoolClass,
    useClassPlan(schoolClass)?.segments ?? [],
  );
  const targetsMinutes = roster.map(student => student.targetMinutes ?? classTargetMinutes);

  return (
    <EditableCard
      title="Class MVPA goal"
      editLabel="Edit goal"
      onEdit={() => openDialog(<GoalDialog schoolClass={schoolClass} />)}
    >
      <View>
        <AppText variant="display">{mvpaGoalMinutes ?? sumTargets(targetsMinutes)} min</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeGoal(classTargetMinutes, mvpaGoalMinutes !== undefined)}
        </AppText>
      </View>
      {mvpaGoalMinutes !== undefined && (
        <Button
          label="Fit it to the class"
          icon={Target}
          variant="secondary"
          onPress={() => updateClass(classId, { mvpaGoalMinutes: undefined })}
        />
      )}
    </EditableCard>
  );
}
