import { createBaseName } from '../../src/reports/fileName';

const DATE = '2027-01-08T09:05:00Z';

test.each([
  ['7B', 'Rallybeat 7B 2027-01-08 0905'],
  ['Éducation 5ème (A)', 'Rallybeat Éducation 5ème (A) 2027-01-08 0905'],
  ['a/b', 'Rallybeat a b 2027-01-08 0905'],
  ['=1+1', 'Rallybeat 1 1 2027-01-08 0905'],
  ['<b>x</b>', 'Rallybeat b x b 2027-01-08 0905'],
  ['..\\"7B", set: 1?', 'Rallybeat 7B set 1 2027-01-08 0905'],
  ['🏃‍♀️', 'Rallybeat 2027-01-08 0905'],
])('the subject %s gives %s', (subject, expected) => {
  expect(createBaseName(subject, DATE)).toBe(expected);
});

test('a subject of 60 four-byte letters fits a file name of 255 bytes', () => {
  const fileName = `${createBaseName('𠮷'.repeat(60), DATE)}.pdf`;

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('a long subject keeps its end', () => {
  const subject = 'Year 10 Physical Education and Personal Fitness, Thursday, Group B';

  expect(createBaseName(subject, DATE)).toBe(
    'Rallybeat Year 10 Physical Educati…itness Thursday Group B 2027-01-08 0905',
  );
});
