import { getRosterPreview, isValidRow, parseRoster } from '../../../src/domain/roster/parseRoster';

/** Formats each flagged row as "lineNumber: error". */
function getErrors(text: string, existingNames: string[] = []): string[] {
  return parseRoster(text, existingNames).flatMap(row =>
    isValidRow(row) ? [] : `${row.lineNumber}: ${row.error}`,
  );
}

describe('a flagged line', () => {
  test.each([
    ['Zed, 40', 'Age must be a whole number from 5 to 19, not “40”.'],
    ['Ana Ruiz, 7B', 'not “7B”'],
    ['Ana Ruiz, 2013-04-02', 'not “2013-04-02”'],
    ['Ana Ruiz\tF\t12', "“F” isn't a name or an age"],
    ['1041,Ruiz,Ana', "“1041” isn't a name or an age"],
    ['Ana Ruiz 12', 'ends in a number'],
    ['Ana Ruiz 104233, 12', 'ends in a number'],
    ['Ana Ruiz 7B', 'has a number in the name'],
    ['Ana Ruiz (absent)', 'has a note after the name'],
    ['Ana Ruiz*', 'has “*”'],
    ['Ana Ruiz | 12', 'has “|” between its columns'],
    ['ana@example.org', 'has an email address'],
    ['JosÃ© Ruiz', 'damaged in copying'],
    ['Jos\uFFFD Ruiz', 'damaged in copying'],
    ['Ana Garcia-', 'ends in a dash'],
    ['Ana, Leo, Mia', 'has too many parts'],
    ['Ana Ruiz, Leo Park', 'could be one student or two'],
    ['Ana Ruiz     Leo Park', 'could be one student or two'],
    ['Ana and Leo', 'looks like two students'],
    ['Page 1 of 2', 'looks like a heading'],
    ['Attendance report', 'looks like a heading'],
    ['Hi Sam,', 'looks like part of a message'],
    ['Sent from my iPad', 'looks like part of a message'],
    ['x'.repeat(41), 'up to 40 characters'],
    ['Name,Age\n,12', 'The name is missing'],
    ['Name,Age\nAna Ruiz,12,7B', '“7B” has no heading'],
    ['Name,Grade,Age\nRuiz, Ana,7', '“Ruiz, Ana” fills two columns'],
    ['Name,Age,Name,Age\nAna Ruiz,12,Leo Park,13', 'two “Name” columns'],
  ])('names the cause for %j', (text, cause) => {
    expect(getErrors(text)).toEqual([expect.stringContaining(cause)]);
  });

  test('has its pasted text', () => {
    expect(parseRoster('Zed, 40', [])).toMatchObject([{ text: 'Zed, 40' }]);
  });

  test('does not consume the next line after an unclosed quote', () => {
    expect(parseRoster('"Ana Ruiz, 12\nLeo Park', [])).toMatchObject([
      { error: expect.stringContaining('quotation mark') },
      { displayName: 'Leo Park' },
    ]);
  });

  test('is not merged with the next line by ditto marks', () => {
    expect(getErrors('Name\tClass\nAna Ruiz\t"\nLeo Park\t"')).toEqual([
      expect.stringMatching(/^2: .*quotation mark/),
      expect.stringMatching(/^3: .*quotation mark/),
    ]);
  });

  test('has a line number that counts line breaks inside cells', () => {
    const text = 'Name,Notes,Age\nAna Ruiz,"new\nin May",12\nZed,,40';

    expect(getErrors(text)).toEqual([expect.stringMatching(/^4: Age/)]);
  });
});

test('flags a text column after full names instead of joining it to them', () => {
  expect(getErrors('Ana Ruiz\tBlue\nLeo Park\tRed\nMia Chen\tTom Lee')).toEqual([
    expect.stringContaining('“Blue” follows a full name'),
    expect.stringContaining('“Red” follows a full name'),
    expect.stringContaining('“Tom Lee” follows a full name'),
  ]);
});

describe('lines above a header', () => {
  test('are counted as skipped, without blank lines', () => {
    expect(getRosterPreview('Lincoln Middle\n\nPeriod 3\nName,Age\nAna Ruiz,12', [])).toEqual({
      rows: [{ lineNumber: 5, displayName: 'Ana Ruiz', age: 12 }],
      skippedLineCount: 2,
    });
  });

  test('are flagged when they have a name and an age', () => {
    expect(getErrors('Ana Ruiz,12\nName,Age\nZed,13')).toEqual([
      '1: “Ana Ruiz,12” is above the header row. Move the header to the top.',
    ]);
  });

  test('are imported when the heading only divides the list', () => {
    expect(parseRoster('Ana Ruiz\nStudents\nLeo Park', [])).toMatchObject([
      { displayName: 'Ana Ruiz' },
      { error: expect.stringContaining('looks like a heading') },
      { displayName: 'Leo Park' },
    ]);
  });
});

describe('limits', () => {
  const existingNames = Array.from({ length: 59 }, (_, index) => `Runner ${index + 1}`);

  test('flags the 61st student, counting existing students', () => {
    expect(getErrors('Ana Ruiz\nLeo Park', existingNames)).toEqual([
      '2: No room in this class. A class can have up to 60 students.',
    ]);
  });

  test('does not count a flagged line as a student', () => {
    expect(parseRoster('Zed, 40\nLeo Park', existingNames)[1]).toEqual({
      lineNumber: 2,
      displayName: 'Leo Park',
    });
  });

  test('flags a line after the 200th without parsing it', () => {
    expect(getErrors('Ana Ruiz\n'.repeat(201)).pop()).toMatch(/^201: Only the first 200 lines/);
  });

  test('flags a line above 5,000 characters', () => {
    expect(getErrors('x'.repeat(5_001))).toEqual([
      '1: This line is too long. Put one student on each line.',
    ]);
  });

  test('accepts 100,000 characters', () => {
    expect(parseRoster('Ana Ruiz'.padEnd(100_000, '\n'), [])).toEqual([
      { lineNumber: 1, displayName: 'Ana Ruiz' },
    ]);
  });

  test('refuses 100,001 characters', () => {
    expect(getErrors('Ana Ruiz'.padEnd(100_001, '\n'))).toEqual([
      '1: This list has more than 100,000 characters. Paste one class at a time.',
    ]);
  });
});
