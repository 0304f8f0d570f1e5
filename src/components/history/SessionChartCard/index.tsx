import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { listChartSeries, type SessionChart } from '../../../reports/sessionChart';
import { renderSessionChart } from '../../../reports/sessionChartSvg';
import { TEXT_VARIANTS, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { ChartCard } from '../../ui/ChartCard';
import { Legend } from '../../ui/Legend';

interface SessionChartCardProps {
  chart: SessionChart;
  note?: string;
}

const CHART_HEIGHT = 180;

export function SessionChartCard({ chart, note }: SessionChartCardProps): JSX.Element {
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
            xml={renderSessionChart(chart, { ...size, ...TEXT_VARIANTS.label, colors, formatters })}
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
