import type { Plan } from '../domain/plans/plan';
import type { SchoolClass } from '../domain/roster/schoolClass';
import { usePlanStore } from './useStores';

export function useClassPlan({ planId }: SchoolClass): Plan | undefined {
  return usePlanStore(state => state.items.find(({ id }) => id === planId));
}
