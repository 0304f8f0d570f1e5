import { getVerdict, type SessionTotals } from '../../../src/domain/results/sessionTotals';

/** One student in a session of 1,000 s. */
function createTotals(measuredSeconds: number, mvpaSeconds: number): SessionTotals {
  return {
    id: 'session-1',
    classId: 'class-1',
    startedAt: '2027-01-08T10:05:00.000Z',
    durationSeconds: 1000,
    presentCount: 1,
    secondsInZone: [measuredSeconds - mvpaSeconds, 0, mvpaSeconds, 0, 0],
    mvpaSeconds,
  };
}

describe('getVerdict', () => {
  test('a share of exactly 50% at exactly 80% coverage is reached', () => {
    expect(getVerdict(createTotals(800, 400))).toBe('reached');
  });

  test('a share of 49.9% is below', () => {
    expect(getVerdict(createTotals(1000, 499))).toBe('below');
  });

  test('coverage of 79.9% is insufficient, whatever the share', () => {
    expect(getVerdict(createTotals(799, 799))).toBe('insufficientData');
  });

  test('a lesson without measured time is insufficient', () => {
    expect(getVerdict(createTotals(0, 0))).toBe('insufficientData');
  });
});
