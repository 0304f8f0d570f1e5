import fc from 'fast-check';
import type { Classmate } from '../../../src/domain/roster/import/matchStudents';
import { planImport, type ImportChoices } from '../../../src/domain/roster/import/planImport';
import { isValidRow, parseRoster } from '../../../src/domain/roster/parseRoster';
import { parseTable } from '../../../src/domain/roster/paste/parseTable';
import { formatRows } from './formatRows';

const ROSTER: Classmate[] = [
  { id: 'ana', displayName: 'Ana Ruiz', age: 12, externalId: '071' },
  { id: 'leo', displayName: 'Leo Park' },
  { id: 'liam', displayName: 'Liam O’Brien' },
  { id: 'mia', displayName: 'Mia Chen' },
];

function planRows(text: string, choices?: ImportChoices, roster = ROSTER) {
  return planImport(parseTable(text), roster, choices).rows;
}

describe('an updated register', () => {
  const REGISTER = "ID,Name,Age\n71,Ana Ruiz,13\n72,leo park,13\n,Liam O'Brien,\n75,Tom Lee,12";

  test('adds only the new student', () => {
    expect(planRows(REGISTER).map(row => row.status)).toEqual([
      'existing',
      'updated',
      'existing',
      'new',
    ]);
  });

  test('fills in a missing age and ID', () => {
    expect(planRows(REGISTER)[1]).toMatchObject({
      studentId: 'leo',
      changes: { age: 13, externalId: '72' },
    });
  });

  test('lists the student whom it no longer has', () => {
    expect(planImport(parseTable(REGISTER), ROSTER).missingStudents).toMatchObject([{ id: 'mia' }]);
  });

  test('of 32 students with namesakes adds nobody when it is pasted again', () => {
    const text = 'Ana Ruiz\nLeo Park\n'.repeat(16);

    expect(new Set(formatRows(text, formatRows(text)))).toEqual(new Set(['Already in this class']));
  });
});

test('two repeated names are namesakes, and no register', () => {
  expect(formatRows('Ana Ruiz\nLeo Park', ['Ana Ruiz', 'Leo Park'])).toEqual([
    'Ana Ruiz 2',
    'Leo Park 2',
  ]);
});

describe('a student ID', () => {
  test('with its name is that student, even in a paste of one row', () => {
    expect(planRows('ID,Name\n071,Ana Ruiz')).toMatchObject([{ status: 'existing' }]);
  });

  test('with another name is flagged', () => {
    expect(planRows('ID,Name\n071,Tom Lee')).toMatchObject([{ reason: 'Ana Ruiz has this ID' }]);
  });

  test('that differs makes a namesake a new student in a register', () => {
    const rows = planRows('ID,Name\n99,Ana Ruiz\n071,Ana Ruiz\n72,Leo Park\n74,Mia Chen');

    expect(rows[0]).toMatchObject({ draft: { displayName: 'Ana Ruiz 2', externalId: '99' } });
  });

  test('from another school system adds no second copy of the class', () => {
    const roster = ROSTER.map(student => ({ ...student, externalId: student.id }));

    const rows = planRows('ID,Name\n81,Ana Ruiz\n82,Leo Park\n83,Mia Chen', {}, roster);

    expect(rows.map(row => row.status)).toEqual(['existing', 'existing', 'existing']);
  });

  test('is not saved twice when its repeated row is ticked', () => {
    const editsByKey = { '1:80,Zed Fox': { isIncluded: true } };

    expect(planRows('ID,Name\n80,Tom Lee\n80,Zed Fox', { editsByKey })[1]).toMatchObject({
      draft: { displayName: 'Zed Fox', externalId: undefined },
    });
  });
});

test('the default age does not replace a pasted one', () => {
  expect(planRows('Tom Lee, 13\nZed', { defaultAge: 12 })).toMatchObject([
    { draft: { age: 13 } },
    { draft: { age: 12 } },
  ]);
});

describe("editing one row never changes another row's name", () => {
  const PARAMETERS = { seed: 16, numRuns: 300 };
  const NAMES = [
    'Ana Ruiz',
    'Leo Park',
    'Mia Chen',
    'Ruby Wood',
    'Tom Lee',
    'Zed Fox',
    'Åse Sørli',
  ];
  const formatLine = fc.constantFrom<(name: string) => string>(
    name => name,
    name => `${name}, 12`,
    name => `${name}\tRed\t12`,
    name => `${name.replace(' ', '\t')}\t12`,
    name => name.split(' ').reverse().join(', '),
  );
  const lines = fc.tuple(fc.shuffledSubarray(NAMES, { minLength: 4 }), formatLine);
  const typedText = fc.string({
    unit: fc.constantFrom('Bo', 'Diaz', 'Red', '13', ' ', ', ', '\t', ';'),
    minLength: 1,
  });

  test('in its dialog', () => {
    fc.assert(
      fc.property(lines, typedText, fc.boolean(), ([names, format], displayName, isIncluded) => {
        const table = parseTable(names.map(format).join('\n'));
        const { key } = planImport(table, []).rows[0]!;

        const { rows } = planImport(table, [], {
          editsByKey: { [key]: { displayName, isIncluded } },
        });

        expect(rows.slice(1)).toMatchObject(
          names.slice(1).map(name => ({ draft: { displayName: name } })),
        );
      }),
      PARAMETERS,
    );
  });

  test('in the pasted text', () => {
    fc.assert(
      fc.property(lines, fc.nat(3), typedText, ([names, format], editedIndex, editedLine) => {
        const text = names
          .map((name, index) => (index === editedIndex ? editedLine : format(name)))
          .join('\n');

        const otherRows = parseRoster(text, [])
          .filter(isValidRow)
          .filter(row => row.lineNumber !== editedIndex + 1);

        expect(otherRows.filter(row => row.displayName !== names[row.lineNumber - 1])).toEqual([]);
      }),
      PARAMETERS,
    );
  });
});
