import { isValidRow, parseRoster } from '../../../src/domain/roster/parseRoster';
import rosterCases from '../../fixtures/rosterCases.json';

describe.each(rosterCases)('$title', ({ text, existingNames = [], expected, flaggedLines }) => {
  test('imports the expected students', () => {
    const students = parseRoster(text, existingNames)
      .filter(isValidRow)
      .map(({ displayName, age }) => (age === undefined ? [displayName] : [displayName, age]));

    expect(students).toEqual(expected);
  });

  test('flags the expected lines', () => {
    const flaggedRows = parseRoster(text, existingNames).filter(row => !isValidRow(row));

    expect(flaggedRows.map(row => row.lineNumber)).toEqual(flaggedLines);
  });
});
