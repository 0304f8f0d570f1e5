import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { pairInRosterOrder } from '../../../domain/straps/assignments';
import type { Strap } from '../../../domain/straps/strap';
import { useAction } from '../../../hooks/mutations/useAction';
import { useRoster } from '../../../hooks/useRoster';
import { useStrapStore } from '../../../hooks/useStores';
import { assignStraps } from '../../../store/actions/straps';
import { formatCount } from '../../../utils/format';
import type { ButtonProps } from '../../ui/Button';
import { useNearbyStrapIds } from './useNearbyStrapIds';

/** The button that gives the free `straps` to the students of `classId` who have none. */
export function useRosterOrderAction(
  straps: Strap[],
  classId: string | undefined,
): ButtonProps | undefined {
  const roster = useRoster(classId);
  const assignments = useStrapStore(state => state.assignments);
  const nearbyStrapIds = useNearbyStrapIds();
  const assignPairs = useAction(assignStraps);
  if (classId === undefined) {
    return undefined;
  }

  const pairs = pairInRosterOrder(straps, roster, assignments, nearbyStrapIds);
  return {
    label: 'Assign in roster order',
    icon: ListOrdered,
    variant: 'secondary',
    isDisabled: pairs.length === 0,
    onPress: () => assignPairs(classId, pairs, `Assigned ${formatCount(pairs.length, 'strap')}`),
  };
}
