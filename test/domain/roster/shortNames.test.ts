import { shortenNames } from '../../../src/domain/roster/shortNames';

test('a name that fits is kept', () => {
  expect(shortenNames(['Ibrahim Diallo'], 14)).toEqual(['Ibrahim Diallo']);
});

test('a long name keeps its first word and the initials of the others', () => {
  expect(shortenNames(['Aisha Venkataraghavan Subramaniam'], 14)).toEqual(['Aisha V.S.']);
});

test('a particle has no initial', () => {
  expect(shortenNames(['Ana van der Westhuizen'], 14)).toEqual(['Ana W.']);
});

test("a duplicate's suffix is kept", () => {
  expect(shortenNames(['Maria Montgomery', 'Maria Montgomery 2'], 14)).toEqual([
    'Maria M.',
    'Maria M. 2',
  ]);
});

test('names with the same abbreviation keep their ends', () => {
  expect(shortenNames(['Maria Montgomery-Smith', 'Maria Montgomery-Jones'], 14)).toEqual([
    'Maria M…-Smith',
    'Maria M…-Jones',
  ]);
});
