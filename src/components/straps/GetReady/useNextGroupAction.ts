import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useAction } from '../../../hooks/mutations/useAction';
import { useStrapHistory } from '../../../hooks/queries/useStrapHistory';
import { useNoticeStore } from '../../../hooks/useStores';
import { assignNextGroup } from '../../../store/actions/preparation';
import type { ButtonProps } from '../../ui/Button';

/** The history is read in advance, so that the straps have moved before a quick tap on Start. */
export function useNextGroupAction(classId: string): ButtonProps {
  const { data: history, isFetching, isError, refetch } = useStrapHistory(classId);
  const showToast = useNoticeStore(state => state.showToast);
  const assignGroup = useAction(assignNextGroup);

  function handlePress(): void {
    if (history && !isError) {
      assignGroup(classId, history);
    } else {
      showToast("Couldn't read who wore a strap last", { label: 'Try again', onPress: refetch });
    }
  }

  return {
    label: 'Next group',
    icon: RefreshCw,
    variant: 'secondary',
    isBusy: isFetching,
    onPress: handlePress,
  };
}
