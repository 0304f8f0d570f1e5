import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState, type JSX } from 'react';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { SessionsErrorState } from '../components/history/SessionsErrorState';
import { TermFilters, type TermFilter } from '../components/history/TermReport/TermFilters';
import { TermResults } from '../components/history/TermReport/TermResults';
import { useTermExportActions } from '../components/history/TermReport/useTermExportActions';
import { EmptyState } from '../components/ui/EmptyState';
import { Skeleton } from '../components/ui/Skeleton';
import { formatPeriod, getPresetPeriod } from '../domain/results/period';
import type { TermRowType } from '../domain/results/termReport';
import { useTermReport } from '../hooks/queries/useTermReport';
import { useClassName } from '../hooks/useClassName';
import { useFormatters } from '../hooks/useFormatters';
import type { RootScreenProps } from '../types/navigation';

const DEFAULT_PRESET = 'last12Weeks';

export function TermReportScreen({
  navigation,
  route,
}: RootScreenProps<'TermReport'>): JSX.Element {
  const formatters = useFormatters();
  const [filter, setFilter] = useState<TermFilter>(() => ({
    classId: route.params.classId,
    preset: DEFAULT_PRESET,
    period: getPresetPeriod(DEFAULT_PRESET, Date.now()),
  }));
  const [rowType, setRowType] = useState<TermRowType>('student');
  const className = useClassName(filter.classId) ?? 'All classes';
  const query = useTermReport(filter.period, filter.classId);
  const report = query.isSuccess && query.data.sessions.length > 0 ? query.data : undefined;
  const exportActions = useTermExportActions(report, rowType);

  return (
    <ScreenLayout
      title="Term report"
      subtitle={`${formatPeriod(filter.period, formatters)} · ${className}`}
      onBack={navigation.goBack}
      actions={exportActions}
    >
      <TermFilters filter={filter} onChange={setFilter} />
      {query.isPending && <Skeleton rowCount={3} rowHeight={120} />}
      {query.isError && <SessionsErrorState onRetry={query.refetch} />}
      {query.isSuccess && !report && (
        <EmptyState
          icon={CalendarSearch}
          title="No lessons in this period"
          message="Choose another period or class."
        />
      )}
      {report && <TermResults report={report} rowType={rowType} onSelectRowType={setRowType} />}
    </ScreenLayout>
  );
}
