import { useQuery, type QueryObserverOptions, type UseQueryResult } from '@tanstack/react-query';
import { getSessionTimeline, type SessionTimeline } from '../../domain/results/sessionTimeline';
import type { SessionRecording, SessionRef } from '../../domain/session/session';
import { HISTORY_QUERY_KEY, UNCACHED_QUERY_OPTIONS } from '../../services/queryClient';
import type { SessionRepository } from '../../services/storage/SessionRepository';
import { useStores } from '../useStores';

/** What the charts of an ended session need. Reading it takes much longer than the record. */
export interface ChartData {
  recording: SessionRecording;
  timeline: SessionTimeline;
}

export function useChartData(ref: SessionRef): UseQueryResult<ChartData> {
  return useQuery(getQueryOptions(useStores().repository, ref));
}

/** Returns a function that resolves to the cached data, or reads it if it is missing or outdated. */
export function useChartDataReader(ref: SessionRef): () => Promise<ChartData> {
  const { queryClient, repository } = useStores();
  return () => queryClient.fetchQuery(getQueryOptions(repository, ref));
}

function getQueryOptions(
  repository: SessionRepository,
  ref: SessionRef,
): QueryObserverOptions<ChartData> {
  return {
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: [HISTORY_QUERY_KEY, 'chartData', ref.id],
    async queryFn() {
      const recording = await repository.readRecording(ref);
      return { recording, timeline: getSessionTimeline(recording) };
    },
  };
}
