import * as z from 'zod';
import { clampNumber, getSum } from '../../utils/math';
import { MVPA_GUIDELINE_SHARE } from '../roster/target';
import { measurementSourceSchema, type MeasurementSource } from '../session/sample';
import {
  getSessionRef,
  planRefSchema,
  secondsInZoneSchema,
  sessionRefSchema,
  sessionSchema,
  type Session,
} from '../session/session';
import { getZoneValue, mapZones } from '../zones';
import { getDurationSeconds, listStudentResults, type StudentResult } from './studentResult';

/** A session has a verdict when this many students, or half of those present, are measured. */
export const MIN_MEASURED_STUDENT_COUNT = 5;

export type Verdict = 'reached' | 'below' | 'insufficientData';

const groupTimeSchema = z.object({ measuredSeconds: z.number(), mvpaSeconds: z.number() });
export type GroupTime = z.infer<typeof groupTimeSchema>;

/** The sums of any list of student results: a class in one session, or a student in many. */
const resultTotalsSchema = z.object({
  /** The students who took part at any time. */
  presentCount: z.number(),
  /** The sum of their own time. */
  ownSeconds: z.number(),
  secondsInZone: secondsInZoneSchema,
  mvpaSeconds: z.number(),
  /** The measured students, and their MVPA time. Every average of minutes divides these two. */
  measuredCount: z.number(),
  measuredMvpaSeconds: z.number(),
  /** The time of the students on a strap, and of the others. */
  strapped: groupTimeSchema.optional(),
  rated: groupTimeSchema.optional(),
});
export type ResultTotals = z.infer<typeof resultTotalsSchema>;

const zoneSettingsSchema = sessionSchema.pick({
  thresholds: true,
  mvpaFromZone: true,
  hrFormula: true,
  defaultMaxHr: true,
});
export type ZoneSettings = z.infer<typeof zoneSettingsSchema>;

/**
 * The index entry of an ended session. History and the term report read these instead of records.
 * Only a format 1 session with an unreadable record lacks its groups, settings and sources.
 */
export const sessionTotalsSchema = sessionRefSchema.extend({
  ...resultTotalsSchema.shape,
  plan: planRefSchema.optional(),
  durationSeconds: z.number(),
  zoneSettings: zoneSettingsSchema.optional(),
  sources: z.array(measurementSourceSchema).optional(),
});
export type SessionTotals = z.infer<typeof sessionTotalsSchema>;

export function getSessionTotals(session: Session): SessionTotals {
  const { plan, thresholds, mvpaFromZone, hrFormula, defaultMaxHr } = session;
  const results = listStudentResults(session);
  return {
    ...getSessionRef(session),
    ...sumResults(results),
    plan,
    durationSeconds: getDurationSeconds(session),
    zoneSettings: { thresholds, mvpaFromZone, hrFormula, defaultMaxHr },
    sources: listSources(results),
  };
}

export function sumResults(results: StudentResult[]): ResultTotals {
  const measuredResults = results.filter(({ isMeasured }) => isMeasured);
  return {
    presentCount: results.filter(hasTakenPart).length,
    ownSeconds: getSum(results.map(({ ownSeconds }) => ownSeconds)),
    secondsInZone: mapZones(zone =>
      getSum(results.map(result => getZoneValue(result.secondsInZone, zone))),
    ),
    mvpaSeconds: getSum(results.map(({ mvpaSeconds }) => mvpaSeconds)),
    measuredCount: measuredResults.length,
    measuredMvpaSeconds: getSum(measuredResults.map(({ mvpaSeconds }) => mvpaSeconds)),
    strapped: sumGroupTimes(results.filter(({ isOnStrap }) => isOnStrap)),
    rated: sumGroupTimes(results.filter(({ isOnStrap }) => !isOnStrap)),
  };
}

export function sumGroupTimes(times: GroupTime[]): GroupTime {
  return {
    measuredSeconds: getSum(times.map(({ measuredSeconds }) => measuredSeconds)),
    mvpaSeconds: getSum(times.map(({ mvpaSeconds }) => mvpaSeconds)),
  };
}

/** The sources of any of `items`, each once. */
export function listSources(items: { sources?: MeasurementSource[] }[]): MeasurementSource[] {
  return measurementSourceSchema.options.filter(source =>
    items.some(item => item.sources?.includes(source)),
  );
}

/** The MVPA shares of the students on a strap and of the rated ones. Null unless there are both. */
export function getGroupShares({
  strapped,
  rated,
}: ResultTotals): { strapped: number; rated: number } | null {
  if (!strapped?.measuredSeconds || !rated?.measuredSeconds) {
    return null;
  }
  return {
    strapped: strapped.mvpaSeconds / strapped.measuredSeconds,
    rated: rated.mvpaSeconds / rated.measuredSeconds,
  };
}

/** False for a student who was absent, or sat out the whole session. */
export function hasTakenPart({ attendance, ownSeconds }: StudentResult): boolean {
  return attendance === 'present' || ownSeconds > 0;
}

/** MVPA time over measured time, from 0 to 1. Null when no time was measured. */
export function getMvpaShare(
  totals: Pick<SessionTotals, 'secondsInZone' | 'mvpaSeconds'>,
): number | null {
  const measuredSeconds = getSum(totals.secondsInZone);
  return measuredSeconds > 0 ? totals.mvpaSeconds / measuredSeconds : null;
}

/** Measured time over the students' own time, from 0 to 1. */
export function getCoverage(totals: Pick<SessionTotals, 'secondsInZone' | 'ownSeconds'>): number {
  return totals.ownSeconds > 0 ? Math.min(getSum(totals.secondsInZone) / totals.ownSeconds, 1) : 0;
}

/** MVPA time per measured student. Null when nobody is measured. */
export function getMeanMvpaSeconds(
  totals: Pick<SessionTotals, 'measuredCount' | 'measuredMvpaSeconds'>,
): number | null {
  return totals.measuredCount > 0 ? totals.measuredMvpaSeconds / totals.measuredCount : null;
}

/** The number of measured students that a verdict needs. */
export function getRequiredMeasuredCount({ presentCount }: SessionTotals): number {
  return clampNumber(Math.ceil(presentCount / 2), 1, MIN_MEASURED_STUDENT_COUNT);
}

/** Compares a session with the guideline. Each limit is inclusive. */
export function getVerdict(totals: SessionTotals): Verdict {
  const mvpaShare = getMvpaShare(totals);
  if (mvpaShare === null || totals.measuredCount < getRequiredMeasuredCount(totals)) {
    return 'insufficientData';
  }
  return mvpaShare >= MVPA_GUIDELINE_SHARE ? 'reached' : 'below';
}
