import { normalizeText } from '../../utils/text';
import { getNameWords } from './displayName';
import type { Student } from './student';

type Classmate = Pick<Student, 'displayName' | 'initials' | 'hasTypedInitials'>;

const LETTERS = /\p{L}/gu;

/** For a name that has no visible character, or only one letter. */
const FALLBACK_INITIALS = '?';

/** Initials are projected, so a third letter must not turn them into one of these. */
const OFFENSIVE_WORDS =
  'ape ass bra bum cow cum die dik dog fag fat fuc fuk gay hag hoe jap jew nig pee pig poo rat sex sob tit wee'.split(
    ' ',
  );

/**
 * Returns the first letters of the first and last word. If a classmate has them, another letter is
 * added, unless that spells an insult or a word of a name in the class.
 */
export function deriveInitials(displayName: string, classmates: Classmate[]): string {
  const names = [displayName, ...classmates.map(classmate => classmate.displayName)];
  return selectInitials(listAllowedInitials(displayName, getBlockedWords(names)), classmates);
}

/** Derives again the initials that reveal a name or collide. The others stay. */
export function repairInitials<Item extends Classmate>(roster: Item[]): Item[] {
  const blockedWords = getBlockedWords(roster.map(student => student.displayName));
  const repaired = [...roster];
  roster.forEach((student, index) => {
    const { displayName, initials, hasTypedInitials } = student;
    const allowedInitials = listAllowedInitials(displayName, blockedWords);
    const isFirstUse = repaired.findIndex(other => other.initials === initials) === index;
    const isValid = hasTypedInitials
      ? !isWholeName(initials, displayName)
      : isFirstUse && allowedInitials.includes(initials);
    if (!isValid) {
      const classmates = repaired.filter(other => other !== student);
      repaired[index] = {
        ...student,
        initials: selectInitials(allowedInitials, classmates),
        hasTypedInitials: undefined,
      };
    }
  });
  return resolveCollisions(repaired, blockedWords);
}

/** Ignores letter case, spaces and punctuation. */
export function isWholeName(initials: string, displayName: string): boolean {
  const nameKey = getLetterKey(displayName);
  return nameKey !== '' && getLetterKey(initials) === nameKey;
}

/** Returns the initials that two or more of `students` share. Letter case counts. */
export function findDuplicateInitials(students: Pick<Student, 'initials'>[]): Set<string> {
  const allInitials = students.map(student => student.initials);
  return new Set(allInitials.filter((initials, index) => allInitials.indexOf(initials) < index));
}

/** In order of preference. "Alex Reed" gives AR, ARe and AlR. "Emma" gives E, Em and Emm. */
export function listInitialsCandidates(displayName: string): string[] {
  const [firstWord, ...otherWords] = getNameWords(displayName).map(
    word => word.match(LETTERS) ?? [],
  );
  const lastWord = otherWords.pop();
  if (firstWord === undefined) {
    return Array.from(normalizeText(displayName)).slice(0, 1);
  }
  const first = capitalizeLetter(firstWord[0]);
  const firstTwo = first + lowercaseLetter(firstWord[1]);
  if (lastWord === undefined) {
    return [first, firstTwo, firstTwo + lowercaseLetter(firstWord[2])];
  }
  const last = capitalizeLetter(lastWord[0]);
  return [first + last, first + last + lowercaseLetter(lastWord[1]), firstTwo + last];
}

/** Ben can only have B, so Bailey, who had it first, changes to Ba. */
function resolveCollisions<Item extends Classmate>(
  roster: Item[],
  blockedWords: Set<string>,
): Item[] {
  const resolved = [...roster];
  roster.forEach((student, index) => {
    const classmates = resolved.filter(other => other !== student);
    const collides = classmates.some(({ initials }) => initials === student.initials);
    if (collides && !student.hasTypedInitials) {
      const allowedInitials = listAllowedInitials(student.displayName, blockedWords);
      const initials = selectInitials([student.initials, ...allowedInitials], classmates);
      resolved[index] = initials === student.initials ? student : { ...student, initials };
    }
  });
  return resolved;
}

function listAllowedInitials(displayName: string, blockedWords: Set<string>): string[] {
  const candidates = listInitialsCandidates(displayName);
  const allowedInitials = candidates.filter(text => !blockedWords.has(text.toLowerCase()));
  if (allowedInitials.length > 0) {
    return allowedInitials;
  }
  const [firstLetter = FALLBACK_INITIALS] = Array.from(candidates[0] ?? '');
  return [isWholeName(firstLetter, displayName) ? FALLBACK_INITIALS : firstLetter];
}

function selectInitials(allowedInitials: string[], classmates: Classmate[]): string {
  const freeInitials = allowedInitials.find(text =>
    classmates.every(({ initials }) => initials !== text),
  );
  return freeInitials ?? allowedInitials[0] ?? FALLBACK_INITIALS;
}

/** A one-letter word, as in "Ana B.", is already an initial. */
function getBlockedWords(displayNames: string[]): Set<string> {
  const words = displayNames.flatMap(name => name.toLowerCase().match(/\p{L}{2,}/gu) ?? []);
  return new Set([...OFFENSIVE_WORDS, ...words, ...displayNames.map(getLetterKey)]);
}

function getLetterKey(text: string): string {
  return text.replace(/\P{L}/gu, '').toLowerCase();
}

/** Returns at most one code point, although lower-casing "İ" adds a combining dot. */
function lowercaseLetter(letter = ''): string {
  return Array.from(letter.toLowerCase())[0] ?? '';
}

/** Returns at most one code point, although upper-casing can add more: "ß" becomes "SS". */
function capitalizeLetter(letter = ''): string {
  return Array.from(letter.toUpperCase())[0] ?? '';
}
