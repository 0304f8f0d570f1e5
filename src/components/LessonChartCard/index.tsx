import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { listChartSeries, type LessonChart } from '../../domain/reports/lessonChart';
import { renderLessonChart } from '../../domain/reports/lessonChartSvg';
import { useFormatters } from '../../hooks/useFormatters';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { SPACING, TEXT_VARIANTS, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Legend } from '../Legend';

interface LessonChartCardProps {
  chart: LessonChart;
  note?: string;
}

const CHART_HEIGHT = 180;

export function LessonChartCard({ chart, note }: LessonChartCardProps): JSX.Element {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredSize();
  const formatters = useFormatters();
  const series = listChartSeries(chart);
  const description = series.map(({ label, pointCount }) => `${label}: ${pointCount}`).join(', ');
  const size = { width, height: CHART_HEIGHT };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="heading" size={18} role="heading">
          {chart.title}
        </AppText>
        <Legend
          items={series.map(({ label, fill, stroke }) => ({
            label,
            fill: colors[fill],
            stroke: colors[stroke],
          }))}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={`Chart of lessons. ${description}`}
        onLayout={onLayout}
        style={styles.chart}
      >
        {width > 0 && (
          <SvgXml
            xml={renderLessonChart(chart, { ...size, ...TEXT_VARIANTS.label, colors, formatters })}
            {...size}
          />
        )}
      </View>
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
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
  },
  chart: { height: CHART_HEIGHT },
});
