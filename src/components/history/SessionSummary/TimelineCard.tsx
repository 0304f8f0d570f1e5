import type { JSX } from 'react';
import type { SessionReport } from '../../../domain/results/sessionReport';
import { getCoverage } from '../../../domain/results/sessionTotals';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeTimeline } from '../../../reports/sessionText';
import { ChartCard } from '../../ui/ChartCard';
import { ZoneLegend } from '../ZoneLegend';
import { SegmentResults } from './SegmentResults';
import { TimeAxis } from './TimeAxis';
import { ZoneMixChart } from './ZoneMixChart';

interface TimelineCardProps {
  report: SessionReport;
}

export function TimelineCard({ report }: TimelineCardProps): JSX.Element {
  const { timeline, totals, zoneNames } = report;
  const formatters = useFormatters();
  return (
    <ChartCard
      title="How the lesson went"
      subtitle={describeTimeline(report, formatters)}
      legend={<ZoneLegend zoneNames={zoneNames} showsUnmeasured={getCoverage(totals) < 1} />}
    >
      <ZoneMixChart timeline={timeline} />
      {timeline.segments.length > 0 ? (
        <SegmentResults timeline={timeline} />
      ) : (
        <TimeAxis timeline={timeline} />
      )}
    </ChartCard>
  );
}
