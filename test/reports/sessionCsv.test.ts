import { setCorrections } from '../../src/domain/session/corrections';
import type { Sample } from '../../src/domain/session/sample';
import type { Correction } from '../../src/domain/session/session';
import { formatSessionCsv } from '../../src/reports/sessionCsv';
import {
  buildSessionReport,
  createObservation,
  createReadings,
  createSteadyReadings,
  type ReportStudent,
} from '../support/sessionReport';

function getStudentLines(students: ReportStudent[]) {
  return formatSessionCsv(buildSessionReport({ students })).split('\r\n').slice(1, -1);
}

test('an absent student has blank minutes and the source "absent"', () => {
  const student = { displayName: 'Leo', isAbsent: true, samples: [createObservation(0, 3)] };

  expect(getStudentLines([student])).toEqual(['Leo,,,,,,,absent']);
});

test('an unmeasured student has blank minutes and the source "no data"', () => {
  expect(getStudentLines([{ displayName: 'Leo' }])).toEqual(['Leo,,,,,,,no data']);
});

test('lists every source of a student in one cell', () => {
  const pulseCheck: Sample = { t: 90_000, source: 'pulseCheck', zone: 2 };
  const samples = [...createReadings({ 0: 150 }), createObservation(60, 3), pulseCheck];

  expect(getStudentLines([{ displayName: 'Ana', samples }])).toEqual([
    'Ana,0.0,0.5,0.5,0.5,0.0,1.0,strap + observed + pulse check',
  ]);
});

test('sorts by name, with "Removed student" last', () => {
  const lines = getStudentLines([
    { displayName: 'Zoe' },
    { displayName: 'Ben', isRemoved: true },
    { displayName: 'Émile' },
  ]);

  expect(lines.map(line => line.split(',')[0])).toEqual(['Émile', 'Zoe', 'Removed student']);
});

test('a name that is a formula stays text', () => {
  expect(getStudentLines([{ displayName: '=1+1' }])).toEqual([`"'=1+1",,,,,,,no data`]);
});

test('a student who sat out the whole lesson has blank minutes and that reason', () => {
  const student = {
    displayName: 'Leo',
    excusedRanges: [{ startMs: 0 }],
    samples: [createObservation(0, 3)],
  };

  expect(getStudentLines([student])).toEqual(['Leo,,,,,,,sitting out']);
});

test('a student who left early keeps their minutes', () => {
  const student = {
    displayName: 'Leo',
    excusedRanges: [{ startMs: 60_000 }],
    samples: [createObservation(0, 3)],
  };

  expect(getStudentLines([student])).toEqual(['Leo,0.0,0.0,1.0,0.0,0.0,1.0,observed']);
});

test('a student who has moved to another class keeps their name', () => {
  expect(getStudentLines([{ displayName: 'Ana', classId: 'other' }])).toEqual([
    'Ana,,,,,,,no data',
  ]);
});

test('sorts by last name when that is the name order', () => {
  const students = [{ displayName: 'Ana Ruiz' }, { displayName: 'Zoe Adams' }];

  const csv = formatSessionCsv(buildSessionReport({ students, nameOrder: 'lastName' }));

  expect(csv.match(/Ana|Zoe/g)).toEqual(['Zoe', 'Ana']);
});

test.each<[Correction, string]>([
  [{ type: 'exclusion', studentIds: ['student-0'] }, 'Student 1,,,,,,,readings set aside'],
  [
    { type: 'swap', studentIds: ['student-0', 'student-1'] },
    'Student 1,2.0,0.0,0.0,0.0,0.0,0.0,strap (readings swapped)',
  ],
])('discloses the correction %j', (correction, expected) => {
  const report = buildSessionReport({
    students: [150, 80].map(bpm => ({ samples: createSteadyReadings(bpm, 120) })),
    correctors: [recording => setCorrections(recording, [correction])],
  });

  expect(formatSessionCsv(report).split('\r\n')[1]).toBe(expected);
});
