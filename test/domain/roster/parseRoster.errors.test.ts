import { planImport } from '../../../src/domain/roster/import/planImport';
import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { parseTable } from '../../../src/domain/roster/paste/parseTable';
import { formatRows } from './formatRows';

test.each([
  ['Zed, 40', 'Age must be 5 to 19'],
  ['Ana Ruiz, 7B', 'Age must be 5 to 19'],
  ['Ana Ruiz, 2013-04-02', 'Age must be 5 to 19'],
  ['Ana Ruiz, 12.5', 'Age must be a whole number'],
  ['Ana Ruiz 12', 'Number in the name'],
  ['Ana Ruiz 104233, 12', 'Number in the name'],
  ['Ana Ruiz 7B', 'Number in the name'],
  ['Ana Ruiz (absent)', 'Note after the name'],
  ['Ana Ruiz\nMia Chen\nLeo Park   captain', 'Note after the name'],
  ['Ana Ruiz*', 'Symbol in the name'],
  ['ana@example.org', 'Email in the name'],
  ['JosÃ© Ruiz', 'A letter is damaged'],
  ['Jos\uFFFD Ruiz', 'A letter is damaged'],
  ['Ana Garcia-', 'Name looks cut off'],
  ['Ana Ruiz     Leo Park', 'Looks like two students'],
  ['Ana and Leo', 'Looks like two students'],
  ['Ana Ruiz, 12\nMia Chen\nLeo Park, Lions, 13', 'More than a name'],
  ['Ana Ruiz\nZed, absent', 'More than a name'],
  ['Ana\tRuiz\nMia\tChen\nLeo Park\tAsthma', 'More than a name'],
  ['Surname Forename\tReg\nRuiz Ana Sol\t7B', 'Put the first name first'],
  ['x'.repeat(41), 'Name is over 40 characters'],
  ['Name,Age\nLeo Park,13\n,12', 'Name is missing'],
  ['\u3164, 12', 'Name is missing'],
  ['Ana\tRuiz\nLeo Park\tLions', "Doesn't fit the columns"],
  ['Ana Ruiz\nLeo Park\nMia,Chen', "Doesn't fit the columns"],
  ['Name,Age\nAna Ruiz,12,7B', "Doesn't fit the columns"],
  ['First\tLast\tHouse\nAna\tRuiz\tRed\nLeo Park\tBlue', "Doesn't fit the columns"],
])('flags the last line of %j: %s', (text, expected) => {
  expect(formatRows(text).pop()).toBe(expected);
});

test.each([
  ['Page 1 of 2', 'Not a student'],
  ['Attendance report', 'Not a student'],
  ['PE Period 3', 'Not a student'],
  ['Ana Ruiz\n08/01/2027', 'Not a student'],
  ['Hi Sam,', 'Not a student'],
  ['Sent from my iPad', 'Not a student'],
  ['Ana Ruiz, 12\nTotal, 12', 'Not a student'],
  ['ID,Name\n71,Ana Ruiz\nLincoln Middle', 'Not a student'],
  ['Last Name,First Name,Mile\nRuiz,Ana,18\nClass average,,18', 'Not a student'],
  ['Mrs Fox', 'Staff'],
  ['Ana Ruiz\nThanks,\nOdile Farrow', 'Staff'],
  ['Ana Ruiz\nViele Grüße\nOdile Farrow', 'Staff'],
  ['Ana Ruiz\tStudent\nLeo Park\tStudent\nOdile Farrow\tTeacher', 'Staff'],
  ['Name,Status\nAna Ruiz,Withdrawn', 'Has left'],
  ['ID,Name\n71,Ana Ruiz\n71,Ana Ruiz', 'Repeated ID'],
])('leaves out the last line of %j: %s', (text, reason) => {
  expect(planImport(parseTable(text), []).rows.pop()).toMatchObject({ status: 'excluded', reason });
});

test('an unclosed quote does not consume the next line', () => {
  expect(formatRows('"Ana Ruiz, 12\nLeo Park')).toEqual(['Stray quotation mark', 'Leo Park']);
});

test('ditto marks do not merge two lines', () => {
  expect(formatRows('Name\tClass\nAna Ruiz\t"\nLeo Park\t"')).toEqual(['Ana Ruiz', 'Leo Park']);
});

test('a line number counts the line breaks inside cells', () => {
  const rows = parseRoster('Name,Notes,Age\nAna Ruiz,"new\nin May",12\nZed,,40', []);

  expect(rows.map(row => row.lineNumber)).toEqual([2, 4]);
});

describe('lines above a header', () => {
  test('are counted as skipped, without blank lines', () => {
    expect(parseTable('Lincoln Middle\n\nPeriod 3\nName,Age\nAna Ruiz,12').skippedLineCount).toBe(
      2,
    );
  });

  test('can be ticked when they have an age', () => {
    expect(formatRows('Ana Ruiz,12\nName,Age\nZed,13')).toEqual(['Above the header', 'Zed (13)']);
  });

  test('are imported when the heading only divides the list', () => {
    expect(formatRows('Ana Ruiz\nStudents\nLeo Park')).toEqual([
      'Ana Ruiz',
      'Not a student',
      'Leo Park',
    ]);
  });
});

describe('limits', () => {
  const existingNames = Array.from({ length: 59 }, (_, index) => `Runner ${index + 1}`);

  test('flags the 61st student, counting existing students and no flagged line', () => {
    expect(formatRows('Zed, 40\nAna Ruiz\nLeo Park', existingNames)).toEqual([
      'Age must be 5 to 19',
      'Ana Ruiz',
      'A class has up to 60 students',
    ]);
  });

  test('rejects a line after the 500th without parsing it', () => {
    expect(formatRows('Ana Ruiz\n'.repeat(501)).pop()).toBe('Only the first 500 lines are read');
  });

  test('accepts 100,000 characters', () => {
    expect(formatRows('Ana Ruiz'.padEnd(100_000, '\n'))).toEqual(['Ana Ruiz']);
  });

  test('refuses 100,001 characters', () => {
    expect(formatRows('Ana Ruiz'.padEnd(100_001, '\n'))).toEqual([
      'This list has more than 100,000 characters. Paste one class at a time.',
    ]);
  });
});
