import * as z from 'zod';
import { getSum } from '../../utils/math';
import { MVPA_GUIDELINE_SHARE } from '../roster/target';
import {
  getSessionRef,
  planRefSchema,
  secondsInZoneSchema,
  sessionRefSchema,
  type Session,
} from '../session/session';
import { getZoneValue, mapZones } from '../zones';
import { getDurationSeconds, listStudentResults, type StudentResult } from './studentResult';

/** A session has a verdict when this many students, or half of those present, are measured. */
export const MIN_MEASURED_STUDENT_COUNT = 5;

export type Verdict = 'reached' | 'below' | 'insufficientData';

/** The class totals of an ended session, over its present students. History lists these. */
export const sessionTotalsSchema = sessionRefSchema.extend({
  plan: planRefSchema.optional(),
  durationSeconds: z.number(),
  /** The students who took part at any time. */
  presentCount: z.number(),
  /** The sum of their own time. */
  ownSeconds: z.number(),
  secondsInZone: secondsInZoneSchema,
  mvpaSeconds: z.number(),
  /** The measured students, and their MVPA time. Every average of minutes divides these two. */
  measuredCount: z.number(),
  measuredMvpaSeconds: z.number(),
});
export type SessionTotals = z.infer<typeof sessionTotalsSchema>;

export function getSessionTotals(session: Session): SessionTotals {
  return sumResults(session, listStudentResults(session));
}

/** The totals of a part of the class. */
export function sumResults(session: Session, results: StudentResult[]): SessionTotals {
  const measuredResults = results.filter(({ isMeasured }) => isMeasured);
  return {
    ...getSessionRef(session),
    plan: session.plan,
    durationSeconds: getDurationSeconds(session),
    presentCount: results.filter(hasTakenPart).length,
    ownSeconds: getSum(results.map(({ ownSeconds }) => ownSeconds)),
    secondsInZone: mapZones(zone =>
      getSum(results.map(result => getZoneValue(result.secondsInZone, zone))),
    ),
    mvpaSeconds: getSum(results.map(({ mvpaSeconds }) => mvpaSeconds)),
    measuredCount: measuredResults.length,
    measuredMvpaSeconds: getSum(measuredResults.map(({ mvpaSeconds }) => mvpaSeconds)),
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

/** Compares a session with the guideline. Each limit is inclusive. */
export function getVerdict(totals: SessionTotals): Verdict {
  const mvpaShare = getMvpaShare(totals);
  const requiredCount = Math.min(MIN_MEASURED_STUDENT_COUNT, totals.presentCount / 2);
  if (mvpaShare === null || totals.measuredCount < requiredCount) {
    return 'insufficientData';
  }
  return mvpaShare >= MVPA_GUIDELINE_SHARE ? 'reached' : 'below';
}
