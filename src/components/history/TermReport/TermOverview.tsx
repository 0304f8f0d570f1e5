import { memo, type JSX } from 'react';
import type { TermReport } from '../../../domain/results/termReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { createShareChart } from '../../../reports/sessionChart';
import { describeTermChart, getTermStats } from '../../../reports/termText';
import { StatGrid } from '../../ui/StatCard/StatGrid';
import { SessionChartCard } from '../SessionChartCard';

interface TermOverviewProps {
  report: TermReport;
}

/** Memoized, so that a year's chart is not built again when the list below it changes. */
export const TermOverview = memo(function TermOverviewView({
  report,
}: TermOverviewProps): JSX.Element {
  const formatters = useFormatters();

  return (
    <>
      <StatGrid stats={getTermStats(report, formatters)} />
      <SessionChartCard
        chart={createShareChart(report.sessions)}
        note={describeTermChart(report, formatters)}
      />
    </>
  );
});
