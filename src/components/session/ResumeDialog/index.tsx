import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState, type JSX } from 'react';
import { findEarlierEnd } from '../../../domain/session/endSession';
import { createLiveSession } from '../../../domain/session/liveSession';
import type { SessionRef } from '../../../domain/session/session';
import { canResume } from '../../../domain/session/sessionClock';
import { useRecording } from '../../../hooks/queries/useRecording';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSchoolClass } from '../../../hooks/useRoster';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { useSessionStore } from '../../../hooks/useStores';
import type { StoredRecording } from '../../../services/storage/SessionRepository';
import { SECOND_MS } from '../../../utils/time';
import { AppText } from '../../ui/AppText';
import type { ButtonProps } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/FieldError';
import { Skeleton } from '../../ui/Skeleton';
import { EarlierEndOption } from '../EarlierEndOption';
import { UnreadableSessionDialog } from './UnreadableSessionDialog';

interface ResumeDialogProps {
  sessionRef: SessionRef;
}

/** Offers to resume or end the session that was running when the app was killed. */
export function ResumeDialog({ sessionRef }: ResumeDialogProps): JSX.Element {
  const { formatLongDate, formatTime, formatMinutes } = useFormatters();
  const { openBoard, openSummary } = useSessionNavigation();
  const { name } = useSchoolClass(sessionRef.classId);
  const { data: recording, error, refetch } = useRecording(sessionRef, 'running');
  const resumeInterruptedSession = useSessionStore(state => state.resumeInterruptedSession);
  const endInterruptedSession = useSessionStore(state => state.endInterruptedSession);
  const [checkedAtMs, setCheckedAtMs] = useState(Date.now);
  const earlierEnd = useMemo(
    () => recording && findEarlierEnd(createLiveSession(recording.session, recording.samples)),
    [recording],
  );
  const ending = useAsyncAction(async (endMs: number) => {
    if (recording) {
      await endInterruptedSession(recording, endMs);
      openSummary(sessionRef);
    }
  });

  function handleResume(interrupted: StoredRecording): void {
    // The time limit can pass while the dialog is open.
    setCheckedAtMs(Date.now());
    if (canResume(interrupted.session, Date.now())) {
      resumeInterruptedSession(interrupted);
      openBoard(interrupted.session.board);
    }
  }

  // No other session can start until the teacher has chosen.
  const dialogProps = { title: `The ${name} lesson was interrupted`, isDismissible: false };
  if (error) {
    return <UnreadableSessionDialog {...dialogProps} error={error} onRetry={refetch} />;
  }
  if (recording === undefined) {
    return (
      <Dialog {...dialogProps} icon={RotateCcw} actions={[]}>
        <Skeleton rowCount={2} rowHeight={40} />
      </Dialog>
    );
  }

  const { startedAt, elapsedMs } = recording.session;
  const isResumable = canResume(recording.session, checkedAtMs);
  const endAction: ButtonProps = {
    label: 'End lesson',
    variant: isResumable || earlierEnd ? 'secondary' : 'primary',
    isBusy: ending.isPending,
    onPress: () => ending.runAction(elapsedMs),
  };
  const resumeAction: ButtonProps = {
    label: 'Resume',
    isDisabled: ending.isPending,
    onPress: () => handleResume(recording),
  };
  return (
    <Dialog
      {...dialogProps}
      icon={RotateCcw}
      message={
        `It started on ${formatLongDate(startedAt)} at ${formatTime(startedAt)}, and ` +
        `${formatMinutes(elapsedMs / SECOND_MS)} minutes are saved. Ending it keeps them.`
      }
      notice={ending.hasFailed && <FieldError>Couldn't end the lesson. Try again.</FieldError>}
      actions={isResumable ? [endAction, resumeAction] : [endAction]}
    >
      {!isResumable && <AppText align="center">It stopped too long ago to resume.</AppText>}
      {earlierEnd && (
        <EarlierEndOption
          earlierEnd={earlierEnd}
          startedAt={startedAt}
          isDisabled={ending.isPending}
          onEnd={ending.runAction}
        />
      )}
      {recording.isIncomplete && (
        <AppText color="danger" align="center">
          Part of what it saved is damaged, so some time will count as not measured.
        </AppText>
      )}
    </Dialog>
  );
}
