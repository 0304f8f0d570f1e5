import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listStudentLessons, type StudentLesson } from '../../domain/reports/studentLessons';
import type { Student } from '../../domain/roster/student';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { readLessons } from '../../services/storage/readLessons';
import { useStores } from '../useStores';

interface StudentLessons {
  /** Oldest first. */
  lessons: StudentLesson[];
  /** The class's sessions whose records are unreadable. */
  unreadableCount: number;
}

export function useStudentLessons({ id, classId }: Student): UseQueryResult<StudentLessons> {
  const { repository } = useStores();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'student', id],
    async queryFn() {
      const { lessons, sessions } = await readLessons(repository, { classId });
      return {
        lessons: sessions.flatMap(listStudentLessons).filter(({ studentId }) => studentId === id),
        unreadableCount: lessons.length - sessions.length,
      };
    },
  });
}
