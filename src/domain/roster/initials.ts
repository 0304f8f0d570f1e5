import { normalizeText } from '../../utils/text';
import { isGenerationalSuffix } from './displayName';
import type { Student } from './student';

const LETTERS = /\p{L}/gu;

/** For a name that has no visible character. */
const FALLBACK_INITIALS = '?';

/**
 * Returns the first letters of the first and last word. If `existingInitials` contains them, the
 * last word's second letter follows. A suffix such as "2" or "Jr." does not count as a word.
 */
export function deriveInitials(displayName: string, existingInitials: string[]): string {
  const name = normalizeText(displayName);
  const [firstWord, ...otherWords] = name
    .split(' ')
    .filter((word, index) => index === 0 || !isGenerationalSuffix(word))
    .map(word => word.match(LETTERS))
    .filter(letters => letters !== null);
  const lastWord = otherWords.pop();

  if (firstWord === undefined) {
    return Array.from(name)[0] ?? FALLBACK_INITIALS;
  }
  if (lastWord === undefined) {
    return capitalizeLetter(firstWord[0]);
  }
  const initials = capitalizeLetter(firstWord[0]) + capitalizeLetter(lastWord[0]);
  // Lower-casing can add a code point: "İ" becomes "i" and a combining dot.
  const [secondLetter = ''] = Array.from(lastWord[1]?.toLowerCase() ?? '');
  return existingInitials.includes(initials) ? initials + secondLetter : initials;
}

/** Returns the initials that two or more of `students` share. Letter case counts. */
export function findDuplicateInitials(students: Pick<Student, 'initials'>[]): Set<string> {
  const allInitials = students.map(student => student.initials);
  return new Set(allInitials.filter((initials, index) => allInitials.indexOf(initials) < index));
}

/** Returns one code point, although upper-casing can add more: "ß" becomes "SS". */
function capitalizeLetter(letter: string): string {
  return Array.from(letter.toUpperCase())[0] ?? letter;
}
