import { isImplausiblyLow, type PulseResult } from '../../../domain/session/pulseCheck';
import { getZoneValue, type ZoneValues } from '../../../domain/zones';

interface EntryDescription {
  text: string;
  isWarning: boolean;
}

/**
 * "120 bpm · Steady" for a count, and "Zone 3 · Steady" for a signalled zone. A count that
 * `expectsDigit` is not yet too low.
 */
export function describePulseResult(
  result: PulseResult,
  zoneNames: ZoneValues<string>,
  expectsDigit: boolean,
): EntryDescription {
  const { zone, bpm } = result;
  const measurement = bpm === undefined ? `Zone ${zone}` : `${bpm} bpm`;
  const isWarning = !expectsDigit && isImplausiblyLow(result);
  return {
    text: `${measurement} · ${isWarning ? 'Too low?' : getZoneValue(zoneNames, zone)}`,
    isWarning,
  };
}
