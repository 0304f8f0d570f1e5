import { useState, type JSX } from 'react';
import type { Plan } from '../../../domain/plans/plan';
import { getUniquePlanName } from '../../../domain/plans/planForm';
import { STARTER_PLANS } from '../../../domain/plans/starterPlans';
import { usePlanStore } from '../../../hooks/useStores';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { OptionGrid, type GridOption } from '../../ui/OptionGrid';
import { formatPlanLength } from './describePlan';
import { usePlanNameForm } from './usePlanNameForm';

interface NewPlanDialogProps {
  onSubmit(plan: Omit<Plan, 'id'>): void;
}

export function NewPlanDialog({ onSubmit }: NewPlanDialogProps): JSX.Element {
  const plans = usePlanStore(state => state.items);
  const form = usePlanNameForm();
  const [starterPlan, setStarterPlan] = useState<Plan>();
  const suggestName = (plan?: Plan): string => (plan ? getUniquePlanName(plan.name, plans) : '');

  function handleSelect(plan?: Plan): void {
    if (['', suggestName(starterPlan)].includes(form.getValues('name'))) {
      form.reset({ name: suggestName(plan) });
    }
    setStarterPlan(plan);
  }

  const options = [undefined, ...STARTER_PLANS].map((plan): GridOption => ({
    id: plan?.id ?? 'empty',
    title: plan?.name ?? 'Empty',
    detail: plan ? formatPlanLength(plan) : 'Build your own',
    isSelected: plan === starterPlan,
    onPress: () => handleSelect(plan),
  }));

  return (
    <FormDialog
      form={form}
      title="New plan"
      message="Start empty, or copy a starter plan."
      submitLabel="Create plan"
      onSubmit={({ name }) => onSubmit({ name, segments: starterPlan?.segments ?? [] })}
    >
      <OptionGrid accessibilityLabel="Start from" columnCount={2} options={options} />
      <FormField control={form.control} name="name" label="Plan name" autoFocus />
    </FormDialog>
  );
}
