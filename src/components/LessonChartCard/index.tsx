import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { listChartSeries, type LessonChart } from '../../domain/reports/lessonChart';
import { renderLessonChart } from '../../domain/reports/lessonChartSvg';
import { useFormatters } from '../../hooks/useFormatters';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { TEXT_VARIANTS, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { ChartCard } from '../ChartCard';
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
    <ChartCard
      title={chart.title}
      legend={
        <Legend
          items={series.map(({ label, fill, stroke }) => ({
            label,
            fill: colors[fill],
            stroke: colors[stroke],
          }))}
        />
      }
    >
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
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
