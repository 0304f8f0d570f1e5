import Flag from 'lucide-react-native/icons/flag';
import type { JSX } from 'react';
import { hasGap } from '../../../domain/session/earlierEnd';
import { canDiscard, getConfirmedEndMs } from '../../../domain/session/endSession';
import type { SessionRecording } from '../../../domain/session/session';
import { useAction } from '../../../hooks/mutations/useAction';
import { useAsyncAction } from '../../../hooks/mutations/useAsyncAction';
import { useDialog } from '../../../hooks/useDialog';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { useSessionStore } from '../../../hooks/useStores';
import { discardRunningSession } from '../../../store/actions/preparation';
import { selectLiveSession } from '../../../store/session/SessionLifecycle';
import { formatDuration } from '../../../utils/format';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { EarlierEndOption } from '../EarlierEndOption';
import { useEarlierEnds } from './useEarlierEnds';

interface EndSessionDialogProps {
  /** The session as it was when the teacher tapped End lesson. */
  recording: SessionRecording;
}

export function EndSessionDialog({ recording }: EndSessionDialogProps): JSX.Element {
  const { session } = recording;
  const { closeDialog, closeAllDialogs } = useDialog();
  const { openSummary, openTabs } = useSessionNavigation();
  const endSession = useSessionStore(state => state.endSession);
  const discardSession = useAction(discardRunningSession);
  const endMs = useSessionStore(state =>
    getConfirmedEndMs(session.elapsedMs, (selectLiveSession(state) ?? session).elapsedMs),
  );
  const earlierEnds = useEarlierEnds(recording);

  // The open dialog keeps taps from the board until the change is saved.
  const { runAction, isPending } = useAsyncAction(
    (closeSession: () => Promise<void>) => closeSession().finally(closeAllDialogs),
    "Couldn't end the lesson. It is still running. Try again.",
  );

  function handleEnd(selectedEndMs: number): void {
    runAction(() => endSession(selectedEndMs).then(() => openSummary(session)));
  }

  function handleDiscard(): void {
    runAction(() => discardSession().then(openTabs));
  }

  return (
    <Dialog
      icon={Flag}
      title="End the lesson?"
      message={`It has run for ${formatDuration(endMs)}. The summary opens next.`}
      isDismissible={!isPending}
      actions={[
        { label: 'Keep going', variant: 'secondary', isDisabled: isPending, onPress: closeDialog },
        {
          label: earlierEnds.length > 0 ? 'End now' : 'End lesson',
          variant: hasGap(earlierEnds) ? 'secondary' : 'primary',
          isBusy: isPending,
          onPress: () => handleEnd(endMs),
        },
      ]}
    >
      {earlierEnds.map(earlierEnd => (
        <EarlierEndOption
          key={earlierEnd.reason}
          earlierEnd={earlierEnd}
          startedAt={session.startedAt}
          isDisabled={isPending}
          onEnd={handleEnd}
        />
      ))}
      {canDiscard(endMs) && (
        <Button
          label="Discard this lesson"
          variant="dangerSoft"
          isDisabled={isPending}
          onPress={handleDiscard}
        />
      )}
    </Dialog>
  );
}
