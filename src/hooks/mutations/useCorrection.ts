import type { SessionRef } from '../../domain/session/session';
import { correctSession, type SessionCorrector } from '../../store/actions/corrections';
import { useDialog } from '../useDialog';
import { useAction } from './useAction';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that corrects the ended session `ref`, and reports a failure in a toast. */
export function useCorrection(ref: SessionRef): (correct: SessionCorrector) => void {
  const { closeAllDialogs } = useDialog();
  const runCorrection = useAction(correctSession);

  async function applyCorrection(correct: SessionCorrector): Promise<void> {
    try {
      await runCorrection(ref, correct);
    } catch (error) {
      // An open dialog would cover the toast.
      closeAllDialogs();
      throw error;
    }
  }

  return useAsyncAction(applyCorrection, "Couldn't correct the lesson. Try again.").runAction;
}
