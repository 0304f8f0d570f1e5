import type { Student } from './student';

/** A shorter name, such as "Ed", is part of too many ordinary words ("Red"). */
const MIN_SUBSTRING_LENGTH = 3;

/** Returns a function that tells whether a text has a part of the name of one of `students`. */
export function createNameDetector(students: Student[]): (text: string) => boolean {
  const nameWords = [...new Set(students.flatMap(({ displayName }) => splitWords(displayName)))];
  return text =>
    splitWords(text).some(textWord => nameWords.some(nameWord => matchesName(textWord, nameWord)));
}

function matchesName(textWord: string, nameWord: string): boolean {
  // Chinese, Japanese and Korean have no letter case, and no space between the parts of a name.
  if (nameWord === nameWord.toUpperCase()) {
    return textWord.includes(nameWord) || nameWord.includes(textWord);
  }
  return nameWord.length >= MIN_SUBSTRING_LENGTH
    ? textWord.includes(nameWord)
    : nameWord.length > 1 && [nameWord, `${nameWord}s`].includes(textWord);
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
