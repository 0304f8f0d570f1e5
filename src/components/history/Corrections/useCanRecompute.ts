import type { SessionRef } from '../../../domain/session/session';
import { useChartData } from '../../../hooks/queries/useChartData';

/** False once some of the session's samples have proved unreadable. Only attendance can change then. */
export function useCanRecompute(ref: SessionRef): boolean {
  return useChartData(ref).data?.timeline.isIncomplete !== true;
}
