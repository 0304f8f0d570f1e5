import { useEffect } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { useSessionStore } from '../../../hooks/useStores';
import { ResumeDialog } from '.';

/** Keeps the `ResumeDialog` open for as long as a session is interrupted. */
export function useResumePrompt(): void {
  const { openDialog, closeDialog } = useDialog();
  const interruptedRef = useSessionStore(state => state.interruptedRef);

  useEffect(() => {
    if (interruptedRef) {
      openDialog(<ResumeDialog sessionRef={interruptedRef} />);
      return closeDialog;
    }
  }, [closeDialog, interruptedRef, openDialog]);
}
