import { useDialog } from '../../../hooks/useDialog';
import { useSessionStore } from '../../../hooks/useStores';
import { EndSessionDialog } from '.';

/** Returns the handler of an End lesson button. */
export function useEndPrompt(): () => void {
  const { openDialog } = useDialog();
  const flushSession = useSessionStore(state => state.flushSession);
  const getRecording = useSessionStore(state => state.getRecording);

  return () => {
    flushSession();
    const recording = getRecording();
    if (recording) {
      openDialog(<EndSessionDialog recording={recording} />);
    }
  };
}
