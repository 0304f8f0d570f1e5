import { describeSession, describeTimeline, getSessionStats } from '../../src/reports/sessionText';
import { buildSessionReport, createObservation, FORMATTERS } from '../support/sessionReport';

const ACTIVE_STUDENT = { samples: [createObservation(0, 3)] };
const RESTING_STUDENT = { samples: [createObservation(0, 1)] };

function getStat(caption: string, seed: Parameters<typeof buildSessionReport>[0]) {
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
  const report = { ...buildSessionReport({ students: [{}] }), isIncomplete: true };

  expect(describeTimeline(report, FORMATTERS)).toContain('Some readings are missing.');
});

describe('a lesson left running overnight', () => {
  const report = buildSessionReport({ seconds: 24 * 3600, students: [ACTIVE_STUDENT] });

  test('names the day on which it ended', () => {
    expect(describeSession(report, '8 Jan', FORMATTERS)).toContain('10:05–10:05 on 9 Jan');
  });

  test('says why its chart ends early', () => {
    expect(describeTimeline(report, FORMATTERS)).toBe(
      'Zone mix per minute. Nothing was measured after 10:10.',
    );
  });
});
