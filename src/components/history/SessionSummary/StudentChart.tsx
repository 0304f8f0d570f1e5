import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { SessionReport, StudentRow } from '../../../domain/results/sessionReport';
import { getStudentCurve } from '../../../domain/results/studentCurve';
import { SOURCE_LABELS } from '../../../reports/sessionText';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { ZoneLegend } from '../ZoneLegend';
import { CurvePlot, Y_AXIS_WIDTH } from './CurvePlot';
import { SourceLine } from './SourceLine';
import { TimeAxis } from './TimeAxis';

interface StudentChartProps {
  report: SessionReport;
  row: StudentRow;
}

const LEGEND_POINTS = [
  { x: 6, y: 7 },
  { x: 26, y: 7 },
];

export function StudentChart({ report, row }: StudentChartProps): JSX.Element {
  const { samples, session, timeline, zoneNames } = report;
  const studentSamples = samples[row.studentId] ?? [];
  const curve = getStudentCurve(studentSamples, row.maxHr, session);
  const hasBpm = studentSamples.some(sample => sample.bpm !== undefined);

  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <AppText variant="caption" color="textSecondary" style={styles.unit}>
          {hasBpm
            ? `Heart rate in bpm · max ${row.maxHr}`
            : 'Zones only. No heart rate was measured.'}
        </AppText>
        {row.sources.map(source => (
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
