import { formatIsoDate, formatIsoTime } from '../../utils/format';
import { normalizeText } from '../../utils/text';

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}&()_-]|\uFE0F/gu;

/** In code points of up to 4 bytes each. File systems limit a name to 255 bytes. */
const MAX_SUBJECT_LENGTH = 50;

/** "Rallybeat 7B 2027-01-08 1005". `subject` names a class or a report, and never a student. */
export function createBaseName(subject: string, date: string | number): string {
  const safeSubject = normalizeText(subject.replace(UNSAFE_CHARACTERS, ' '));
  const shortSubject = Array.from(safeSubject).slice(0, MAX_SUBJECT_LENGTH).join('');
  const time = formatIsoTime(date).replace(':', '');
  return normalizeText(`Rallybeat ${shortSubject} ${formatIsoDate(date)} ${time}`);
}
