import { NOT_MEDICAL_STATEMENT } from '../domain/notMedicalStatement';
import { SIGNAL_TIMEOUT_MS } from '../domain/session/freshness';
import {
  HOLD_TIMEOUT_MS,
  measurementSourceSchema,
  type MeasurementSource,
} from '../domain/session/sample';
import type { Session } from '../domain/session/session';
import { MINUTE_MS, SECOND_MS } from '../utils/time';

export interface ZoneScheme extends Pick<Session, 'thresholds' | 'mvpaFromZone'> {
  /** Names the sessions that used the scheme, in a report with several schemes. */
  scope?: string;
}

/** How a report's figures were measured. Both lists may contain duplicates. */
export interface ReportMethod {
  zoneSchemes: ZoneScheme[];
  sources: MeasurementSource[];
}

const SOURCE_DESCRIPTIONS: Record<MeasurementSource, string> = {
  strap: `heart-rate straps (a reading counts for up to ${SIGNAL_TIMEOUT_MS / SECOND_MS} s)`,
  observed: `teacher observation (a rating counts for up to ${HOLD_TIMEOUT_MS / MINUTE_MS} min)`,
  pulseCheck: `pulse checks (a result counts for up to ${HOLD_TIMEOUT_MS / MINUTE_MS} min)`,
};

/** Plain text: the definitions, thresholds and sources, and the not-medical statement. */
export function describeMethod({ zoneSchemes, sources }: ReportMethod): string {
  const sourceDescriptions = measurementSourceSchema.options
    .filter(source => sources.includes(source))
    .map(source => SOURCE_DESCRIPTIONS[source]);
  return [
    'MVPA is moderate-to-vigorous physical activity.',
    ...new Set(zoneSchemes.map(describeZoneScheme)),
    `Sources: ${sourceDescriptions.join(', ') || 'none'}.`,
    'MVPA share is MVPA time ÷ measured time. The share measured is measured time ÷ (students present × lesson length). Absent students are in no total.',
    NOT_MEDICAL_STATEMENT,
  ].join(' ');
}

function describeZoneScheme({ thresholds, mvpaFromZone, scope }: ZoneScheme): string {
  const prefix = scope === undefined ? '' : `${scope}: `;
  const [zone2, zone3, zone4, zone5] = thresholds;
  return `${prefix}Zones 2 to 5 start at ${zone2}%, ${zone3}%, ${zone4}% and ${zone5}% of maximum heart rate, with MVPA from zone ${mvpaFromZone}.`;
}
