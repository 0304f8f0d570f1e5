import { type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { createShareChart } from '../../domain/reports/lessonChart';
import { describeMethod } from '../../domain/reports/methodNote';
import type { SessionTotals } from '../../domain/reports/sessionTotals';
import type { TermReport, TermRowType, TermStudent } from '../../domain/reports/termReport';
import {
  describeTermChart,
  getTermMethod,
  getTermStats,
  getTermZoneNames,
} from '../../domain/reports/termText';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import { LessonChartCard } from '../LessonChartCard';
import { LessonGroupHeader } from '../LessonGroupHeader';
import { LessonRow } from '../LessonRow';
import { SegmentedControl } from '../SegmentedControl';
import { StatGrid } from '../StatCard/StatGrid';
import { UnreadableLessonsBanner } from '../UnreadableLessonsBanner';
import { ZoneLegend } from '../ZoneLegend';
import { TermStudentRow } from './TermStudentRow';

interface TermResultsProps {
  report: TermReport;
  rowType: TermRowType;
  onSelectRowType(rowType: TermRowType): void;
}

type Row =
  | { type: 'class'; id: string; className: string; lessons: SessionTotals[] }
  | { type: 'student'; id: string; student: TermStudent }
  | { type: 'lesson'; id: string; className: string; lesson: SessionTotals };

const ROW_TYPE_OPTIONS: { value: TermRowType; label: string }[] = [
  { value: 'student', label: 'By student' },
  { value: 'lesson', label: 'By lesson' },
];

export function TermResults({ report, rowType, onSelectRowType }: TermResultsProps): JSX.Element {
  const formatters = useFormatters();

  return (
    <CardList
      header={
        <>
          <UnreadableLessonsBanner lessonCount={report.unreadableCount} />
          <StatGrid stats={getTermStats(report, formatters)} />
          <LessonChartCard
            chart={createShareChart(report.lessons)}
            note={describeTermChart(report)}
          />
        </>
      }
      cardHeader={
        <>
          <SegmentedControl
            accessibilityLabel="Results"
            options={ROW_TYPE_OPTIONS}
            selectedValue={rowType}
            onSelect={onSelectRowType}
          />
          <ZoneLegend zoneNames={getTermZoneNames(report)} showsUnmeasured />
        </>
      }
      items={listRows(report, rowType)}
      getKey={row => row.id}
      renderItem={renderRow}
      footer={
        <AppText variant="caption" color="textSecondary">
          {describeMethod(getTermMethod(report, formatters))}
        </AppText>
      }
    />
  );
}

function listRows({ classes }: TermReport, rowType: TermRowType): Row[] {
  return classes.flatMap(({ schoolClass: { id, name: className }, lessons, students }): Row[] => {
    const rows: Row[] =
      rowType === 'student'
        ? students.map(student => ({ type: 'student', id: student.studentId, student }))
        : lessons.map(lesson => ({ type: 'lesson', id: lesson.id, className, lesson }));
    return classes.length > 1 ? [{ type: 'class', id, className, lessons }, ...rows] : rows;
  });
}

function renderRow(row: Row): JSX.Element {
  switch (row.type) {
    case 'class':
      return (
        <LessonGroupHeader title={row.className} lessons={row.lessons} style={styles.classHeader} />
      );
    case 'student':
      return <TermStudentRow student={row.student} />;
    case 'lesson':
      return <LessonRow lesson={row.lesson} className={row.className} />;
  }
}

const styles = StyleSheet.create({
  classHeader: { marginHorizontal: -SPACING.md },
});
