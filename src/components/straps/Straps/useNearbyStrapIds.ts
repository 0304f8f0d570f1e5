import { useShallow } from 'zustand/react/shallow';
import { useRadioStore } from '../../../hooks/useStores';
import { selectStrapsInRange } from '../../../store/radioSelectors';

/** Renders only when a strap comes into range or leaves it. */
export function useNearbyStrapIds(): string[] {
  return useRadioStore(useShallow(state => selectStrapsInRange(state).map(strap => strap.id)));
}
