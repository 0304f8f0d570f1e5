import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { getEndedGoalMinutes } from '../session/goal';
import type { Session } from '../session/session';
import type { WallGoal } from '../session/wallBoard';
import { getSessionTotals } from './sessionTotals';

/** The minutes are rounded down, as they are during the session. */
export function createWallResult(session: Session): WallGoal {
  return {
    mvpaMinutes: Math.floor((getSessionTotals(session).mvpaSeconds * SECOND_MS) / MINUTE_MS),
    goalMinutes: getEndedGoalMinutes(session),
  };
}
