import * as z from 'zod';
import { getSum } from '../../utils/math';
import { SECOND_MS } from '../../utils/time';
import {
  getSessionRef,
  secondsInZoneSchema,
  sessionRefSchema,
  type Session,
  type StudentSessionResult,
} from '../session/session';
import { getMvpaTime, getZoneValue, mapZones } from '../zones';

/** The guideline for PE: half of the session in MVPA. */
export const MVPA_GUIDELINE_SHARE = 0.5;

/** Below this coverage, the measured time does not represent the session. */
export const MIN_VERDICT_COVERAGE = 0.8;

export type Verdict = 'reached' | 'below' | 'insufficientData';

export const VERDICT_LABELS: Record<Verdict, string> = {
  reached: 'Reached 50%',
  below: 'Below 50%',
  insufficientData: 'Not enough data',
};

/** The class totals of an ended session, over its present students. History lists these. */
export const sessionTotalsSchema = sessionRefSchema.extend({
  durationSeconds: z.number(),
  presentCount: z.number(),
  secondsInZone: secondsInZoneSchema,
  mvpaSeconds: z.number(),
});
export type SessionTotals = z.infer<typeof sessionTotalsSchema>;

export function getPresentResults(session: Session): StudentSessionResult[] {
  const absentIds = new Set(
    session.participants.filter(({ isAbsent }) => isAbsent).map(({ studentId }) => studentId),
  );
  return session.results.filter(result => !absentIds.has(result.studentId));
}

export function getDurationSeconds(session: Session): number {
  return Math.round(session.elapsedMs / SECOND_MS);
}

export function getSessionTotals(session: Session): SessionTotals {
  const results = getPresentResults(session);
  const secondsInZone = mapZones(zone =>
    getSum(results.map(result => getZoneValue(result.secondsInZone, zone))),
  );
  return {
    ...getSessionRef(session),
    durationSeconds: getDurationSeconds(session),
    presentCount: results.length,
    secondsInZone,
    mvpaSeconds: getMvpaTime(secondsInZone, session.mvpaFromZone),
  };
}

/** MVPA time over measured time, from 0 to 1. Null when no time was measured. */
export function getMvpaShare(
  totals: Pick<SessionTotals, 'secondsInZone' | 'mvpaSeconds'>,
): number | null {
  const measuredSeconds = getSum(totals.secondsInZone);
  return measuredSeconds > 0 ? totals.mvpaSeconds / measuredSeconds : null;
}

/** Measured time over present students × session length, from 0 to 1. */
export function getCoverage(totals: SessionTotals): number {
  const availableSeconds = totals.presentCount * totals.durationSeconds;
  return availableSeconds > 0 ? getSum(totals.secondsInZone) / availableSeconds : 0;
}

/** Compares a session with the guideline. Both limits are inclusive. */
export function getVerdict(totals: SessionTotals): Verdict {
  const mvpaShare = getMvpaShare(totals);
  if (mvpaShare === null || getCoverage(totals) < MIN_VERDICT_COVERAGE) {
    return 'insufficientData';
  }
  return mvpaShare >= MVPA_GUIDELINE_SHARE ? 'reached' : 'below';
}
