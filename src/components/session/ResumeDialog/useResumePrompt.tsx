import { useEffect } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { useSessionStore } from '../../../hooks/useStores';
import { selectInterruptedRef } from '../../../store/session/SessionLifecycle';
import { ResumeDialog } from '.';

/** Keeps the `ResumeDialog` open for as long as a session is interrupted. */
export function useResumePrompt(): void {
  const { openDialog, closeDialog } = useDialog();
  const interruptedRef = useSessionStore(selectInterruptedRef);

  useEffect(() => {
    if (interruptedRef) {
      // The time limit can interrupt a session while one of its dialogs is open.
      closeDialog();
      openDialog(<ResumeDialog sessionRef={interruptedRef} />);
      return closeDialog;
    }
  }, [closeDialog, interruptedRef, openDialog]);
}
