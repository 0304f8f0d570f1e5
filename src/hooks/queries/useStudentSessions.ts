import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listStudentSessions, type StudentSession } from '../../domain/results/studentSessions';
import type { Student } from '../../domain/roster/student';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { readHistory } from '../../services/storage/readHistory';
import { useStores } from '../useStores';

interface StudentSessions {
  /** Oldest first. */
  sessions: StudentSession[];
  /** The class's sessions whose records are unreadable. */
  unreadableCount: number;
}

export function useStudentSessions({ id, classId }: Student): UseQueryResult<StudentSessions> {
  const { repository } = useStores();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'student', id],
    async queryFn() {
      const { sessions, records } = await readHistory(repository, { classId });
      return {
        sessions: records.flatMap(listStudentSessions).filter(({ studentId }) => studentId === id),
        unreadableCount: sessions.length - records.length,
      };
    },
  });
}
