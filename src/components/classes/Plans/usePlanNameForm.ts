import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import type { Plan } from '../../../domain/plans/plan';
import { createPlanNameSchema } from '../../../domain/plans/planForm';
import { usePlanStore } from '../../../hooks/useStores';

/** The form for the name of `plan`, or of a new plan. */
export function usePlanNameForm(plan?: Plan): UseFormReturn<{ name: string }> {
  const otherPlans = usePlanStore(state => state.items).filter(({ id }) => id !== plan?.id);
  return useForm({
    resolver: zodResolver(z.object({ name: createPlanNameSchema(otherPlans) })),
    defaultValues: { name: plan?.name ?? '' },
  });
}
