import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState, type JSX } from 'react';
import { hasGap, listEarlierEnds } from '../../../domain/session/earlierEnd';
import type { Session, SessionRef } from '../../../domain/session/session';
import { canResume } from '../../../domain/session/sessionClock';
import { useAsyncAction } from '../../../hooks/mutations/useAsyncAction';
import { useInterruptedRecording } from '../../../hooks/queries/useInterruptedRecording';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProjectableText } from '../../../hooks/useProjectableText';
import { useSchoolClass } from '../../../hooks/useRoster';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { useSessionStore } from '../../../hooks/useStores';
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
  const schoolClass = useSchoolClass(sessionRef.classId);
  const name = useProjectableText(schoolClass.name, schoolClass.id, 'last');
  const { data: recording, error, refetch } = useInterruptedRecording(sessionRef);
  const resumeSession = useSessionStore(state => state.resumeSession);
  const endSession = useSessionStore(state => state.endSession);
  const [checkedAtMs, setCheckedAtMs] = useState(Date.now);
  const earlierEnds = useMemo(() => (recording ? listEarlierEnds(recording) : []), [recording]);
  const ending = useAsyncAction(async (endMs: number) => {
    await endSession(endMs);
    openSummary(sessionRef);
  });

  const resuming = useAsyncAction(async (session: Session) => {
    // The time limit can pass while the dialog is open.
    setCheckedAtMs(Date.now());
    if (canResume(session, Date.now())) {
      await resumeSession();
      openBoard(session.board);
    }
  });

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
    variant: isResumable || hasGap(earlierEnds) ? 'secondary' : 'primary',
    isBusy: ending.isPending,
    isDisabled: resuming.isPending,
    onPress: () => ending.runAction(elapsedMs),
  };
  const resumeAction: ButtonProps = {
    label: 'Resume',
    isDisabled: ending.isPending,
    isBusy: resuming.isPending,
    onPress: () => resuming.runAction(recording.session),
  };
  return (
    <Dialog
      {...dialogProps}
      icon={RotateCcw}
      message={
        `It started on ${formatLongDate(startedAt)} at ${formatTime(startedAt)}, and ` +
        `${formatMinutes(elapsedMs / SECOND_MS)} minutes are saved. Ending it keeps them.`
      }
      notice={
        (ending.hasFailed || resuming.hasFailed) && (
          <FieldError>{`Couldn't ${ending.hasFailed ? 'end' : 'resume'} the lesson. Try again.`}</FieldError>
        )
      }
      actions={isResumable ? [endAction, resumeAction] : [endAction]}
    >
      {!isResumable && <AppText align="center">It stopped too long ago to resume.</AppText>}
      {earlierEnds.map(earlierEnd => (
        <EarlierEndOption
          key={earlierEnd.reason}
          earlierEnd={earlierEnd}
          startedAt={startedAt}
          isDisabled={ending.isPending}
          onEnd={ending.runAction}
        />
      ))}
      {recording.isIncomplete && (
        <AppText color="danger" align="center">
          Part of what it saved is damaged, so some time will count as not measured.
        </AppText>
      )}
    </Dialog>
  );
}
