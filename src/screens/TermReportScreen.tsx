import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import School from 'lucide-react-native/icons/school';
import { useState, type JSX } from 'react';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { SessionsErrorState } from '../components/history/SessionsErrorState';
import { ReportHeadingDialog } from '../components/history/TermReport/ReportHeadingDialog';
import { TermFilters, type TermFilter } from '../components/history/TermReport/TermFilters';
import { TermResults } from '../components/history/TermReport/TermResults';
import { useTermExportActions } from '../components/history/TermReport/useTermExportActions';
import { EmptyState } from '../components/ui/EmptyState';
import { Skeleton } from '../components/ui/Skeleton';
import { formatPeriod } from '../domain/results/period';
import { getDefaultPeriod, refreshPeriod } from '../domain/results/term';
import type { TermRowType } from '../domain/results/termReport';
import { useTermReport } from '../hooks/queries/useTermReport';
import { useClassName } from '../hooks/useClassName';
import { useDialog } from '../hooks/useDialog';
import { useFormatters } from '../hooks/useFormatters';
import { useTermStore } from '../hooks/useStores';
import { shortenClassName } from '../reports/termText';
import type { RootScreenProps } from '../types/navigation';

export function TermReportScreen({
  navigation,
  route,
}: RootScreenProps<'TermReport'>): JSX.Element {
  const formatters = useFormatters();
  const { openDialog } = useDialog();
  const terms = useTermStore(state => state.items);
  const [selection, setSelection] = useState<TermFilter>(() => ({
    classId: route.params.classId,
    period: getDefaultPeriod(terms, Date.now()),
  }));
  // A student's page, which opens above this screen, can edit or delete the selected term.
  const filter = { ...selection, period: refreshPeriod(selection.period, terms) };
  const [rowType, setRowType] = useState<TermRowType>('student');
  const className = useClassName(filter.classId) ?? 'All classes';
  const query = useTermReport(filter.period, filter.classId);
  const report = query.isSuccess && query.data.sessions.length > 0 ? query.data : undefined;
  const { reportActions, studentActions } = useTermExportActions(filter, rowType);

  return (
    <ScreenLayout
      title="Term report"
      subtitle={`${formatPeriod(filter.period, formatters)} · ${shortenClassName(className)}`}
      onBack={navigation.goBack}
      actions={[
        {
          label: 'School',
          accessibilityLabel: 'School and teacher',
          variant: 'secondary',
          icon: School,
          onPress: () => openDialog(<ReportHeadingDialog />),
        },
        // Disabled instead of hidden, so that the filters do not move.
        ...reportActions.map(action => (report ? action : { ...action, isDisabled: true })),
      ]}
    >
      <TermFilters filter={filter} onChange={setSelection} />
      {query.isPending && <Skeleton rowCount={3} rowHeight={120} />}
      {query.isError && <SessionsErrorState onRetry={query.refetch} />}
      {query.isSuccess && !report && (
        <EmptyState
          icon={CalendarSearch}
          title="No lessons in this period"
          message="Choose another period or class."
        />
      )}
      {report && (
        <TermResults
          report={report}
          rowType={rowType}
          studentActions={studentActions}
          onSelectRowType={setRowType}
        />
      )}
    </ScreenLayout>
  );
}
