import { NOT_MEDICAL_STATEMENT } from '../domain/notMedicalStatement';
import { MIN_MEASURED_STUDENT_COUNT } from '../domain/results/sessionTotals';
import { MIN_OWN_TIME_COVERAGE, MIN_SESSION_COVERAGE } from '../domain/results/studentResult';
import { MAX_SIGNAL_TIMEOUT_MS, SIGNAL_TIMEOUT_MS } from '../domain/session/freshness';
import {
  HOLD_TIMEOUT_MS,
  measurementSourceSchema,
  type MeasurementSource,
} from '../domain/session/sample';
import type { Session } from '../domain/session/session';
import type { HrFormula } from '../domain/settings';
import { formatPercent } from '../utils/format';
import { MINUTE_MS, SECOND_MS } from '../utils/time';

export interface ZoneScheme extends Pick<
  Session,
  'thresholds' | 'mvpaFromZone' | 'hrFormula' | 'defaultMaxHr'
> {
  /** Names the sessions that used the scheme, in a report with several schemes. */
  scope?: string;
}

/** How a report's figures were measured. Both lists may contain duplicates. */
export interface ReportMethod {
  zoneSchemes: ZoneScheme[];
  sources: MeasurementSource[];
}

const SOURCE_DESCRIPTIONS: Record<MeasurementSource, string> = {
  strap: `heart-rate straps (a reading counts for up to ${SIGNAL_TIMEOUT_MS / SECOND_MS} s, or ${MAX_SIGNAL_TIMEOUT_MS / SECOND_MS} s while straps take turns)`,
  observed: `teacher observation (a rating counts for up to ${HOLD_TIMEOUT_MS / MINUTE_MS} min)`,
  pulseCheck: `pulse checks (a result counts for up to ${HOLD_TIMEOUT_MS / MINUTE_MS} min)`,
};

const FORMULA_TEXTS: Record<HrFormula, string> = { tanaka: '208 − 0.7 × age', fox: '220 − age' };

const DEFINITIONS = [
  'MVPA share is MVPA time ÷ measured time. Unmeasured time, absences and time sitting out are left out, and never count as rest.',
  `A student is measured with data for ${formatPercent(MIN_OWN_TIME_COVERAGE)} of their time and ${formatPercent(MIN_SESSION_COVERAGE)} of the lesson; only those are in averages of minutes.`,
  `A lesson has a result when ${MIN_MEASURED_STUDENT_COUNT} students, or half of those present, are measured.`,
];

/** Plain text: the definitions, formula, thresholds and sources, and the not-medical statement. */
export function describeMethod({ zoneSchemes, sources }: ReportMethod): string {
  const sourceDescriptions = measurementSourceSchema.options
    .filter(source => sources.includes(source))
    .map(source => SOURCE_DESCRIPTIONS[source]);
  return [
    'MVPA is moderate-to-vigorous physical activity.',
    ...new Set(zoneSchemes.map(describeZoneScheme)),
    `Sources: ${sourceDescriptions.join(', ') || 'none'}.`,
    ...DEFINITIONS,
    NOT_MEDICAL_STATEMENT,
  ].join(' ');
}

function describeZoneScheme(scheme: ZoneScheme): string {
  const prefix = scheme.scope === undefined ? '' : `${scheme.scope}: `;
  const [zone2, zone3, zone4, zone5] = scheme.thresholds;
  return `${prefix}Zones 2 to 5 start at ${zone2}%, ${zone3}%, ${zone4}% and ${zone5}% of maximum heart rate, with MVPA from zone ${scheme.mvpaFromZone}. ${describeFormula(scheme)}`;
}

function describeFormula({ hrFormula, defaultMaxHr }: ZoneScheme): string {
  return hrFormula === undefined || defaultMaxHr === undefined
    ? 'The formula for maximum heart rate was not recorded.'
    : `Maximum heart rate is ${FORMULA_TEXTS[hrFormula]} (${defaultMaxHr} without an age), unless set for a student.`;
}
