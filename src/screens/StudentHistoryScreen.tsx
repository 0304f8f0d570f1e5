import type { JSX } from 'react';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { StudentSessions } from '../components/history/StudentHistory/StudentSessions';
import { REMOVED_STUDENT_NAME } from '../domain/results/sessionReport';
import { useClassName } from '../hooks/useClassName';
import { useRosterStore } from '../hooks/useStores';
import type { RootScreenProps } from '../types/navigation';

export function StudentHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'StudentHistory'>): JSX.Element {
  const { studentId } = route.params;
  const student = useRosterStore(state => state.students.find(({ id }) => id === studentId));
  const className = useClassName(student?.classId);

  return (
    <ScreenLayout
      title={student?.displayName ?? REMOVED_STUDENT_NAME}
      subtitle={className}
      onBack={navigation.goBack}
    >
      {student && <StudentSessions student={student} />}
    </ScreenLayout>
  );
}
