import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../../domain/plans/plan';
import { usePlanTotals } from '../../../hooks/queries/usePlanTotals';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { usePlanStore } from '../../../hooks/useStores';
import { RADII, SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { describePlanResults } from './describePlan';

interface PlanListProps {
  currentPlan: Plan | undefined;
  selectedPlan: Plan | undefined;
  onSelect(planId: string | undefined): void;
}

/** Every plan, then "No plan". On a narrow screen they are chips. */
export function PlanList({ currentPlan, selectedPlan, onSelect }: PlanListProps): JSX.Element {
  const { colors } = useTheme();
  const { isNarrow, isWide } = useBreakpoints();
  const plans = usePlanStore(state => state.items);
  const { data: sessionsByPlan } = usePlanTotals();
  const selectedStyle = { backgroundColor: colors.accentSoft, borderColor: colors.primary };
  const options = [
    ...plans.map(plan => ({
      value: plan.id,
      label: plan.name,
      detail: describePlanResults(plan, sessionsByPlan?.get(plan.id)),
    })),
    { value: undefined, label: 'No plan', detail: 'An open-ended lesson' },
  ];

  if (isNarrow) {
    return (
      <SegmentedControl
        accessibilityLabel="Plans"
        options={options}
        selectedValue={selectedPlan?.id}
        onSelect={onSelect}
      />
    );
  }
  return (
    <Card role="radiogroup" aria-label="Plans" style={[styles.card, isWide && styles.wideCard]}>
      {options.map(({ value, label, detail }) => (
        <AppPressable
          key={String(value)}
          role="radio"
          aria-checked={value === selectedPlan?.id}
          onPress={() => onSelect(value)}
          style={[
            styles.option,
            { borderColor: colors.card },
            value === selectedPlan?.id && selectedStyle,
          ]}
        >
          <View style={styles.text}>
            <AppText variant="bodyStrong">{label}</AppText>
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          </View>
          {value === currentPlan?.id && <Check color={colors.text} size={20} />}
        </AppPressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, width: 260 },
  wideCard: { width: 340 },
  option: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 2,
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.compact,
  },
  text: { flex: 1 },
});
