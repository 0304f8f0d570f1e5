import {
  findStudentRow,
  REMOVED_STUDENT_NAME,
  type SessionReport,
} from '../domain/results/sessionReport';
import { getOriginalEndMs } from '../domain/session/corrections';
import type { Correction, Session } from '../domain/session/session';
import type { Formatters } from '../utils/formatters';
import { CORRECTION_LABELS, formatSessionTime } from './sessionText';

/** Undefined while the session has the length with which it was ended. */
export function describeEndCorrection(
  session: Session,
  formatters: Formatters,
): string | undefined {
  const originalEndMs = getOriginalEndMs(session);
  const formatEnd = (endMs: number): string => formatSessionTime(session, endMs, formatters);
  return originalEndMs === session.elapsedMs
    ? undefined
    : `End time changed from ${formatEnd(originalEndMs)} to ${formatEnd(session.elapsedMs)}`;
}

export function describeCorrection(
  report: SessionReport,
  correction: Correction,
  formatters: Formatters,
): string {
  const names = joinStudentNames(report, correction.studentIds);
  const describeLimit = (label: string, limitMs?: number): string =>
    limitMs === undefined
      ? ''
      : `, ${label} ${formatSessionTime(report.session, limitMs, formatters)}`;
  const limitText =
    correction.type === 'swap'
      ? describeLimit('from', correction.sinceMs) + describeLimit('up to', correction.untilMs)
      : '';
  return `${CORRECTION_LABELS[correction.type]}: ${names}${limitText}`;
}

/** "Ana Ruiz and Ben Okafor" */
export function joinStudentNames(report: SessionReport, studentIds: string[]): string {
  return studentIds
    .map(studentId => findStudentRow(report, studentId)?.displayName ?? REMOVED_STUDENT_NAME)
    .join(' and ');
}

export function describeSittingOut(
  session: Session,
  startMs: number,
  formatters: Formatters,
): string {
  return startMs === 0
    ? 'Sitting out for the whole lesson'
    : `Sitting out from ${formatSessionTime(session, startMs, formatters)}`;
}
