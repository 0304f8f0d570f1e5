import { groupItems } from '../../utils/collections';
import { truncateMiddle } from '../../utils/text';

const LOWER_CASE_PARTICLES = / \p{Ll}+(?= \p{L})/gu;

/**
 * Fits each of `names` into `maxLength` characters. A long name keeps its first word and the
 * initials of the others. If that could be a classmate too, it keeps both of its ends instead.
 */
export function shortenNames(names: string[], maxLength: number): string[] {
  const namesByAbbreviation = groupItems(names, abbreviateName);

  return names.map(name => {
    const abbreviation = abbreviateName(name);
    const isUnique = namesByAbbreviation.get(abbreviation)?.length === 1;
    return truncateMiddle(name.length > maxLength && isUnique ? abbreviation : name, maxLength);
  });
}

/** "Ana Ruiz de Soto 2" is "Ana R.S. 2". */
function abbreviateName(name: string): string {
  return name
    .replace(LOWER_CASE_PARTICLES, '')
    .replace(/ (\p{L})\S+/gu, ' $1.')
    .replace(/\. (?=\p{L})/gu, '.');
}
