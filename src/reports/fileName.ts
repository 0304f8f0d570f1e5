import type { Period } from '../domain/results/period';
import { formatIsoDate, formatIsoTime } from '../utils/format';
import { normalizeText, truncateMiddle } from '../utils/text';

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}&()_-]|\uFE0F/gu;

/** In code points of up to 4 bytes each. File systems limit a name to 255 bytes. */
const MAX_SUBJECT_LENGTH = 48;

/** "Rallybeat 7B 2027-01-08 1005" */
export function createBaseName(subject: string, date: string): string {
  return joinBaseName(subject, `${formatIsoDate(date)} ${formatIsoTime(date).replace(':', '')}`);
}

/** "Rallybeat Term report 2026-10-17 to 2027-01-08" */
export function createPeriodBaseName(subject: string, { firstDay, lastDay }: Period): string {
  return joinBaseName(subject, `${formatIsoDate(firstDay)} to ${formatIsoDate(lastDay)}`);
}

/** `subject` names a class or a report, and never a student. */
function joinBaseName(subject: string, dateText: string): string {
  const safeSubject = normalizeText(subject.replace(UNSAFE_CHARACTERS, ' '));
  const shortSubject = truncateMiddle(safeSubject, MAX_SUBJECT_LENGTH);
  return normalizeText(`Rallybeat ${shortSubject} ${dateText}`);
}
