import { useEffect, useRef } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { useEntitlementStore } from '../../../hooks/useStores';

/**
 * Closes the paywall and calls `onUnlock` when Pro becomes active, whether by a purchase, a restore
 * or a refresh. Returns a function that closes it without `onUnlock`.
 */
export function usePaywallClose(onUnlock?: () => void): () => void {
  const { closeDialog } = useDialog();
  const isPro = useEntitlementStore(state => state.isPro);
  // A closed dialog stays mounted while it fades out.
  const isClosed = useRef(false);

  useEffect(() => {
    if (isPro && !isClosed.current) {
      isClosed.current = true;
      closeDialog(onUnlock);
    }
  }, [closeDialog, isPro, onUnlock]);

  return () => {
    isClosed.current = true;
    closeDialog();
  };
}
