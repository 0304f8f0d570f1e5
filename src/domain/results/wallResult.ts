/** The minutes are rounded down, as they are during the session. */
export function createWallResult(session: Session): WallGoal {
  return {
    mvpaMinutes: Math.floor((getSessionTotals(session).mvpaSeconds * SECOND_MS) / MINUTE_MS),
    goalMinutes: getEndedGoalMinutes(session),
  };
}
