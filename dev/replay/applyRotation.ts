import { isValidBpm } from '../../src/domain/heartRate';
import { getRotationTimeouts } from '../../src/domain/session/freshness';
import type { StrapReading } from '../../src/domain/session/sample';
import { SECOND_MS } from '../../src/utils/time';

/** Keeps the valid reading nearest to each turn, and gives it the timeouts of a rotating strap. */
export function applyRotation(readings: StrapReading[], intervalSeconds: number): StrapReading[] {
  const validReadings = readings.filter(({ bpm }) => isValidBpm(bpm));
  const turns: StrapReading[] = [];
  let nextTurnMs = 0;
  validReadings.forEach((reading, index) => {
    const nextReadingMs = validReadings[index + 1]?.t ?? Infinity;
    if (nextTurnMs - reading.t <= nextReadingMs - nextTurnMs) {
      turns.push({ ...reading, ...getRotationTimeouts(intervalSeconds) });
      nextTurnMs = reading.t + intervalSeconds * SECOND_MS;
    }
  });
  return turns;
}
