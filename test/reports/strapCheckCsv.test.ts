import type { StrapCheck } from '../../src/domain/straps/strapCheck/strapCheck';
import { formatStrapCheckCsv } from '../../src/reports/strapCheckCsv';

const CHECK: StrapCheck = {
  startedAt: '2027-01-08T10:00:00.000Z',
  elapsedSeconds: 60,
  rotationIntervalSeconds: 12,
  results: [
    {
      strap: { id: 'a' },
      verdict: 'working',
      isBatteryLow: false,
      readingCount: 4,
      connections: [
        { outcome: 'connectFailed', attemptCount: 3, openCount: 5 },
        {
          outcome: 'streaming',
          attemptCount: 1,
          openCount: 4,
          connectMs: 600,
          discoveryMs: 2100,
          firstReadingMs: 450,
        },
      ],
    },
  ],
};

const ERROR = { loggedAt: '2027-01-07T09:00:00.000Z', operation: 'write', errorTypes: ['Error'] };

test.each([
  ['the failure counts', '1,working,,,false,4,1,0,0'],
  ['the timings of a connection', '1,streaming,1,4,600,2100,450'],
  ['the error log', '2027-01-07T09:00:00.000Z,write,Error,,,'],
])('has a line with %s', (_, expectedLine) => {
  const csv = formatStrapCheckCsv(CHECK, { system: 'android 35', errors: [ERROR] }, '.');

  expect(csv.split('\r\n')).toContain(expectedLine);
});
