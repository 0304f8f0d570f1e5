import fc from 'fast-check';
import { deriveInitials } from '../../../src/domain/roster/initials';
import { isValidRow, parseRoster } from '../../../src/domain/roster/parseRoster';
import { studentSchema } from '../../../src/domain/roster/student';
import { getComparisonKey } from '../../../src/utils/text';

const PARAMETERS = { seed: 19, numRuns: 500 };

const rosterToken = fc.constantFrom(
  ...['Ana', 'ana', 'Ruiz', '李明', 'ß', 'İ', '𠮷', 'Jr.', 'x'.repeat(39), 'Name', 'Age', 'Last'],
  ...['1', '12', '40', '1.', '•', '-', '"', ' ', ',', ';', '\t', '\u0301', '\u200D', '\uD800'],
);
const rosterLine = fc.oneof(
  { arbitrary: fc.string({ unit: rosterToken, maxLength: 5 }), weight: 4 },
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
);
const rosterText = fc
  .array(rosterLine, { maxLength: 30, size: 'max' })
  .map(lines => lines.join('\n'));

const student = fc.record({
  firstName: fc.constantFrom('Ana', 'Åse', "D'Arcy", 'Jean-Luc', 'Анна', 'أحمد'),
  lastName: fc.constantFrom('Ruiz', 'O’Neil', 'de la Cruz', 'Nguyễn', 'Page', 'Last', '李'),
  age: fc.integer({ min: 5, max: 19 }),
});

test('never throws', () => {
  fc.assert(
    fc.property(rosterText, fc.array(rosterLine), (text, existingNames) => {
      expect(() => parseRoster(text, existingNames)).not.toThrow();
    }),
    PARAMETERS,
  );
});

test('imports only rows that pass studentSchema', () => {
  fc.assert(
    fc.property(rosterText, text => {
      for (const row of parseRoster(text, []).filter(isValidRow)) {
        const initials = deriveInitials(row.displayName, []);
        const result = studentSchema.safeParse({ ...row, id: 'id', classId: 'classId', initials });

        expect(result.error).toBeUndefined();
      }
    }),
    PARAMETERS,
  );
});

test('imports unique names when the text is pasted twice', () => {
  fc.assert(
    fc.property(rosterText, text => {
      const rows = parseRoster(`${text}\n${text}`, []).filter(isValidRow);
      const keys = new Set(rows.map(row => getComparisonKey(row.displayName)));

      expect(keys.size).toBe(rows.length);
    }),
    PARAMETERS,
  );
});

test('imports every student of a table with any separator, quoting and line end', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(student, { selector: ({ firstName, lastName }) => firstName + lastName }),
      fc.constantFrom(',', ', ', ';', '\t'),
      fc.constantFrom('', '"'),
      fc.constantFrom('\n', '\r\n', '\r'),
      (students, separator, quote, lineEnd) => {
        const records = students.map(({ firstName, lastName, age }) => [lastName, firstName, age]);
        const text = [['Surname', 'Forename', 'Age'], ...records]
          .map(cells => cells.map(cell => quote + cell + quote).join(separator))
          .join(lineEnd);

        expect(parseRoster(text, [])).toMatchObject(
          students.map(({ firstName, lastName, age }) => ({
            displayName: `${firstName} ${lastName}`,
            age,
          })),
        );
      },
    ),
    PARAMETERS,
  );
});
