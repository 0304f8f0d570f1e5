import type { JSX } from 'react';
import { correctEndTime, getRecordedMs } from '../../../domain/session/corrections';
import type { Session } from '../../../domain/session/session';
import { useCorrection } from '../../../hooks/mutations/useCorrection';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatSessionTime } from '../../../reports/sessionText';
import { formatDuration } from '../../../utils/format';
import { SessionTimeDialog } from './SessionTimeDialog';

interface EndTimeDialogProps {
  session: Session;
}

export function EndTimeDialog({ session }: EndTimeDialogProps): JSX.Element {
  const formatters = useFormatters();
  const applyCorrection = useCorrection(session);
  const recordedMs = getRecordedMs(session);
  const formatTime = (timeMs: number): string => formatSessionTime(session, timeMs, formatters);

  function describeEnd(endMs: number): string {
    const changeMs = endMs - session.elapsedMs;
    const changeText = `${formatDuration(Math.abs(changeMs))} ${changeMs < 0 ? 'earlier' : 'later'}`;
    return changeMs === 0
      ? `Ends at ${formatTime(endMs)}`
      : `Ends at ${formatTime(endMs)}, ${changeText}`;
  }

  return (
    <SessionTimeDialog
      title="Change end time"
      message={`The lesson started at ${formatTime(0)}. It can end at any time up to ${formatTime(recordedMs)}, when recording stopped.`}
      fieldLabel="Lesson length in minutes"
      initialMs={session.elapsedMs}
      minMinutes={1}
      maxMs={recordedMs}
      describeTime={describeEnd}
      onSubmit={endMs => applyCorrection(recording => correctEndTime(recording, endMs))}
    />
  );
}
