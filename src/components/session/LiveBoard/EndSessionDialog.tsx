import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { JSX } from 'react';
import { canDiscard, findEarlierEnd } from '../../../domain/session/endSession';
import type { LiveSession } from '../../../domain/session/liveSession';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialog } from '../../../hooks/useDialog';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { useSessionStore } from '../../../hooks/useStores';
import { formatDuration } from '../../../utils/format';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { EarlierEndOption } from '../EarlierEndOption';

interface EndSessionDialogProps {
  /** The session as it was when the teacher tapped End lesson. */
  session: LiveSession;
}

export function EndSessionDialog({ session }: EndSessionDialogProps): JSX.Element {
  const navigation = useNavigation();
  const { closeDialog } = useDialog();
  const { openSummary } = useSessionNavigation();
  const endSession = useSessionStore(state => state.endSession);
  const discardSession = useSessionStore(state => state.discardSession);
  const earlierEnd = findEarlierEnd(session);
  // The open dialog keeps taps from the board until the change is saved.
  const { runAction, isPending } = useAsyncAction(
    (closeSession: () => Promise<void>) => closeSession().finally(closeDialog),
    "Couldn't end the lesson. It is still running. Try again.",
  );

  function handleEnd(endMs: number): void {
    runAction(() => endSession(endMs).then(() => openSummary(session)));
  }

  function handleDiscard(): void {
    runAction(() => discardSession().then(navigation.goBack));
  }

  return (
    <Dialog
      icon={Flag}
      title="End the lesson?"
      message={`It has run for ${formatDuration(session.elapsedMs)}. The summary opens next.`}
      isDismissible={!isPending}
      actions={[
        { label: 'Keep going', variant: 'secondary', isDisabled: isPending, onPress: closeDialog },
        {
          label: earlierEnd ? 'End now' : 'End lesson',
          variant: earlierEnd ? 'secondary' : 'primary',
          isBusy: isPending,
          onPress: () => handleEnd(session.elapsedMs),
        },
      ]}
    >
      {earlierEnd && (
        <EarlierEndOption
          earlierEnd={earlierEnd}
          startedAt={session.startedAt}
          isDisabled={isPending}
          onEnd={handleEnd}
        />
      )}
      {canDiscard(session) && (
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
