import type { Segment } from '../../domain/plans/plan';
import type { SchoolClass } from '../../domain/roster/schoolClass';
import { createId } from '../../utils/createId';
import type { AppStores } from '../AppStores';

/** Replaces the segments of the class's plan. A class without a plan gets a new one. */
export function saveClassSegments(
  { database, planStore, rosterStore }: AppStores,
  schoolClass: SchoolClass,
  segments: Segment[],
): void {
  const { items: plans, saveItem: savePlan } = planStore.getState();
  const plan = plans.find(({ id }) => id === schoolClass.planId) ?? {
    id: createId(),
    name: `${schoolClass.name} plan`,
  };
  database.runTransaction(() => {
    savePlan({ ...plan, segments });
    rosterStore.getState().updateClass(schoolClass.id, { planId: plan.id });
  });
}
