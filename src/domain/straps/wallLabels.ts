import type { Student } from '../roster/student';
import type { Strap } from './strap';

/** A shorter name, such as "Ed", is part of too many ordinary words ("Red"). */
const MIN_SUBSTRING_LENGTH = 3;
const NUMBERED_LABEL_PATTERN = /^(\p{L}).*?(\d{1,3})$/u;

/**
 * The text that may be projected for each labelled strap, by strap id. A label with the name of one
 * of `students` in it has none, or only its first letter and number: with a Sam Green in the
 * school, "Green 07" becomes "G 07".
 */
export function getWallLabels(straps: Strap[], students: Student[]): Map<string, string> {
  const nameWords = [...new Set(students.flatMap(({ displayName }) => splitWords(displayName)))];
  const wallLabels = new Map<string, string>();
  for (const { id, label = '' } of straps) {
    const hasName = splitWords(label).some(labelWord =>
      nameWords.some(nameWord => matchesName(labelWord, nameWord)),
    );
    const text = hasName ? NUMBERED_LABEL_PATTERN.exec(label)?.slice(1).join(' ') : label;
    if (text) {
      wallLabels.set(id, text);
    }
  }
  return wallLabels;
}

function matchesName(labelWord: string, nameWord: string): boolean {
  // Chinese, Japanese and Korean have no letter case, and no space between the parts of a name.
  if (nameWord === nameWord.toUpperCase()) {
    return labelWord.includes(nameWord) || nameWord.includes(labelWord);
  }
  return nameWord.length >= MIN_SUBSTRING_LENGTH
    ? labelWord.includes(nameWord)
    : nameWord.length > 1 && [nameWord, `${nameWord}s`].includes(labelWord);
}

/** The runs of letters, in lower case and without accents. "JoLi" is two words. */
function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/\p{M}/gu, '').normalize('NFC');
  return (
    plainText
      .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? []
  );
}
