import { getCoverage } from '../../src/domain/results/sessionTotals';
import { describeSession, getSessionStats } from '../../src/reports/sessionText';
import { describeTimeline } from '../../src/reports/timelineText';
import { normalizeText } from '../../src/utils/text';
import { createSegments } from '../support/seed';
import {
  buildSessionHtml,
  buildSessionReport,
  buildSessionTimeline,
  createObservation,
  createSteadyReadings,
  FORMATTERS,
  type ReportSeed,
} from '../support/sessionReport';

const ACTIVE_STUDENT = { samples: [createObservation(0, 3)] };
const RESTING_STUDENT = { samples: [createObservation(0, 1)] };

function getStat(caption: string, seed: ReportSeed) {
  return getSessionStats(buildSessionReport(seed), FORMATTERS).find(
    stat => stat.caption === caption,
  );
}

test('three students at 100 s total 5.0 minutes', () => {
  const students = [ACTIVE_STUDENT, ACTIVE_STUDENT, ACTIVE_STUDENT];

  expect(getStat('class MVPA', { seconds: 100, students })?.value).toBe('5.0 min');
});

test.each([
  ['50% guideline reached', [ACTIVE_STUDENT, RESTING_STUDENT]],
  ['Below the 50% guideline', [RESTING_STUDENT]],
  ['Not enough data', [ACTIVE_STUDENT, {}, {}]],
])('gives the verdict "%s"', (expected, students) => {
  expect(getStat('of measured time in MVPA', { students })?.note).toBe(expected);
});

test.each([
  [120, 'Goal of 2 reached'],
  [119, '99% of the 2 min goal'],
])('%i s of MVPA is "%s"', (seconds, expected) => {
  const seed = { seconds, mvpaGoalMinutes: 2, students: [ACTIVE_STUDENT] };

  expect(getStat('class MVPA', seed)?.note).toBe(expected);
});

test('the average excludes an absent student', () => {
  const students = [ACTIVE_STUDENT, { isAbsent: true }];

  expect(getStat('MVPA per student', { students })?.value).toBe('2.0 min');
});

test('the average is a dash when every student is absent', () => {
  expect(getStat('MVPA per student', { students: [{ isAbsent: true }] })?.value).toBe('–');
});

test('the chart of an incomplete recording says that readings are missing', () => {
  const { session } = buildSessionReport({ students: [{}] });
  const timeline = { ...buildSessionTimeline({ students: [{}] }), isIncomplete: true };

  expect(describeTimeline(session, timeline, FORMATTERS)).toContain('Some readings are missing.');
});

describe('a lesson left running overnight', () => {
  const seed = { seconds: 24 * 3600, students: [ACTIVE_STUDENT] };
  const report = buildSessionReport(seed);

  test('names the day on which it ended', () => {
    expect(describeSession(report, '8 Jan', FORMATTERS)).toContain('10:05–10:05 on 9 Jan');
  });

  test('says why its chart ends early', () => {
    expect(describeTimeline(report.session, buildSessionTimeline(seed), FORMATTERS)).toBe(
      'Zone mix per minute. Nothing was measured after 10:10.',
    );
  });
});

describe('20 straps in a class of 36, without ratings', () => {
  const samples = [...createSteadyReadings(150, 1690), ...createSteadyReadings(80, 2400, 1690)];
  const seed = { seconds: 2400, students: [...Array(20).fill({ samples }), ...Array(16).fill({})] };

  test('has a verdict', () => {
    expect(getStat('of measured time in MVPA', seed)?.note).toBe('50% guideline reached');
  });

  test("has the wearers' average", () => {
    expect(getStat('MVPA per measured student', seed)?.value).toBe('28.2 min');
  });

  test('says how many were measured', () => {
    expect(buildSessionHtml(seed)).toContain('70% MVPA, 20 of 36 students measured');
  });
});

test('two students added in the last minute leave the time fully measured', () => {
  const lateStudent = { joinedAtMs: 2_340_000, samples: [createObservation(2340, 3)] };
  const students = [{ samples: createSteadyReadings(150, 2400) }, lateStudent, lateStudent];

  expect(getCoverage(buildSessionReport({ seconds: 2400, students }).totals)).toBe(1);
});

test("gives strapped and rated students' shares separately", () => {
  const students = [{ samples: createSteadyReadings(150, 120) }, RESTING_STUDENT];

  expect(getStat('students measured', { students })?.note).toBe('MVPA: straps 100%, rated 0%');
});

test('says how many measured students a result needs', () => {
  expect(getStat('students measured', { students: [ACTIVE_STUDENT, {}, {}] })?.note).toBe(
    'A result needs 2',
  );
});

test('the class MVPA of an unmeasured lesson is a dash', () => {
  expect(getStat('class MVPA', { students: [{}] })?.value).toBe('–');
});

test('a lesson of one second is 1 s long', () => {
  expect(getStat('MVPA per student', { seconds: 1, students: [ACTIVE_STUDENT] })?.note).toBe(
    'Out of 1 s',
  );
});

test('the description has the attendance and the name of the plan', () => {
  const report = buildSessionReport({
    segments: createSegments({ Relay: 2 }),
    students: [{}, { excusedRanges: [{ startMs: 0 }] }, { isAbsent: true }],
  });

  expect(normalizeText(describeSession(report, '8 Jan', FORMATTERS))).toBe(
    '8 Jan · 10:05–10:07 · 1 present, 1 sitting out, 1 absent · Relay games',
  );
});
