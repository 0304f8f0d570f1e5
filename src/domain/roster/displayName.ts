import { getComparisonKey, normalizeText } from '../../utils/text';
import { MAX_DISPLAY_NAME_LENGTH } from './student';

const FIRST_SUFFIX_NUMBER = 2;
const GENERATIONAL_SUFFIX = /^(?:[JjSs][Rr]|II|III|IV)\.?$/;

/** Returns `displayName` normalized, with the lowest free suffix if `existingNames` contains it. */
export function getUniqueName(displayName: string, existingNames: string[]): string {
  return getUniqueNameByKeys(displayName, new Set(existingNames.map(getComparisonKey)));
}

/** `getUniqueName` for a caller that adds many names. `existingKeys` holds comparison keys. */
export function getUniqueNameByKeys(
  displayName: string,
  existingKeys: ReadonlySet<string>,
): string {
  const baseName = normalizeText(displayName);
  let candidate = baseName;
  let suffixNumber = FIRST_SUFFIX_NUMBER;
  while (existingKeys.has(getComparisonKey(candidate))) {
    candidate = appendSuffix(baseName, ` ${suffixNumber}`);
    suffixNumber += 1;
  }
  return candidate;
}

/** The words of a name, without a suffix such as "2" or "Jr.". */
export function getNameWords(displayName: string): string[] {
  return normalizeText(displayName)
    .split(' ')
    .filter((word, index) => /\p{L}/u.test(word) && (index === 0 || !isGenerationalSuffix(word)));
}

export function isGenerationalSuffix(word: string): boolean {
  return GENERATIONAL_SUFFIX.test(word);
}

function appendSuffix(baseName: string, suffix: string): string {
  const codePoints = Array.from(baseName).slice(0, MAX_DISPLAY_NAME_LENGTH - suffix.length);
  return codePoints.join('').trimEnd() + suffix;
}
