import { useQuery } from '@tanstack/react-query';
import type { Student } from '../../domain/roster/student';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { readHistory } from '../../services/storage/readHistory';
import { useRosterStore, useStores } from '../useStores';

/** The students of other classes who have a session in `classId`. Undefined until it is read. */
export function useFormerStudents(classId: string): Student[] | undefined {
  const { repository } = useStores();
  const students = useRosterStore(state => state.students);
  const { data: participantIds } = useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'participantIds', classId],
    async queryFn() {
      const { records } = await readHistory(repository, { classId });
      return new Set(
        records.flatMap(({ participants }) => participants.map(({ studentId }) => studentId)),
      );
    },
  });
  return (
    participantIds &&
    students.filter(student => student.classId !== classId && participantIds.has(student.id))
  );
}
