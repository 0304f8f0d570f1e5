import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { pairInRosterOrder } from '../../../domain/straps/assignments';
import type { Strap } from '../../../domain/straps/strap';
import { useRoster } from '../../../hooks/useRoster';
import { useNoticeStore, useStrapStore } from '../../../hooks/useStores';
import { formatCount } from '../../../utils/format';
import type { ButtonProps } from '../../ui/Button';

/** The button that gives the free `straps` to the students of `classId` who have none. */
export function useRosterOrderAction(straps: Strap[], classId: string | undefined): ButtonProps {
  const roster = useRoster(classId);
  const assignments = useStrapStore(state => state.assignments);
  const assignPairs = useStrapStore(state => state.assignPairs);
  const unassignPairs = useStrapStore(state => state.unassignPairs);
  const showToast = useNoticeStore(state => state.showToast);
  const pairs = pairInRosterOrder(straps, roster, assignments);

  function handlePress(): void {
    assignPairs(pairs);
    showToast(`Assigned ${formatCount(pairs.length, 'strap')}`, {
      label: 'Undo',
      onPress: () => unassignPairs(pairs),
    });
  }

  return {
    label: 'Assign in roster order',
    icon: ListOrdered,
    variant: 'secondary',
    isDisabled: pairs.length === 0,
    onPress: handlePress,
  };
}
