import type { Correction } from '../../src/domain/session/session';
import { describeCorrection } from '../../src/reports/correctionText';
import { buildSessionReport, FORMATTERS } from '../support/sessionReport';

test.each([
  [{}, 'Readings swapped: Ana and Leo'],
  [{ untilMs: 300_000 }, 'Readings swapped: Ana and Leo, up to 10:10'],
  [
    { sinceMs: 120_000, untilMs: 300_000 },
    'Readings swapped: Ana and Leo, from 10:07, up to 10:10',
  ],
])('a swap with the limits %j reads "%s"', (limits, expectedText) => {
  const students = [{ displayName: 'Ana' }, { displayName: 'Leo' }];
  const report = buildSessionReport({ seconds: 600, students });
  const swap: Correction = { type: 'swap', studentIds: ['student-0', 'student-1'], ...limits };

  expect(describeCorrection(report, swap, FORMATTERS)).toBe(expectedText);
});
