import {
  getMeanMvpaSeconds,
  getSessionTotals,
  getVerdict,
} from '../../../src/domain/results/sessionTotals';
import { createTestSession } from '../session/createTestSession';

/** A session of 1,000 s, with one student per entry of `measuredSeconds`. */
function createTotals(measuredSeconds: number[], mvpaShare = 1) {
  const session = createTestSession();
  return getSessionTotals({
    ...session,
    elapsedMs: 1_000_000,
    participants: measuredSeconds.map((_, index) => ({
      ...session.participants[0]!,
      studentId: `${index}`,
    })),
    results: measuredSeconds.map((seconds, index) => ({
      studentId: `${index}`,
      secondsInZone: [seconds - seconds * mvpaShare, 0, seconds * mvpaShare, 0, 0],
      sources: ['strap'],
    })),
  });
}

const createClassSeconds = (measuredCount: number, presentCount: number) =>
  Array.from({ length: presentCount }, (_, index) => (index < measuredCount ? 1000 : 0));

describe('getVerdict', () => {
  test('a share of exactly 50% at exactly 80% coverage is reached', () => {
    expect(getVerdict(createTotals([800], 0.5))).toBe('reached');
  });

  test('a share of 49.9% is below', () => {
    expect(getVerdict(createTotals([1000], 0.499))).toBe('below');
  });

  test('coverage of 79.9% is insufficient, whatever the share', () => {
    expect(getVerdict(createTotals([799]))).toBe('insufficientData');
  });

  test.each([
    [0, 1, 'insufficientData'],
    [4, 36, 'insufficientData'],
    [5, 36, 'reached'],
    [2, 5, 'insufficientData'],
    [2, 4, 'reached'],
  ])('with %i of %i students measured is %s', (measuredCount, presentCount, expected) => {
    expect(getVerdict(createTotals(createClassSeconds(measuredCount, presentCount)))).toBe(
      expected,
    );
  });
});

test('the mean is over the measured students', () => {
  expect(getMeanMvpaSeconds(createTotals([1000, 900, 100, 0]))).toBe(950);
});
