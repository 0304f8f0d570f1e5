import { type JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { SessionTotals } from '../../../domain/results/sessionTotals';
import type { TermReport, TermRowType, TermStudent } from '../../../domain/results/termReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeMethod } from '../../../reports/methodNote';
import { createShareChart } from '../../../reports/sessionChart';
import {
  describeTermChart,
  getTermMethod,
  getTermStats,
  getTermZoneNames,
} from '../../../reports/termText';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { CardList } from '../../ui/CardList';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StatGrid } from '../../ui/StatCard/StatGrid';
import { SessionChartCard } from '../SessionChartCard';
import { SessionGroupHeader } from '../SessionGroupHeader';
import { SessionRow } from '../SessionRow';
import { UnreadableSessionsBanner } from '../UnreadableSessionsBanner';
import { ZoneLegend } from '../ZoneLegend';
import { TermStudentRow } from './TermStudentRow';

interface TermResultsProps {
  report: TermReport;
  rowType: TermRowType;
  onSelectRowType(rowType: TermRowType): void;
}

type Row =
  | { type: 'class'; id: string; className: string; sessions: SessionTotals[] }
  | { type: 'student'; id: string; student: TermStudent }
  | { type: 'session'; id: string; className: string; session: SessionTotals };

const ROW_TYPE_OPTIONS: { value: TermRowType; label: string }[] = [
  { value: 'student', label: 'By student' },
  { value: 'session', label: 'By lesson' },
];

export function TermResults({ report, rowType, onSelectRowType }: TermResultsProps): JSX.Element {
  const formatters = useFormatters();

  return (
    <CardList
      header={
        <>
          <UnreadableSessionsBanner sessionCount={report.unreadableCount} />
          <StatGrid stats={getTermStats(report, formatters)} />
          <SessionChartCard
            chart={createShareChart(report.sessions)}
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
  return classes.flatMap(({ schoolClass: { id, name: className }, sessions, students }): Row[] => {
    const rows: Row[] =
      rowType === 'student'
        ? students.map(student => ({ type: 'student', id: student.studentId, student }))
        : sessions.map(session => ({ type: 'session', id: session.id, className, session }));
    return classes.length > 1 ? [{ type: 'class', id, className, sessions }, ...rows] : rows;
  });
}

function renderRow(row: Row): JSX.Element {
  switch (row.type) {
    case 'class':
      return (
        <SessionGroupHeader
          title={row.className}
          sessions={row.sessions}
          style={styles.classHeader}
        />
      );
    case 'student':
      return <TermStudentRow student={row.student} />;
    case 'session':
      return <SessionRow session={row.session} className={row.className} />;
  }
}

const styles = StyleSheet.create({
  classHeader: { marginHorizontal: -SPACING.md },
});
