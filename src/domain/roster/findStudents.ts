import { getComparisonKey } from '../../utils/text';
import type { NameOrder } from '../settings';
import { sortByName } from './roster';
import type { Student } from './student';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** The students whose name contains every word of `searchText`, in alphabetical order. */
export function findStudents(
  students: Student[],
  searchText: string,
  nameOrder: NameOrder = 'firstName',
): Student[] {
  const words = getSearchKey(searchText).split(' ').filter(Boolean);
  const matches = students.filter(({ displayName }) =>
    words.every(word => getSearchKey(displayName).includes(word)),
  );
  return sortByName(matches, nameOrder);
}

/** Also drops accents and punctuation, so that "zoe obrien" finds "Zoë O’Brien". */
function getSearchKey(text: string): string {
  const unaccentedText = getComparisonKey(text)
    .normalize('NFD')
    .replace(/[\p{M}\p{P}]/gu, '');
  return Array.from(unaccentedText, letter => ASCII_BY_LETTER[letter] ?? letter).join('');
}
