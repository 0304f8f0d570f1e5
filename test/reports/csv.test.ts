import { formatCsv } from '../../src/reports/csv';

test('starts with a BOM and ends each row with CRLF', () => {
  expect(
    formatCsv([
      ['Name', 'MVPA'],
      ['Ana', 2],
    ]),
  ).toBe('\uFEFFName,MVPA\r\nAna,2\r\n');
});

test.each([
  ['Ruiz, Ana', '"Ruiz, Ana"'],
  ['Ana "Annie" Ruiz', '"Ana ""Annie"" Ruiz"'],
])('quotes %s', (cell, expected) => {
  expect(formatCsv([[cell]])).toBe(`\uFEFF${expected}\r\n`);
});

test.each(['=1+1', '+44', '-Leo', '@SUM(A1)'])('keeps the formula %s as text', cell => {
  expect(formatCsv([[cell]])).toBe(`\uFEFF"'${cell}"\r\n`);
});

test.each(['<b>x</b>', 'a/b', 'Zoë 🏃', 'Anne-Marie'])('leaves %s unchanged', cell => {
  expect(formatCsv([[cell]])).toBe(`\uFEFF${cell}\r\n`);
});

test('writes minutes with a decimal dot, and null as a blank cell', () => {
  expect(formatCsv([['Ana', { seconds: 100 }, null]], '.')).toBe('\uFEFFAna,1.7,\r\n');
});

test('a region with a decimal comma gets that comma and semicolons', () => {
  expect(formatCsv([['Ana', { seconds: 100 }, 2.5]], ',')).toBe('\uFEFFAna;1,7;2,5\r\n');
});

test.each(['.', ','])('quotes text with any separator when decimals use "%s"', separator => {
  expect(formatCsv([['Ana;=4+4;'], ['Ana,=4+4,']], separator)).toBe(
    '\uFEFF"Ana;=4+4;"\r\n"Ana,=4+4,"\r\n',
  );
});

test.each([
  ['00417', '"=""00417"""'],
  ['202700010417', '"=""202700010417"""'],
  ['3-11', '"=""3-11"""'],
  ['417', '417'],
  ['S0417', 'S0417'],
  ['=0417', `"'=0417"`],
])('writes the identifier %s as %s', (identifier, expected) => {
  expect(formatCsv([[{ identifier }]], '.')).toBe(`\uFEFF${expected}\r\n`);
});
