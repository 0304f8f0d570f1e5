import { getUniqueName } from '../../../src/domain/roster/displayName';

test('keeps a name that no student has', () => {
  expect(getUniqueName('Ana Ruiz', ['Leo Park'])).toBe('Ana Ruiz');
});

test('appends 2 to the first duplicate', () => {
  expect(getUniqueName('Ana Ruiz', ['Ana Ruiz'])).toBe('Ana Ruiz 2');
});

test('takes the lowest free suffix', () => {
  expect(getUniqueName('Ana Ruiz', ['Ana Ruiz', 'Ana Ruiz 2', 'Ana Ruiz 4'])).toBe('Ana Ruiz 3');
});

test.each([
  ['letter case', 'ZOË LI'],
  ['extra spaces', ' Zoë \u00A0Li '],
  ['Unicode form', 'Zoe\u0308 Li'],
])('ignores %s when it compares names', (_difference, existingName) => {
  expect(getUniqueName('Zoë Li', [existingName])).toBe('Zoë Li 2');
});

test('truncates a name so that the suffix fits in 40 characters', () => {
  const name = 'x'.repeat(40);

  expect(getUniqueName(name, [name])).toBe(`${'x'.repeat(38)} 2`);
});

test('truncates between code points', () => {
  const name = '𠮷'.repeat(40);

  expect(getUniqueName(name, [name])).toBe(`${'𠮷'.repeat(38)} 2`);
});

test('leaves one space before the suffix when truncation ends at a space', () => {
  const name = `${'x'.repeat(37)} yz`;

  expect(getUniqueName(name, [name])).toBe(`${'x'.repeat(37)} 2`);
});
