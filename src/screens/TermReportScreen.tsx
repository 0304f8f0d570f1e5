import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState, type JSX } from 'react';
import { EmptyState } from '../components/EmptyState';
import { LessonsErrorState } from '../components/LessonsErrorState';
import { ScreenLayout } from '../components/ScreenLayout';
import { Skeleton } from '../components/Skeleton';
import { TermFilters, type TermFilter } from '../components/TermReport/TermFilters';
import { TermResults } from '../components/TermReport/TermResults';
import { useTermExportActions } from '../components/TermReport/useTermExportActions';
import { formatPeriod, getPresetPeriod } from '../domain/reports/period';
import type { TermRowType } from '../domain/reports/termReport';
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
  const report = query.isSuccess && query.data.lessons.length > 0 ? query.data : undefined;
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
      {query.isError && <LessonsErrorState onRetry={query.refetch} />}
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
