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
