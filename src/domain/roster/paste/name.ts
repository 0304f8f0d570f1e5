import { isGenerationalSuffix } from '../displayName';
import { MAX_DISPLAY_NAME_LENGTH, type Student } from '../student';
import { createPattern, foldText } from './values';

export interface PastedName extends Pick<Student, 'displayName' | 'firstName' | 'lastName'> {
  /** Why the teacher must look at `displayName` before it is saved. */
  nameError?: string;
}

const PARTICLES =
  /^(?:(?:van|von|de[lnr]?|d[aiu]|d[ao]s|l[ae]|l[ao]s|te[nr]?|het|['’]t|in|op|st\.?)(?: |$))+/i;

/** Captures the two parts of "DUPONT Marie". "AJ Smith" does not match. */
export const CAPITALIZED_LAST_NAME = /^([\p{Lu}'’ -]{3,}) (\p{Lu}\p{Ll}.*)$/u;

const SPANISH_SURNAME = createPattern('\\w{3,}ez garcía díaz ruiz muñoz ortiz torres moreno');
const MIN_SPANISH_SURNAME_SHARE = 0.1;

const SECOND_FIRST_NAME = createPattern(`\\w\\.? mari[ae] ann[ae]? jane claire grace mae louise
  so(f|ph)i[ae] isabel carmen lucia luis jose carlos manuel antonio angel pablo paul pierre jan`);
const NOTE = createPattern(`absent present excused injured injury asthma inhaler medical unknown tbd
  allerg(y|ies) diabet(es|ic) epilepsy epipen`);
const GROUP = createPattern(`[mfwvhxyn男女] male female boy girl yes no true false none student
  red blue green yellow orange purple gold silver five six seven eight nine ten eleven twelve .+teen`);

/** The first match gives the error. */
const NAME_RULES: [RegExp, string][] = [
  [/^\P{L}*$/u, 'Name is missing'],
  [/\S@\S/, 'Email in the name'],
  // The replacement character, and UTF-8 that was decoded as Windows-1252.
  [/\uFFFD|[a-z]Ã|[ÂÃÄÅ][\u00A1-\u00BF]|â€/, 'A letter is damaged'],
  [/ (?:and|[&/+•·]) |、/, 'Looks like two students'],
  [/^\d|\d{4}|\d[/.-]\d|(?:[(–—]| -|\baged?) ?\d| \d+\D| [A-Z]{1,2}\d/, 'Number in the name'],
  [/ [-–—] |\)$/, 'Note after the name'],
  [/[-–—]$/, 'Name looks cut off'],
  [/^[^"]*"[^"]*$|^".*"$|^[^"]*[^" ]"/, 'Stray quotation mark'],
  [/[^\p{L}\p{M}\p{Nd}\p{Pd}\p{Cf} .'‘’´`"()·・‧׳״་፡]/u, 'Symbol in the name'],
];

/** One word, after any particles: "Ruiz" or "van der Lind". */
export function isSingleName(text: string): boolean {
  return !/[ ,]/.test(text.replace(PARTICLES, ''));
}

/** True for "Leo Park". False for "Leo", and for a usual double first name such as "Ana María". */
export function canBeFullName(text: string): boolean {
  return text.includes(' ') && !SECOND_FIRST_NAME.test(foldText(text).replace(/.* /, ''));
}

/** Tells a list of "García López, Ana" from one of "Leo López, Tudor", by its first two words. */
export function hasDoubleSurnames(names: string[]): boolean {
  const wordLists = names.map(name => foldText(name).split(/[ ,]/));
  return [0, 1].every(index => {
    const matches = wordLists.filter(words => SPANISH_SURNAME.test(words[index] ?? ''));
    return matches.length > names.length * MIN_SPANISH_SURNAME_SHARE;
  });
}

/** A frequent value of a column beside the names. */
export function isCategoryValue(text: string): boolean {
  return NOTE.test(foldText(text)) || GROUP.test(foldText(text));
}

/** A particle in a column of its own precedes the last name, whatever the order of the columns. */
export function joinNameParts(firstNames: string[], lastNames: string[]): PastedName {
  const isParticle = (text: string): boolean => text.replace(PARTICLES, '') === '';
  const firstName = firstNames.join(' ');
  const lastName = [...lastNames.filter(isParticle), ...lastNames.filter(text => !isParticle(text))]
    .join(' ')
    .replace(/, (?=[JS]r|I)/, ' ');
  return firstName && lastName
    ? { ...checkName(`${firstName} ${lastName}`), firstName, lastName }
    : checkName(firstName || lastName);
}

/** Reads "Ana Ruiz" and "Ruiz, Ana". Only `isLastNameFirst` tells "Díaz Roig, Ana" from "Leo Park, Lions". */
export function readWholeName(text: string, isLastNameFirst: boolean): PastedName {
  const parts = text
    .replace(/(\p{Ll}{3})\.$/u, '$1')
    .split(/ ?, ?/)
    .filter(Boolean);
  const [lastName = '', firstName, extraPart] = parts.filter(part => !isGenerationalSuffix(part));
  if (firstName === undefined) {
    return checkName(parts.join(' '));
  }
  return extraPart === undefined &&
    (isLastNameFirst || isSingleName(lastName)) &&
    !isCategoryValue(firstName)
    ? joinNameParts([firstName], [lastName, ...parts.filter(isGenerationalSuffix)])
    : { displayName: text, nameError: 'More than a name' };
}

/** Reads "Ruiz Ana" and "DE LA TOUR Jean Paul". */
export function readReversedName(text: string): PastedName {
  const [, lastName, firstName] =
    CAPITALIZED_LAST_NAME.exec(text) ?? /^(.+) (.+)$/.exec(text) ?? [];
  if (text.includes(',') || !lastName || !firstName) {
    return readWholeName(text, true);
  }
  return CAPITALIZED_LAST_NAME.test(text) || isSingleName(lastName)
    ? joinNameParts([firstName], [lastName])
    : { displayName: text, nameError: 'Put the first name first' };
}

function checkName(displayName: string): PastedName {
  if (Array.from(displayName).length > MAX_DISPLAY_NAME_LENGTH) {
    return { displayName, nameError: `Name is over ${MAX_DISPLAY_NAME_LENGTH} characters` };
  }
  const hasNote = displayName
    .toLowerCase()
    .split(' ')
    .some(word => NOTE.test(word));
  const [, nameError] = NAME_RULES.find(([pattern]) => pattern.test(displayName)) ?? [];
  return { displayName, nameError: hasNote ? 'More than a name' : nameError };
}
