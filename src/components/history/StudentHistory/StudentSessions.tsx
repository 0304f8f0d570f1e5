import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { JSX } from 'react';
import { useFormatters } from '../../../hooks/useFormatters';
import { createMinutesChart } from '../../../reports/sessionChart';
import {
  describeStudentMethod,
  describeStudentResult,
  getStudentStats,
  getStudentZoneNames,
} from '../../../reports/studentText';
import type { StudentReports } from '../../../store/actions/reports';
import { AppText } from '../../ui/AppText';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { StatGrid } from '../../ui/StatCard/StatGrid';
import { SessionChartCard } from '../SessionChartCard';
import { UnreadableSessionsBanner } from '../UnreadableSessionsBanner';
import { ZoneLegend } from '../ZoneLegend';
import { StudentSessionRow } from './StudentSessionRow';

interface StudentSessionsProps extends StudentReports {
  hasPeriod: boolean;
}

/** Parents see this page, so neither it nor anything that it opens shows a classmate. */
export function StudentSessions({
  reports: [report],
  unreadableIds,
  hasPeriod,
}: StudentSessionsProps): JSX.Element {
  const formatters = useFormatters();
  const banner = <UnreadableSessionsBanner sessionCount={unreadableIds.length} />;

  if (report === undefined) {
    return (
      <>
        {banner}
        <EmptyState
          icon={ChartColumn}
          title={hasPeriod ? 'No lessons in this period' : 'No lessons yet'}
          message={
            hasPeriod
              ? 'Choose another period.'
              : 'Finish a lesson with this student to see their active minutes here.'
          }
        />
      </>
    );
  }

  return (
    <CardList
      header={
        <>
          {banner}
          <AppText size={18}>{describeStudentResult(report, formatters)}</AppText>
          <StatGrid stats={getStudentStats(report, formatters)} />
          <SessionChartCard
            chart={createMinutesChart(report.sessions, formatters)}
            note={describeStudentMethod(report, formatters)}
          />
        </>
      }
      cardHeader={
        <>
          <AppText variant="subheading" role="heading">
            Lessons
          </AppText>
          <ZoneLegend zoneNames={getStudentZoneNames(report)} showsUnmeasured />
        </>
      }
      items={[...report.sessions].reverse()}
      getKey={({ session }) => session.id}
      renderItem={item => <StudentSessionRow studentSession={item} report={report} />}
    />
  );
}
