import type { Outcome } from '../../../src/domain/results/studentSessions';
import {
  buildAnaReport,
  buildStudentReports,
  type EndedSessionSeed,
} from '../../support/termReport';

const JANUARY_5 = { start: '2027-01-05T10:05' };
const JANUARY_6 = { start: '2027-01-06T10:05' };
const JANUARY_7 = { start: '2027-01-07T10:05' };

describe('the outcome of a lesson with a target of 20 of 40 minutes', () => {
  test.each<[string, Partial<EndedSessionSeed>, Outcome]>([
    ['exactly the target', { mvpaMinutes: 20 }, 'met'],
    ['just below the target', { mvpaMinutes: 19.9 }, 'missed'],
    ['a personal target of 10', { mvpaMinutes: 10, targetMinutes: 10 }, 'met'],
    [
      'half of a lesson that ended early',
      { minutes: 20, measuredMinutes: 20, mvpaMinutes: 10 },
      'met',
    ],
    [
      'the target in a lesson that overran',
      { minutes: 60, measuredMinutes: 60, mvpaMinutes: 20 },
      'met',
    ],
    ['half of the time around a gap', { measuredMinutes: 32, mvpaMinutes: 16 }, 'met'],
    [
      'half of the time before an injury',
      { sitsOutFromMinute: 24, measuredMinutes: 24, mvpaMinutes: 12 },
      'met',
    ],
    ['the full target without being measured', { measuredMinutes: 20, mvpaMinutes: 20 }, 'met'],
    ['less without being measured', { measuredMinutes: 20, mvpaMinutes: 19 }, 'unmeasured'],
    [
      'sitting out throughout',
      { sitsOutFromMinute: 0, measuredMinutes: 0, mvpaMinutes: 0 },
      'satOut',
    ],
    ['an absence', { isAbsent: true }, 'absent'],
  ])('for %s', (_, seed, expectedOutcome) => {
    expect(buildAnaReport({ ...JANUARY_5, ...seed }).sessions[0]?.outcome).toBe(expectedOutcome);
  });
});

test("a short format 1 lesson's target stays half of its length", () => {
  const { sessions } = buildAnaReport({
    ...JANUARY_5,
    settings: { hrFormula: undefined },
    minutes: 20,
    measuredMinutes: 20,
    mvpaMinutes: 6,
    targetMinutes: 10,
  });

  expect(sessions[0]?.targetSeconds).toBe(600);
});

test("a format 1 lesson's target follows its corrected length", () => {
  const { sessions } = buildAnaReport({
    ...JANUARY_5,
    settings: { hrFormula: undefined },
    minutes: 40,
    targetMinutes: 560,
  });

  expect(sessions[0]?.result.targetMinutes).toBe(20);
});

test('a grade has only the counted lessons', () => {
  const { grade } = buildAnaReport(
    JANUARY_5,
    { ...JANUARY_6, source: 'observed', mvpaMinutes: 5 },
    { ...JANUARY_7, measuredMinutes: 5, mvpaMinutes: 5 },
  );

  expect(grade).toEqual({ countedCount: 2, metCount: 1, strapCount: 1 });
});

test("time recorded during an absence is not in the student's totals", () => {
  expect(buildAnaReport(JANUARY_5, { ...JANUARY_7, isAbsent: true }).totals.mvpaSeconds).toBe(1800);
});

test('each lesson keeps its own first MVPA zone', () => {
  const { totals } = buildAnaReport(JANUARY_5, { ...JANUARY_7, settings: { mvpaFromZone: 4 } });

  expect(totals.mvpaSeconds).toBe(1800);
});

test('a deleted student is listed last as "Removed student"', () => {
  const reports = buildStudentReports({ removedNames: ['Ana Ruiz'], sessions: [JANUARY_5] });

  expect(reports.map(({ displayName }) => displayName)).toEqual(['Leo Park', 'Removed student']);
});
