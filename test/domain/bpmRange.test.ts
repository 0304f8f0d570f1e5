import { getBpmRange } from '../../src/domain/bpmRange';
import { ZONES } from '../../src/domain/zones';

test('gives each default zone its range for a max HR of 200', () => {
  expect(ZONES.map(zone => getBpmRange(zone, 200, [50, 60, 70, 85]))).toEqual([
    { maxBpm: 99 },
    { minBpm: 100, maxBpm: 119 },
    { minBpm: 120, maxBpm: 139 },
    { minBpm: 140, maxBpm: 169 },
    { minBpm: 170 },
  ]);
});

test('starts a zone at the next whole bpm: 85% of 198 is 168.3', () => {
  expect(getBpmRange(5, 198, [50, 60, 70, 85]).minBpm).toBe(169);
});

test('has no floating-point error: 0.55 * 200 is above 110', () => {
  expect(getBpmRange(2, 200, [55, 60, 70, 85]).minBpm).toBe(110);
});
