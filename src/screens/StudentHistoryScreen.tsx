import { useState, type JSX } from 'react';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { PeriodFilter } from '../components/history/PeriodFilter';
import { SessionsErrorState } from '../components/history/SessionsErrorState';
import { StudentSessions } from '../components/history/StudentHistory/StudentSessions';
import { useStudentExportActions } from '../components/history/StudentHistory/useStudentExportActions';
import { Skeleton } from '../components/ui/Skeleton';
import { formatPeriod } from '../domain/results/period';
import { REMOVED_STUDENT_NAME } from '../domain/results/sessionReport';
import { useStudentReport } from '../hooks/queries/useStudentReport';
import { useClassName } from '../hooks/useClassName';
import { useFormatters } from '../hooks/useFormatters';
import { useRosterStore } from '../hooks/useStores';
import { shortenClassName } from '../reports/termText';
import type { RootScreenProps } from '../types/navigation';

export function StudentHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'StudentHistory'>): JSX.Element {
  const { studentId } = route.params;
  const formatters = useFormatters();
  const [period, setPeriod] = useState(route.params.period);
  const student = useRosterStore(state => state.students.find(({ id }) => id === studentId));
  const className = useClassName(student?.classId) ?? '';
  const query = useStudentReport(studentId, period);
  const exportActions = useStudentExportActions(query.data?.reports[0], period);
  const periodText = period ? formatPeriod(period, formatters) : 'All lessons';

  return (
    <ScreenLayout
      title={student?.displayName ?? REMOVED_STUDENT_NAME}
      subtitle={`${periodText} · ${shortenClassName(className)}`}
      onBack={navigation.goBack}
      actions={exportActions}
    >
      <PeriodFilter period={period} onSelect={setPeriod} onSelectAll={() => setPeriod(undefined)} />
      {query.isPending && <Skeleton rowCount={3} rowHeight={120} />}
      {query.isError && <SessionsErrorState onRetry={query.refetch} />}
      {query.isSuccess && <StudentSessions {...query.data} hasPeriod={period !== undefined} />}
    </ScreenLayout>
  );
}
