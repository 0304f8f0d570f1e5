import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { getStudentCurve } from '../../../domain/results/studentCurve';
import { getEffectiveSamples } from '../../../domain/session/effectiveSamples';
import { findParticipant, type Session } from '../../../domain/session/session';
import type { ZoneValues } from '../../../domain/zones';
import { useChartData } from '../../../hooks/queries/useChartData';
import { SOURCE_LABELS } from '../../../reports/sessionText';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { ZoneLegend } from '../ZoneLegend';
import { ChartPlaceholder } from './ChartPlaceholder';
import { CurvePlot, Y_AXIS_WIDTH } from './CurvePlot';
import { SourceLine } from './SourceLine';
import { TimeAxis } from './TimeAxis';

interface StudentChartProps {
  session: Session;
  zoneNames: ZoneValues<string>;
  studentId: string;
}

const LEGEND_POINTS = [
  { x: 6, y: 7 },
  { x: 26, y: 7 },
];

const PLACEHOLDER_HEIGHT = 288;

/** Renders nothing for a student without samples. An absent student's samples are shown. */
export function StudentChart({
  session,
  zoneNames,
  studentId,
}: StudentChartProps): JSX.Element | null {
  const chartQuery = useChartData(session);
  const participant = findParticipant(session, studentId);
  const sources = session.results.find(result => result.studentId === studentId)?.sources ?? [];
  if (participant === undefined || sources.length === 0) {
    return null;
  }
  if (chartQuery.data === undefined) {
    return <ChartPlaceholder query={chartQuery} height={PLACEHOLDER_HEIGHT} />;
  }

  const { recording, timeline } = chartQuery.data;
  const studentSamples = getEffectiveSamples({ ...recording, session }, participant);
  const curve = getStudentCurve(studentSamples, participant.maxHr, session);
  const hasBpm = studentSamples.some(sample => sample.bpm !== undefined);

  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <AppText variant="caption" color="textSecondary" style={styles.unit}>
          {hasBpm
            ? `Heart rate in bpm · max ${participant.maxHr}`
            : 'Zones only. No heart rate was measured.'}
        </AppText>
        {sources.map(source => (
          <View key={source} style={styles.source}>
            <Svg width={28} height={14}>
              <SourceLine source={source} points={LEGEND_POINTS} />
            </Svg>
            <AppText variant="caption">{SOURCE_LABELS[source]}</AppText>
          </View>
        ))}
      </View>
      <View>
        <CurvePlot curve={curve} endMs={timeline.endMs} hasBpmAxis={hasBpm} />
        <TimeAxis timeline={timeline} style={styles.timeAxis} />
      </View>
      <ZoneLegend zoneNames={zoneNames} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  header: {
    columnGap: SPACING.compact,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
  },
  unit: { flexGrow: 1 },
  source: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  timeAxis: { marginLeft: Y_AXIS_WIDTH },
});
