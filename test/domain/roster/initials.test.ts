import fc from 'fast-check';
import {
  deriveInitials,
  findDuplicateInitials,
  repairInitials,
} from '../../../src/domain/roster/initials';
import { createStudent } from '../../../src/domain/roster/roster';
import { initialsFieldSchema, type Student } from '../../../src/domain/roster/student';

const createClassmates = (allInitials: string[]) =>
  allInitials.map(initials => ({ displayName: 'Classmate', initials }));

test.each([
  ['Bailey Bella Ben Jack Jo Layla Leah Leo', 'Ba Be B Ja J La Le L'],
  ['Bailey Bella Benjamin Ben', 'Ba Be B B'],
  ['김민서 김민지 김민준', '김 김민 김'],
])('a class of %s projects %s', (names, expected) => {
  const students = names
    .split(' ')
    .reduce<Student[]>(
      (roster, displayName) =>
        repairInitials([
          ...roster,
          createStudent({ id: displayName, classId: 'a' }, { displayName }, roster),
        ]),
      [],
    );

  expect(students.map(({ initials }) => initials).join(' ')).toBe(expected);
});

describe('deriveInitials', () => {
  test.each([
    ['Ana Ruiz', 'AR'],
    ['ana maría de la cruz', 'AC'],
    ['Ana Ruiz 2', 'AR'],
    ['Leo Park Jr.', 'LP'],
    ['JR Park', 'JP'],
    ['Zed', 'Z'],
    ['Zed 2', 'Z'],
    ['A\u030Ase Sørli', 'ÅS'],
    ["Sione 'Ulu", 'SU'],
    ['李明', '李'],
    ['𠮷田 太郎', '𠮷太'],
    ['ßa', 'S'],
    ['王 芳', '王'],
    ['李', '?'],
    ['🙂🙂', '🙂'],
    ['1041', '1'],
    ['=1+1', '='],
    [' ', '?'],
  ])('derives from "%s" the initials "%s"', (displayName, expected) => {
    expect(deriveInitials(displayName, [])).toBe(expected);
  });

  test('adds the second surname letter on a collision', () => {
    expect(deriveInitials('Alex REED', createClassmates(['AR']))).toBe('ARe');
  });

  test("adds the first name's second letter on a second collision", () => {
    expect(deriveInitials('Amy Reyes', createClassmates(['AR', 'ARe']))).toBe('AmR');
  });

  test('leaves a collision that no added letter resolves', () => {
    expect(deriveInitials('Amy Reyes', createClassmates(['AR', 'ARe', 'AmR']))).toBe('AR');
  });

  test('skips a letter that would spell an offensive word', () => {
    expect(deriveInitials('Finn Atkins', createClassmates(['FA']))).toBe('FiA');
  });

  test('adds letters to a one-word name on a collision', () => {
    expect(deriveInitials('Emily', createClassmates(['E', 'Em']))).toBe('Emi');
  });

  test('stays within three code points when case conversion expands letters', () => {
    expect(deriveInitials('ß ßİ', createClassmates(['SS']))).toBe('SSi');
  });

  test('returns valid initials for any valid name, with or without a collision', () => {
    const word = fc.string({ unit: 'binary', minLength: 1, maxLength: 9 });
    const name = fc.array(word, { minLength: 1, maxLength: 4 }).map(words => words.join(' '));

    fc.assert(
      fc.property(name, fc.boolean(), (displayName, hasCollision) => {
        const existingInitials = hasCollision ? [deriveInitials(displayName, [])] : [];
        const initials = deriveInitials(displayName, createClassmates(existingInitials));

        expect(initialsFieldSchema.safeParse(initials).success).toBe(true);
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});

describe('findDuplicateInitials', () => {
  test('returns only the initials that students share', () => {
    const students = ['AR', 'ARe', 'LP', 'ARe'].map(initials => ({ initials }));

    expect(findDuplicateInitials(students)).toEqual(new Set(['ARe']));
  });
});
