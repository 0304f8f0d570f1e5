import { useShallow } from 'zustand/react/shallow';
import { isUnused, markSharedNames, type Strap } from '../../../domain/straps/strap';
import { useRadioStore, useStrapStore } from '../../../hooks/useStores';
import { useNearbyStrapIds } from './useNearbyStrapIds';

interface MatchCandidates {
  /** Labelled or assigned, and not in range. */
  missingStraps: Strap[];
  /** In range, and neither labelled nor assigned. */
  newStraps: Strap[];
}

/** The straps that may be one strap under two identifiers. */
export function useMatchCandidates(): MatchCandidates {
  const straps = markSharedNames(useRadioStore(useShallow(state => state.listedStraps)));
  const assignments = useStrapStore(state => state.assignments);
  const nearbyIds = useNearbyStrapIds();
  return {
    missingStraps: straps.filter(
      strap => !nearbyIds.includes(strap.id) && !isUnused(strap, assignments),
    ),
    newStraps: straps.filter(strap => nearbyIds.includes(strap.id) && isUnused(strap, assignments)),
  };
}
