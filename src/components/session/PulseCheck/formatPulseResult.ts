import type { PulseResult } from '../../../domain/session/pulseCheck';
import { getZoneValue, type ZoneValues } from '../../../domain/zones';

/** "120 bpm · Steady" for a count, and "Zone 3 · Steady" for a signalled zone. */
export function formatPulseResult(
  { zone, bpm }: PulseResult,
  zoneNames: ZoneValues<string>,
): string {
  const measurement = bpm === undefined ? `Zone ${zone}` : `${bpm} bpm`;
  return `${measurement} · ${getZoneValue(zoneNames, zone)}`;
}
