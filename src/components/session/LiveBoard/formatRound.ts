import { getIntervalPhase, type Timeline } from '../../../domain/session/segments';

/** "Round 3 of 8". Null unless the current segment has intervals. */
export function formatRound(timeline: Timeline): string | null {
  const phase = getIntervalPhase(timeline);
  return phase && `Round ${phase.roundNumber} of ${phase.roundCount}`;
}
