import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../../domain/plans/plan';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { useAction } from '../../../hooks/mutations/useAction';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useActiveClasses } from '../../../hooks/useRoster';
import { useNoticeStore } from '../../../hooks/useStores';
import { assignPlans } from '../../../store/actions/plans';
import { SPACING } from '../../../theme';
import { truncateMiddle } from '../../../utils/text';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { describePlanUsers, getPlanTitle } from './describePlan';
import { PlanMenuDialog } from './PlanMenuDialog';

interface PlanHeaderProps {
  schoolClass: SchoolClass;
  plan: Plan | undefined;
  onDuplicate(plan: Plan): void;
}

const MAX_CLASS_NAME_LENGTH = 16;

export function PlanHeader({ schoolClass, plan, onDuplicate }: PlanHeaderProps): JSX.Element {
  const { openDialog } = useDialog();
  const { isWide, isNarrow } = useBreakpoints();
  const classes = useActiveClasses();
  const runAssignment = useAction(assignPlans);
  const showToast = useNoticeStore(state => state.showToast);
  const users = classes.filter(({ planId }) => planId === plan?.id);
  const isCurrent = users.includes(schoolClass);
  const className = truncateMiddle(schoolClass.name, MAX_CLASS_NAME_LENGTH);

  function handleUse(changedClasses: SchoolClass[], subject: string): void {
    runAssignment(changedClasses.map(({ id }) => ({ id, planId: plan?.id })));
    showToast(`${plan?.name ?? 'No plan'} is set for ${subject}`, {
      label: 'Undo',
      onPress: () => runAssignment(changedClasses),
    });
  }

  const buttons = (
    <View style={styles.buttons}>
      {classes.length > 1 && (
        <Button
          label="Use for all classes"
          variant="secondary"
          icon={isNarrow ? undefined : Users}
          isCompact={isNarrow}
          isDisabled={users.length === classes.length}
          onPress={() => handleUse(classes, 'all classes')}
          style={styles.button}
        />
      )}
      <Button
        label={isCurrent ? `In use for ${className}` : `Use for ${className}`}
        icon={Check}
        isCompact={isNarrow}
        isDisabled={isCurrent}
        onPress={() => handleUse([schoolClass], schoolClass.name)}
        style={styles.button}
      />
    </View>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {getPlanTitle(plan)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {plan ? describePlanUsers(users) : 'A lesson runs until you end it'}
          </AppText>
        </View>
        {isWide && buttons}
        {plan && (
          <IconButton
            icon={EllipsisVertical}
            accessibilityLabel={`More for ${plan.name}`}
            onPress={() =>
              openDialog(
                <PlanMenuDialog plan={plan} users={users} onDuplicate={() => onDuplicate(plan)} />,
              )
            }
          />
        )}
      </View>
      {!isWide && buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.compact },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1, minWidth: 180 },
  buttons: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
