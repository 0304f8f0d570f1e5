import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { useClassPlan } from '../../../hooks/useClassPlan';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { getPlanTitle } from '../Plans/describePlan';

interface PlanLinkProps {
  schoolClass: SchoolClass;
}

/** Names the class's current plan, and leads to the choice of another. */
export function PlanLink({ schoolClass }: PlanLinkProps): JSX.Element {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const title = getPlanTitle(useClassPlan(schoolClass));

  return (
    <AppPressable
      aria-label={`Plan for ${schoolClass.name}: ${title}`}
      onPress={() => navigation.navigate('Plans', { classId: schoolClass.id })}
      style={[styles.link, { backgroundColor: colors.muted }]}
    >
      <ListOrdered color={colors.text} size={18} />
      <AppText variant="captionStrong" style={styles.title}>
        {title}
      </AppText>
      <ChevronRight color={colors.textSecondary} size={18} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    borderRadius: RADII.md,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.compact,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
