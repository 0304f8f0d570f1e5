import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LessonReport } from '../../domain/reports/lessonReport';
import { describeTimeline } from '../../domain/reports/lessonText';
import { getCoverage } from '../../domain/reports/sessionTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ZoneLegend } from '../ZoneLegend';
import { SegmentResults } from './SegmentResults';
import { TimeAxis } from './TimeAxis';
import { ZoneMixChart } from './ZoneMixChart';

interface TimelineCardProps {
  report: LessonReport;
}

export function TimelineCard({ report }: TimelineCardProps): JSX.Element {
  const { timeline, totals, zoneNames } = report;
  const formatters = useFormatters();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="heading" role="heading" size={18}>
            How the lesson went
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeTimeline(report, formatters)}
          </AppText>
        </View>
        <ZoneLegend zoneNames={zoneNames} showsUnmeasured={getCoverage(totals) < 1} />
      </View>
      <ZoneMixChart timeline={timeline} />
      {timeline.segments.length > 0 ? (
        <SegmentResults timeline={timeline} />
      ) : (
        <TimeAxis timeline={timeline} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
