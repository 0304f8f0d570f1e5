import type { Sample } from '../../src/domain/session/sample';
import { formatSessionCsv } from '../../src/reports/sessionCsv';
import {
  buildSessionReport,
  createObservation,
  createReadings,
  type ReportStudent,
} from '../support/sessionReport';

function getStudentLines(students: ReportStudent[]) {
  return formatSessionCsv(buildSessionReport({ students })).split('\r\n').slice(1, -1);
}

test('an absent student has blank minutes and the source "absent"', () => {
  const student = { displayName: 'Leo', isAbsent: true, samples: [createObservation(0, 3)] };

  expect(getStudentLines([student])).toEqual(['Leo,,,,,,,absent']);
});

test('an unmeasured student has zero minutes and no source', () => {
  expect(getStudentLines([{ displayName: 'Leo' }])).toEqual(['Leo,0.0,0.0,0.0,0.0,0.0,0.0,']);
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
  expect(getStudentLines([{ displayName: '=1+1' }])).toEqual([`"'=1+1",0.0,0.0,0.0,0.0,0.0,0.0,`]);
});
