import type { JSX } from 'react';
import { View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import type { Hold, StudentCurve } from '../../../domain/results/studentCurve';
import { getZoneValue, ZONES } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { TEXT_VARIANTS, useTheme, ZONE_COLORS } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { SourceLine, type Point } from './SourceLine';

interface CurvePlotProps {
  curve: StudentCurve;
  /** The session time at the right edge. */
  endMs: number;
  hasBpmAxis: boolean;
}

export const Y_AXIS_WIDTH = 30;

/** Keeps a dot at the edge of the plot inside the SVG. */
const PLOT_MARGIN = 6;
const BAND_OPACITY = 0.5;
const LABEL_FONT = TEXT_VARIANTS.label;

export function CurvePlot({ curve, endMs, hasBpmAxis }: CurvePlotProps): JSX.Element {
  const { colors } = useTheme();
  const { isShort } = useBreakpoints();
  const { width, onLayout } = useMeasuredSize();
  const height = isShort ? 130 : 220;
  const plotWidth = Math.max(width - Y_AXIS_WIDTH - PLOT_MARGIN, 0);
  const pointsPerBpm = (height - 2 * PLOT_MARGIN) / (curve.maxBpm - curve.minBpm);

  const getY = (bpm: number): number => PLOT_MARGIN + (curve.maxBpm - bpm) * pointsPerBpm;
  const getPoint = (t: number, bpm: number): Point => ({
    x: Y_AXIS_WIDTH + (t / Math.max(endMs, 1)) * plotWidth,
    y: getY(bpm),
  });
  const getHoldPoints = (hold: Hold): Point[] =>
    [hold.startMs, hold.endMs].map(t => getPoint(t, hold.bpm));
  const bands = ZONES.map(zone => {
    const { minBpm, maxBpm } = getZoneValue(curve.bands, zone);
    return { zone, maxBpm, y: getY(maxBpm), height: (maxBpm - minBpm) * pointsPerBpm };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={describeCurve(curve)}
      onLayout={onLayout}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {bands.map(band => (
            <Rect
              key={band.zone}
              x={Y_AXIS_WIDTH}
              y={band.y}
              width={plotWidth}
              height={band.height}
              fill={ZONE_COLORS[band.zone].fill}
              opacity={BAND_OPACITY}
            />
          ))}
          {bands
            .filter(band => hasBpmAxis && band.height >= LABEL_FONT.fontSize)
            .map(band => (
              <SvgText
                key={band.zone}
                x={Y_AXIS_WIDTH - PLOT_MARGIN}
                y={band.y}
                alignmentBaseline="central"
                textAnchor="end"
                fill={colors.textSecondary}
                {...LABEL_FONT}
              >
                {band.maxBpm}
              </SvgText>
            ))}
          {curve.lines.map((line, index) => (
            <SourceLine
              key={index}
              source="strap"
              points={line.map(({ t, bpm }) => getPoint(t, bpm))}
            />
          ))}
          {curve.observations.map((hold, index) => (
            <SourceLine key={index} source="observed" points={getHoldPoints(hold)} />
          ))}
          {curve.pulseChecks.map((hold, index) => (
            <SourceLine key={index} source="pulseCheck" points={getHoldPoints(hold)} />
          ))}
        </Svg>
      )}
    </View>
  );
}

function describeCurve({ lines, observations, pulseChecks }: StudentCurve): string {
  const bpmValues = new Set(lines.flat().map(reading => reading.bpm));
  return [
    lines.length > 0
      ? `Heart rate from ${Math.min(...bpmValues)} to ${Math.max(...bpmValues)} bpm with ${formatCount(lines.length - 1, 'gap')}`
      : 'No strap readings',
    formatCount(observations.length, 'observation'),
    formatCount(pulseChecks.length, 'pulse check'),
  ].join(', ');
}
