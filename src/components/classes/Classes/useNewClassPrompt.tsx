import { useAction } from '../../../hooks/mutations/useAction';
import { useDialog } from '../../../hooks/useDialog';
import { useRosterStore } from '../../../hooks/useStores';
import { canAddClass } from '../../../store/actions/classes';
import { PaywallDialog } from '../../settings/PaywallDialog';
import { ClassNameDialog } from './ClassNameDialog';

/** Returns a function that asks for a name and, above the free limit, for Pro. */
export function useNewClassPrompt(onCreate: (classId: string) => void): () => void {
  const { openDialog } = useDialog();
  const checkClassLimit = useAction(canAddClass);
  const addClass = useRosterStore(state => state.addClass);

  function handleClassName(name: string): void {
    const createClass = (): void => onCreate(addClass(name).id);
    // Read from the store, because the entitlement can change while the name dialog is open.
    if (checkClassLimit()) {
      createClass();
    } else {
      openDialog(<PaywallDialog reason="class" onUnlock={createClass} />);
    }
  }

  return () => openDialog(<ClassNameDialog onSubmit={handleClassName} />);
}
