import { downsampleReadings } from '../../../src/domain/session/downsample';
import { getFreshness } from '../../../src/domain/session/freshness';
import { computeProgress, getMsInZone } from '../../../src/domain/session/progress';
import { createStrapSamples, type Sample } from '../../../src/domain/session/sample';
import { createSample, createStream } from './createTestSession';

function getSecondsInZone(samples: Sample[], untilMs: number) {
  return getMsInZone(computeProgress(samples), untilMs).map(ms => ms / 1000);
}

test.each([
  [5_000, 'fresh'],
  [5_001, 'stale'],
  [30_000, 'stale'],
  [30_001, 'lost'],
])('a reading that is %i ms old is %s', (ageMs, expected) => {
  expect(getFreshness(ageMs)).toBe(expected);
});

test('only readings from 30 to 240 bpm become samples', () => {
  const readings = [0, 29, 30, 240, 241].map(bpm => ({ t: 0, bpm }));

  const samples = createStrapSamples(readings, 200, [50, 60, 70, 85]);

  expect(samples.map(sample => sample.bpm)).toEqual([30, 240]);
});

describe('credited time', () => {
  test('a student without samples earns none', () => {
    expect(getSecondsInZone([], 60_000)).toEqual([0, 0, 0, 0, 0]);
  });

  test('a dropout earns 30 s', () => {
    expect(getSecondsInZone([createSample('strap', 4)], 400_000)).toEqual([0, 0, 0, 30, 0]);
  });

  test.each(['observed', 'pulseCheck'] as const)('one %s sample earns 300 s', source => {
    expect(getSecondsInZone([createSample(source, 3)], 400_000)).toEqual([0, 0, 300, 0, 0]);
  });

  test('a strap reading ends an observation permanently', () => {
    const samples = [createSample('observed', 2), createSample('strap', 4, 10_000)];

    expect(getSecondsInZone(samples, 200_000)).toEqual([0, 10, 0, 30, 0]);
  });

  test('a reset ends the previous sample', () => {
    const samples = [createSample('observed', 2), createSample('reset', 2, 10_000)];

    expect(getSecondsInZone(samples, 200_000)).toEqual([0, 10, 0, 0, 0]);
  });
});

describe('downsampling', () => {
  function getKeptSeconds(samples: Sample[]) {
    return downsampleReadings(samples).map(sample => sample.t / 1000);
  }

  test('keeps one reading per 10 s of a steady stream, and the last', () => {
    expect(getKeptSeconds(createStream(3, 0, 25_000))).toEqual([0, 10, 20, 25]);
  });

  test('keeps the first reading in a new zone', () => {
    const samples = [...createStream(3, 0, 3_000), ...createStream(4, 4_000, 8_000)];

    expect(getKeptSeconds(samples)).toEqual([0, 4, 8]);
  });
});
