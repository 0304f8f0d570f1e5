import Flag from 'lucide-react-native/icons/flag';
import type { JSX } from 'react';
import { findEarlierEnd } from '../../domain/session/endSession';
import type { LiveSession } from '../../domain/session/liveSession';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDialog } from '../../hooks/useDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { useLessonNavigation } from '../../hooks/useLessonNavigation';
import { useSessionStore } from '../../hooks/useStores';
import { formatTimer } from '../../utils/format';
import { SECOND_MS } from '../../utils/time';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

interface EndLessonDialogProps {
  /** The session as it was when the teacher tapped End lesson. */
  session: LiveSession;
}

const EARLIER_END_TEXTS = {
  planned: { event: 'The plan ran out', label: 'End at the planned time' },
  lastMeasurement: { event: 'Effort was last measured', label: 'End at the last measurement' },
};

export function EndLessonDialog({ session }: EndLessonDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const { formatTime } = useFormatters();
  const { openSummary } = useLessonNavigation();
  const endSession = useSessionStore(state => state.endSession);
  const earlierEnd = findEarlierEnd(session);
  const { runAction: endLesson, isPending } = useAsyncAction(async (endMs: number) => {
    // The open dialog keeps taps from the board while the session is saved.
    await endSession(endMs).finally(closeDialog);
    openSummary(session);
  }, "Couldn't end the lesson. It is still running. Try again.");

  return (
    <Dialog
      icon={Flag}
      title="End the lesson?"
      message={`It has run for ${formatTimer(Math.floor(session.elapsedMs / SECOND_MS))}. The summary opens next.`}
      isDismissible={!isPending}
      actions={[
        { label: 'Keep going', variant: 'secondary', isDisabled: isPending, onPress: closeDialog },
        {
          label: earlierEnd ? 'End now' : 'End lesson',
          isBusy: isPending,
          onPress: () => endLesson(session.elapsedMs),
        },
      ]}
    >
      {earlierEnd && (
        <>
          <AppText align="center">
            {EARLIER_END_TEXTS[earlierEnd.reason].event} at{' '}
            {formatTime(Date.parse(session.startedAt) + earlierEnd.endMs)}. Ending then leaves out
            everything after it.
          </AppText>
          <Button
            label={EARLIER_END_TEXTS[earlierEnd.reason].label}
            variant="accent"
            isDisabled={isPending}
            onPress={() => endLesson(earlierEnd.endMs)}
          />
        </>
      )}
    </Dialog>
  );
}
