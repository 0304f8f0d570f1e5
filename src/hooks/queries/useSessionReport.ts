import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createSessionReport, type SessionReport } from '../../domain/results/sessionReport';
import type { Session, SessionRef } from '../../domain/session/session';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { UnreadableValueError } from '../../services/storage/storageErrors';
import { getRecordKey } from '../../services/storage/storageKeys';
import { useSchoolClass } from '../useRoster';
import { useRosterStore, useSettingsStore, useStores } from '../useStores';

export function getEndedSessionKey({ id }: SessionRef): string[] {
  return [HISTORY_QUERY_KEY, 'session', id];
}

/** The record of an ended session, without its samples. */
export function useEndedSession(ref: SessionRef): UseQueryResult<Session> {
  const { repository } = useStores();
  return useQuery({
    queryKey: getEndedSessionKey(ref),
    async queryFn() {
      const [session] = await repository.readSessions([ref]);
      if (session === undefined) {
        throw new UnreadableValueError(getRecordKey(ref).name);
      }
      return session;
    },
    gcTime: 0,
  });
}

/** Follows later corrections of `initialSession`, which an open dialog does not receive as props. */
export function useSessionReport(initialSession: Session): SessionReport {
  const { data: session = initialSession } = useEndedSession(initialSession);
  const schoolClass = useSchoolClass(session.classId);
  const students = useRosterStore(state => state.students);
  const nameOrder = useSettingsStore(state => state.settings.nameOrder);
  return useMemo(
    () => createSessionReport(session, schoolClass, students, nameOrder),
    [session, schoolClass, students, nameOrder],
  );
}
