import { normalizeText } from '../../utils/text';

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}&()_-]|\uFE0F/gu;

/** In code points of up to 4 bytes each. File systems limit a name to 255 bytes. */
const MAX_SUBJECT_LENGTH = 50;

/** "2027-01-08", in the device's time zone. */
export function formatIsoDate(date: string | number): string {
  const value = new Date(date);
  return [value.getFullYear(), value.getMonth() + 1, value.getDate()].map(padNumber).join('-');
}

/** "10:05", in the device's time zone. */
export function formatIsoTime(date: string | number): string {
  const value = new Date(date);
  return [value.getHours(), value.getMinutes()].map(padNumber).join(':');
}

/** "Rallybeat 7B 2027-01-08 1005". `subject` names a class or a report, and never a student. */
export function createBaseName(subject: string, date: string | number): string {
  const safeSubject = normalizeText(subject.replace(UNSAFE_CHARACTERS, ' '));
  const shortSubject = Array.from(safeSubject).slice(0, MAX_SUBJECT_LENGTH).join('');
  const time = formatIsoTime(date).replace(':', '');
  return normalizeText(`Rallybeat ${shortSubject} ${formatIsoDate(date)} ${time}`);
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
