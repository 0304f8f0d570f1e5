import { useMemo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TermReport, TermRowType } from '../../../domain/results/termReport';
import { loadNextPage } from '../../../hooks/queries/loadNextPage';
import { useClassReports } from '../../../hooks/queries/useClassReports';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeMethod } from '../../../reports/methodNote';
import { getTermMethod, getTermZoneNames } from '../../../reports/termText';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button, type ButtonProps } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { NextPageButton } from '../NextPageButton';
import { UnreadableSessionsBanner } from '../UnreadableSessionsBanner';
import { ZoneLegend } from '../ZoneLegend';
import { TermOverview } from './TermOverview';
import { TermRow } from './TermRow';
import { listTermRows } from './termRows';

interface TermResultsProps {
  report: TermReport;
  rowType: TermRowType;
  studentActions: ButtonProps[];
  onSelectRowType(rowType: TermRowType): void;
}

const ROW_TYPE_OPTIONS: { value: TermRowType; label: string }[] = [
  { value: 'student', label: 'By student' },
  { value: 'session', label: 'By lesson' },
  { value: 'plan', label: 'By plan' },
];

export function TermResults({
  report,
  rowType,
  studentActions,
  onSelectRowType,
}: TermResultsProps): JSX.Element {
  const formatters = useFormatters();
  const { isNarrow } = useBreakpoints();
  const showsStudents = rowType === 'student';
  const studentQuery = useClassReports(report, showsStudents);
  const studentPages = studentQuery.data ?? [];
  const unreadableIds = new Set(studentPages.flatMap(page => page.unreadableIds));
  const methodText = useMemo(
    () => describeMethod(getTermMethod(report, formatters)),
    [report, formatters],
  );

  return (
    <CardList
      header={
        <>
          <UnreadableSessionsBanner sessionCount={unreadableIds.size} />
          <TermOverview report={report} />
        </>
      }
      cardHeader={
        <>
          <SegmentedControl
            accessibilityLabel="Results"
            options={ROW_TYPE_OPTIONS}
            selectedValue={rowType}
            onSelect={onSelectRowType}
            isScrollable
          />
          <View style={[styles.actions, isNarrow && styles.fullWidth]}>
            {studentActions.map(action => (
              <Button key={action.label} isCompact={isNarrow} style={styles.action} {...action} />
            ))}
          </View>
          <View style={styles.fullWidth}>
            <ZoneLegend zoneNames={getTermZoneNames(report)} showsUnmeasured />
          </View>
        </>
      }
      items={listTermRows(report, rowType, studentPages)}
      getKey={row => row.id}
      renderItem={row => <TermRow row={row} period={report.period} />}
      onEndReached={() => showsStudents && loadNextPage(studentQuery)}
      footer={
        <>
          {showsStudents && (
            <NextPageButton
              query={studentQuery}
              label="Show more students"
              errorMessage="Couldn't read the students' results"
            />
          )}
          <AppText variant="caption" color="textSecondary">
            {methodText}
          </AppText>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  fullWidth: { width: '100%' },
});
