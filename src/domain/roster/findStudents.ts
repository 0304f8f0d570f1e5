import { compareText, getComparisonKey } from '../../utils/text';
import type { Student } from './student';

/** The students whose name contains every word of `searchText`, in alphabetical order. */
export function findStudents(students: Student[], searchText: string): Student[] {
  const words = getSearchKey(searchText).split(' ');
  return students
    .filter(({ displayName }) => words.every(word => getSearchKey(displayName).includes(word)))
    .sort((left, right) => compareText(left.displayName, right.displayName));
}

/** Also drops accents and punctuation, so that "zoe obrien" finds "Zoë O’Brien". */
function getSearchKey(text: string): string {
  return getComparisonKey(text)
    .normalize('NFD')
    .replace(/[\p{M}\p{P}]/gu, '');
}
