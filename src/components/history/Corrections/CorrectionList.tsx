import type { JSX } from 'react';
import type { SessionReport } from '../../../domain/results/sessionReport';
import {
  correctEndTime,
  getOriginalEndMs,
  listActiveCorrections,
  setCorrections,
} from '../../../domain/session/corrections';
import type { Correction } from '../../../domain/session/session';
import { useCorrection } from '../../../hooks/mutations/useCorrection';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeCorrection, describeEndCorrection } from '../../../reports/correctionText';
import { CorrectionNotice } from './CorrectionNotice';
import { useCanRecompute } from './useCanRecompute';

interface CorrectionListProps {
  report: SessionReport;
  /** Lists only the corrections of this student's readings. */
  studentId?: string;
}

/** One notice per correction, each with Undo. */
export function CorrectionList({ report, studentId }: CorrectionListProps): JSX.Element {
  const { session } = report;
  const formatters = useFormatters();
  const canRecompute = useCanRecompute(session);
  const applyCorrection = useCorrection(session);
  const endText = studentId === undefined ? describeEndCorrection(session, formatters) : undefined;
  const corrections = listActiveCorrections(session).filter(
    ({ studentIds }) => studentId === undefined || studentIds.includes(studentId),
  );

  function restoreEndTime(): void {
    applyCorrection(recording => correctEndTime(recording, getOriginalEndMs(session)));
  }

  function removeCorrection(correction: Correction): void {
    const otherCorrections = session.corrections.filter(other => other !== correction);
    applyCorrection(recording => setCorrections(recording, otherCorrections));
  }

  return (
    <>
      {endText !== undefined && (
        <CorrectionNotice
          text={endText}
          actionLabel="Undo"
          onPress={canRecompute ? restoreEndTime : undefined}
        />
      )}
      {corrections.map((correction, index) => (
        <CorrectionNotice
          key={index}
          text={describeCorrection(report, correction, formatters)}
          actionLabel="Undo"
          onPress={canRecompute ? () => removeCorrection(correction) : undefined}
        />
      ))}
    </>
  );
}
