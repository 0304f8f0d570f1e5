import type { JSX } from 'react';
import type { StudentRow } from '../../../domain/results/sessionReport';
import { correctSittingOutStart } from '../../../domain/session/corrections';
import type { Session } from '../../../domain/session/session';
import { useCorrection } from '../../../hooks/mutations/useCorrection';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeSittingOut } from '../../../reports/correctionText';
import { SessionTimeDialog } from './SessionTimeDialog';

interface SittingOutDialogProps {
  session: Session;
  row: StudentRow;
  /** The field's initial session time. */
  startMs: number;
}

export function SittingOutDialog({ session, row, startMs }: SittingOutDialogProps): JSX.Element {
  const formatters = useFormatters();
  const applyCorrection = useCorrection(session);

  return (
    <SessionTimeDialog
      title={`When did ${row.displayName} stop?`}
      message="Readings and ratings after that don't count. Enter 0 for the whole lesson."
      fieldLabel="Minutes into the lesson"
      initialMs={startMs}
      minMinutes={0}
      maxMs={session.elapsedMs}
      describeTime={timeMs => describeSittingOut(session, timeMs, formatters)}
      onSubmit={timeMs =>
        applyCorrection(recording => correctSittingOutStart(recording, row.studentId, timeMs))
      }
    />
  );
}
