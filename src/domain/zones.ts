import * as z from 'zod';
import { getSum } from '../utils/math';

export const ZONES = [1, 2, 3, 4, 5] as const;
export const zoneSchema = z.literal(ZONES);
export type Zone = z.infer<typeof zoneSchema>;

/** One value per zone, zone 1 first. */
export type ZoneValues<Value> = [Value, Value, Value, Value, Value];

/** The lowest percentage of max HR in zones 2, 3, 4 and 5. */
export type Thresholds = [number, number, number, number];

const ZONE_INDEXES = { 1: 0, 2: 1, 3: 2, 4: 3, 5: 4 } as const;

export function getZoneValue<Value>(values: ZoneValues<Value>, zone: Zone): Value {
  return values[ZONE_INDEXES[zone]];
}

/** Returns a copy of `values` with `amount` added to the value of `zone`. */
export function addZoneValue(
  values: ZoneValues<number>,
  zone: Zone,
  amount: number,
): ZoneValues<number> {
  const result: ZoneValues<number> = [values[0], values[1], values[2], values[3], values[4]];
  result[ZONE_INDEXES[zone]] += amount;
  return result;
}

export function mapZones<Value>(getValue: (zone: Zone) => Value): ZoneValues<Value> {
  return [getValue(1), getValue(2), getValue(3), getValue(4), getValue(5)];
}

export function getZone(bpm: number, maxHr: number, thresholds: Thresholds): Zone {
  // Compares integers: in floating point, 114 / 200 * 100 is below 57.
  let zone = 1;
  for (const threshold of thresholds) {
    zone += bpm * 100 >= threshold * maxHr ? 1 : 0;
  }
  return zone as Zone;
}

/** The lowest whole bpm in zones 2, 3, 4 and 5. */
export function getThresholdBpms(maxHr: number, thresholds: Thresholds): number[] {
  return thresholds.map(threshold => Math.ceil((threshold * maxHr) / 100));
}

/** The time in `mvpaFromZone` and above, in the unit of `timeInZone`. */
export function getMvpaTime(timeInZone: ZoneValues<number>, mvpaFromZone: Zone): number {
  return getSum(timeInZone.slice(ZONE_INDEXES[mvpaFromZone]));
}
