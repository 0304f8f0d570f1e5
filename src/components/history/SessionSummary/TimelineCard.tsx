import Target from 'lucide-react-native/icons/target';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionReport } from '../../../domain/results/sessionReport';
import { getCoverage } from '../../../domain/results/sessionTotals';
import { useChartData } from '../../../hooks/queries/useChartData';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { describeOnTargetShare, describeTimeline } from '../../../reports/timelineText';
import { SPACING } from '../../../theme';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { ChartCard } from '../../ui/ChartCard';
import { ZoneLegend } from '../ZoneLegend';
import { ChartPlaceholder } from './ChartPlaceholder';
import { SegmentResults } from './SegmentResults';
import { TimeAxis } from './TimeAxis';
import { ZoneMixChart } from './ZoneMixChart';

interface TimelineCardProps {
  report: SessionReport;
}

/** The chart with one row of captions, so that the table below moves little when they load. */
const MIN_CONTENT_HEIGHT = 142;

export function TimelineCard({ report }: TimelineCardProps): JSX.Element {
  const { session, totals, zoneNames } = report;
  const formatters = useFormatters();
  const { width, onLayout } = useMeasuredSize();
  const chartQuery = useChartData(session);
  const timeline = chartQuery.data?.timeline;
  const onTargetText = timeline && describeOnTargetShare(timeline);

  return (
    <ChartCard
      title="How the lesson went"
      subtitle={timeline ? describeTimeline(session, timeline, formatters) : 'Zone mix'}
      legend={<ZoneLegend zoneNames={zoneNames} showsUnmeasured={getCoverage(totals) < 1} />}
    >
      <View onLayout={onLayout} style={styles.content}>
        {timeline ? (
          <>
            <ZoneMixChart timeline={timeline} width={width} />
            {timeline.segments.length > 0 ? (
              <SegmentResults timeline={timeline} chartWidth={width} />
            ) : (
              <TimeAxis timeline={timeline} />
            )}
          </>
        ) : (
          <ChartPlaceholder query={chartQuery} height={MIN_CONTENT_HEIGHT} />
        )}
      </View>
      {onTargetText !== undefined && (
        <View style={styles.badgeRow}>
          <Badge icon={Target} label={onTargetText} tone="accent" />
        </View>
      )}
      {timeline?.isIncomplete && (
        <Banner
          icon={TriangleAlert}
          title="Couldn't read part of this lesson"
          message="The charts and segment figures have gaps, and only attendance can be corrected. The minutes and totals are not affected."
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  badgeRow: { flexDirection: 'row' },
  content: { gap: SPACING.sm, minHeight: MIN_CONTENT_HEIGHT },
});
