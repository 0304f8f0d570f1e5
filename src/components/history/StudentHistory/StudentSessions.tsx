import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { JSX } from 'react';
import type { Student } from '../../../domain/roster/student';
import { useStudentSessions } from '../../../hooks/queries/useStudentSessions';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSchoolClass } from '../../../hooks/useRoster';
import { createMinutesChart } from '../../../reports/sessionChart';
import { getStudentStats } from '../../../reports/studentText';
import { AppText } from '../../ui/AppText';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton } from '../../ui/Skeleton';
import { StatGrid } from '../../ui/StatCard/StatGrid';
import { SessionChartCard } from '../SessionChartCard';
import { SessionsErrorState } from '../SessionsErrorState';
import { UnreadableSessionsBanner } from '../UnreadableSessionsBanner';
import { ZoneLegend } from '../ZoneLegend';
import { StudentSessionRow } from './StudentSessionRow';

interface StudentSessionsProps {
  student: Student;
}

export function StudentSessions({ student }: StudentSessionsProps): JSX.Element {
  const formatters = useFormatters();
  const { zoneNames } = useSchoolClass(student.classId);
  const query = useStudentSessions(student);

  if (query.isPending) {
    return <Skeleton rowCount={3} rowHeight={120} />;
  }
  if (query.isError) {
    return <SessionsErrorState onRetry={query.refetch} />;
  }
  const { sessions, unreadableCount } = query.data;
  const banner = <UnreadableSessionsBanner sessionCount={unreadableCount} />;
  if (sessions.length === 0) {
    return (
      <>
        {banner}
        <EmptyState
          icon={ChartColumn}
          title="No lessons yet"
          message="Finish a lesson with this student to see their MVPA here."
        />
      </>
    );
  }
  return (
    <CardList
      header={
        <>
          {banner}
          <StatGrid stats={getStudentStats(sessions, formatters)} />
          <SessionChartCard chart={createMinutesChart(sessions, formatters)} />
        </>
      }
      cardHeader={
        <>
          <AppText variant="subheading" role="heading">
            Lessons
          </AppText>
          <ZoneLegend zoneNames={zoneNames} showsUnmeasured />
        </>
      }
      items={[...sessions].reverse()}
      getKey={session => session.id}
      renderItem={session => <StudentSessionRow session={session} />}
    />
  );
}
