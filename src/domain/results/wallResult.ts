import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { getEndedGoalMinutes } from '../session/goal';
import type { Session } from '../session/session';
import type { WallGoal } from '../session/wallBoard';
import { getMvpaShare, getSessionTotals } from './sessionTotals';

/** Null when no time was measured. The minutes are rounded down, as they are during the session. */
export function createWallResult(session: Session): WallGoal | null {
  const totals = getSessionTotals(session);
  if (getMvpaShare(totals) === null) {
    return null;
  }
  return {
    mvpaMinutes: Math.floor((totals.mvpaSeconds * SECOND_MS) / MINUTE_MS),
    goalMinutes: getEndedGoalMinutes(session),
  };
}
