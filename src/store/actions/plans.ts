import type { Plan } from '../../domain/plans/plan';
import { getUniquePlanName } from '../../domain/plans/planForm';
import type { SchoolClass } from '../../domain/roster/schoolClass';
import { createId } from '../../utils/createId';
import type { AppStores } from '../AppStores';

/** Adds a plan under a unique name. The class `classId` uses it if it has no plan yet. */
export function addPlan(
  { database, planStore, rosterStore }: AppStores,
  { name, segments }: Omit<Plan, 'id'>,
  classId: string,
): Plan {
  const { items: plans, saveItem: savePlan } = planStore.getState();
  const { classes, updateClass } = rosterStore.getState();
  const plan = { id: createId(), name: getUniquePlanName(name, plans), segments };
  const currentPlanId = classes.find(({ id }) => id === classId)?.planId;
  database.runTransaction(() => {
    savePlan(plan);
    if (!plans.some(({ id }) => id === currentPlanId)) {
      updateClass(classId, { planId: plan.id });
    }
  });
  return plan;
}

/** Sets the plan of each class. An undefined `planId` makes its sessions open-ended. */
export function assignPlans(
  { database, rosterStore }: AppStores,
  classes: Pick<SchoolClass, 'id' | 'planId'>[],
): void {
  database.runTransaction(() =>
    classes.forEach(({ id, planId }) => rosterStore.getState().updateClass(id, { planId })),
  );
}

/** Past and running sessions keep their own copy of the plan. */
export function deletePlan(stores: AppStores, planId: string): void {
  const users = stores.rosterStore
    .getState()
    .classes.filter(schoolClass => schoolClass.planId === planId);
  stores.database.runTransaction(() => {
    assignPlans(
      stores,
      users.map(({ id }) => ({ id })),
    );
    stores.planStore.getState().removeItem(planId);
  });
}
