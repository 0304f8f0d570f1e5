import { isValidRow, parseRoster } from '../../../src/domain/roster/parseRoster';
import { removeImportedLines } from '../../../src/domain/roster/removeImportedLines';

function getRemainingText(text: string) {
  return removeImportedLines(text, parseRoster(text, []).filter(isValidRow));
}

test('keeps the flagged lines in their order', () => {
  expect(getRemainingText('Zed, 40\r\n\r\nAna Ruiz\r\nMia, 3')).toBe('Zed, 40\nMia, 3');
});

test('removes the list number of a flagged line', () => {
  expect(getRemainingText('1\tAna Ruiz\t12\n2\tLeo Park\t40')).toBe('Leo Park\t40');
});

test('keeps the header row above a flagged line', () => {
  const text = 'ID,Surname,Forename,Age\n1,Ruiz,Ana,12\n2,Park,Leo,40';

  expect(getRemainingText(text)).toBe('ID,Surname,Forename,Age\n2,Park,Leo,40');
});

test('removes every line of an imported row that has a line break in a cell', () => {
  const text = 'Name,Notes,Age\nAna Ruiz,"Left\nhanded",12\nZed,,40';

  expect(getRemainingText(text)).toBe('Name,Notes,Age\nZed,,40');
});
