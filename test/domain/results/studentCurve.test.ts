import { getStudentCurve } from '../../../src/domain/results/studentCurve';
import type { Sample } from '../../../src/domain/session/sample';
import { createObservation, createReadings } from '../../support/sessionReport';

function getCurve(samples: Sample[], maxHr = 200) {
  return getStudentCurve(samples, maxHr, { thresholds: [50, 60, 70, 85], elapsedMs: 600_000 });
}

test('readings 30 s apart are on one line', () => {
  expect(getCurve(createReadings({ 0: 120, 30: 130 })).lines).toHaveLength(1);
});

test('readings 31 s apart leave a gap', () => {
  expect(getCurve(createReadings({ 0: 120, 31: 130 })).lines).toEqual([
    [{ t: 0, bpm: 120 }],
    [{ t: 31_000, bpm: 130 }],
  ]);
});

test('a strap change leaves a gap', () => {
  const reset: Sample = { t: 5_000, source: 'reset', zone: 3 };

  const curve = getCurve([...createReadings({ 0: 120 }), reset, ...createReadings({ 10: 130 })]);

  expect(curve.lines).toHaveLength(2);
});

test('an observation lasts for its hold, in the middle of its band', () => {
  expect(getCurve([createObservation(60, 3)]).observations).toEqual([
    { startMs: 60_000, endMs: 360_000, bpm: 130 },
  ]);
});

test('a counted pulse check keeps its bpm', () => {
  const pulseCheck: Sample = { t: 0, source: 'pulseCheck', zone: 3, bpm: 124 };

  expect(getCurve([pulseCheck]).pulseChecks[0]?.bpm).toBe(124);
});

test("each band starts at the student's lowest bpm in that zone", () => {
  expect(getCurve([], 198).bands.map(band => band.minBpm)).toEqual([69, 99, 119, 139, 169]);
});

test('the bpm range extends to the lowest and the highest reading', () => {
  expect(getCurve(createReadings({ 0: 45, 1: 215 }))).toMatchObject({ minBpm: 45, maxBpm: 215 });
});
