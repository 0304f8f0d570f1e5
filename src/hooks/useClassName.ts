import { useRosterStore } from './useStores';

/** Undefined without a `classId`, and once the class has been deleted. */
export function useClassName(classId: string | undefined): string | undefined {
  return useRosterStore(state => state.classes.find(({ id }) => id === classId)?.name);
}
