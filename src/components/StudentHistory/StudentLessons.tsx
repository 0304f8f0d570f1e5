import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { JSX } from 'react';
import { createMinutesChart } from '../../domain/reports/lessonChart';
import { getStudentStats } from '../../domain/reports/studentLessons';
import type { Student } from '../../domain/roster/student';
import { useStudentLessons } from '../../hooks/queries/useStudentLessons';
import { useFormatters } from '../../hooks/useFormatters';
import { useSchoolClass } from '../../hooks/useRoster';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import { EmptyState } from '../EmptyState';
import { LessonChartCard } from '../LessonChartCard';
import { LessonsErrorState } from '../LessonsErrorState';
import { Skeleton } from '../Skeleton';
import { StatGrid } from '../StatCard/StatGrid';
import { UnreadableLessonsBanner } from '../UnreadableLessonsBanner';
import { ZoneLegend } from '../ZoneLegend';
import { StudentLessonRow } from './StudentLessonRow';

interface StudentLessonsProps {
  student: Student;
}

export function StudentLessons({ student }: StudentLessonsProps): JSX.Element {
  const formatters = useFormatters();
  const { zoneNames } = useSchoolClass(student.classId);
  const query = useStudentLessons(student);

  if (query.isPending) {
    return <Skeleton rowCount={3} rowHeight={120} />;
  }
  if (query.isError) {
    return <LessonsErrorState onRetry={query.refetch} />;
  }
  const { lessons, unreadableCount } = query.data;
  const banner = <UnreadableLessonsBanner lessonCount={unreadableCount} />;
  if (lessons.length === 0) {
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
          <StatGrid stats={getStudentStats(lessons, formatters)} />
          <LessonChartCard chart={createMinutesChart(lessons, formatters)} />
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
      items={[...lessons].reverse()}
      getKey={lesson => lesson.id}
      renderItem={lesson => <StudentLessonRow lesson={lesson} />}
    />
  );
}
