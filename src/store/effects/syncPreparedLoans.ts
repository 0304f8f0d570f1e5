import { shallow } from 'zustand/shallow';
import { getRoster } from '../../domain/roster/roster';
import { getRemainingLoans } from '../../domain/straps/loans';
import type { AppStores } from '../AppStores';

/** Applies new assignments and re-links to the loans of sessions that have not started. */
export function syncPreparedLoans({
  preparationStore,
  rosterStore,
  strapStore,
}: AppStores): () => void {
  return strapStore.subscribe((inventory, previous) => {
    preparationStore.getState().removeExpiredPreparations();
    const { preparationsByClass, updatePreparation } = preparationStore.getState();
    for (const [classId, { strapLoans }] of Object.entries(preparationsByClass)) {
      const studentIds = getRoster(rosterStore.getState().students, classId).map(({ id }) => id);
      const remaining = getRemainingLoans(strapLoans, studentIds, previous.assignments, inventory);
      if (!shallow(remaining, strapLoans)) {
        updatePreparation(classId, { strapLoans: remaining });
      }
    }
  });
}
