import { useEffect } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { useDisplayStore, useSessionStore, useSettingsStore } from '../../../hooks/useStores';
import { selectInterruptedRef } from '../../../store/session/SessionLifecycle';
import { DisplayOfferDialog } from './DisplayOfferDialog';

/** Opens `DisplayOfferDialog` when a display is connected, until the teacher has answered once. */
export function useDisplayOffer(): void {
  const { openDialog } = useDialog();
  const isMirroring = useDisplayStore(state => state.status === 'mirroring');
  const isUndecided = useSettingsStore(state => state.settings.displayMode === 'undecided');
  // `ResumeDialog` closes every other dialog.
  const isInterrupted = useSessionStore(selectInterruptedRef) !== undefined;
  // No dialog opens by itself on a screen for students.
  const hidesNames = useDisplayStore(state => state.hidesNames);
  const isDue = isMirroring && isUndecided && !isInterrupted && !hidesNames;

  useEffect(() => {
    if (isDue) {
      openDialog(<DisplayOfferDialog />);
    }
  }, [isDue, openDialog]);
}
