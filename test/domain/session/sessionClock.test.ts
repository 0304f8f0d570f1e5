import { advanceClock, canResume } from '../../../src/domain/session/sessionClock';
import { HOUR_MS } from '../../../src/utils/time';
import { createTestSession, STARTED_AT } from './createTestSession';

const START_MS = Date.parse(STARTED_AT);

test.each([
  { wasActive: true, wallDeltaMs: HOUR_MS, expectedMs: 1_000 },
  { wasActive: true, wallDeltaMs: -HOUR_MS, expectedMs: 1_000 },
  { wasActive: false, wallDeltaMs: HOUR_MS, expectedMs: HOUR_MS },
  { wasActive: false, wallDeltaMs: -HOUR_MS, expectedMs: 1_000 },
  { wasActive: false, wallDeltaMs: 18 * HOUR_MS, expectedMs: 8 * HOUR_MS },
])(
  'one monotonic second with wasActive $wasActive and wallDeltaMs $wallDeltaMs gives $expectedMs ms',
  ({ wasActive, wallDeltaMs, expectedMs }) => {
    const reading = { epochMs: START_MS + wallDeltaMs, monotonicDeltaMs: 1_000, wasActive };

    expect(advanceClock(createTestSession(), reading).elapsedMs).toBe(expectedMs);
  },
);

test.each([
  [2 * HOUR_MS, true],
  [2 * HOUR_MS + 1, false],
])('%i ms after the last save, canResume is %s', (downtimeMs, expected) => {
  expect(canResume(createTestSession(), START_MS + downtimeMs)).toBe(expected);
});
