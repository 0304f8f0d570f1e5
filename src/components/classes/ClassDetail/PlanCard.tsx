import { useNavigation } from '@react-navigation/native';
import { Fragment, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPlannedMinutes } from '../../../domain/plans/plan';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { useClassPlan } from '../../../hooks/useClassPlan';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Divider } from '../../ui/Divider';
import { EditableCard } from './EditableCard';

interface PlanCardProps {
  schoolClass: SchoolClass;
}

export function PlanCard({ schoolClass }: PlanCardProps): JSX.Element {
  const classId = schoolClass.id;
  const plan = useClassPlan(schoolClass);
  const segments = plan?.segments ?? [];
  const navigation = useNavigation();
  const hasPlan = segments.length > 0;

  return (
    <EditableCard
      title={hasPlan ? `Lesson plan · ${getPlannedMinutes(segments)} min` : 'Lesson plan'}
      editLabel="Edit lesson plan"
      onEdit={() => navigation.navigate('Plans', { classId })}
    >
      {plan && (
        <AppText variant="captionStrong" color="textSecondary">
          {plan.name}
        </AppText>
      )}
      {hasPlan ? (
        <View style={styles.rows}>
          {segments.map((segment, index) => (
            <Fragment key={segment.id}>
              {index > 0 && <Divider />}
              <View accessible style={styles.row}>
                <AppText style={styles.name}>{segment.name}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {getPlannedMinutes([segment])} min
                </AppText>
              </View>
            </Fragment>
          ))}
        </View>
      ) : (
        <AppText variant="caption" color="textSecondary">
          No segments yet, so a lesson runs until you end it.
        </AppText>
      )}
    </EditableCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: -SPACING.sm },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.compact,
  },
  name: { flex: 1 },
});
