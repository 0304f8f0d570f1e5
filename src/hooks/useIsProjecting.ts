import { selectIsProjecting } from '../store/displayStore';
import { useDisplayStore } from './useStores';

/** True while an external display shows its own content, and so does not mirror the tablet. */
export function useIsProjecting(): boolean {
  return useDisplayStore(selectIsProjecting);
}
