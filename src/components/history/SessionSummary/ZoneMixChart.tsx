import type { JSX } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  getWidthShare,
  getZoneShare,
  type SessionTimeline,
  type TimelineInterval,
} from '../../../domain/results/sessionTimeline';
import { ZONES, type Zone } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useTheme, ZONE_COLORS } from '../../../theme';
import { getSum } from '../../../utils/math';

interface ZoneMixChartProps {
  timeline: SessionTimeline;
  width: number;
}

const CHART_HEIGHT = 96;

/**
 * One stacked bar per bin. The MVPA zones are at the bottom, so that their height compares. Each
 * colour is one path, because a view per bar and zone would be hundreds of views.
 */
export function ZoneMixChart({ timeline, width }: ZoneMixChartProps): JSX.Element {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const barGap = isNarrow ? 1 : 3;

  /** `getBounds` returns the bottom and the top of a bin's rectangle, as shares of the height. */
  function createBarsPath(getBounds: (bin: TimelineInterval) => [number, number]): string {
    const rectangles = timeline.bins.map(bin => {
      const left = (bin.startMs / timeline.endMs) * width;
      const barWidth = Math.max(getWidthShare(bin, timeline) * width - barGap, 0);
      const [bottom, top] = getBounds(bin).map(share => (1 - share) * CHART_HEIGHT);
      return `M${left} ${top}h${barWidth}V${bottom}H${left}Z`;
    });
    return rectangles.join('');
  }

  return (
    <View accessible role="img" aria-label="The class's zone mix over time">
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={createBarsPath(() => [0, 1])} fill={colors.muted} />
        {ZONES.map(zone => (
          <Path
            key={zone}
            d={createBarsPath(bin => getZoneBounds(bin, zone))}
            fill={ZONE_COLORS[zone].fill}
          />
        ))}
      </Svg>
    </View>
  );
}

function getZoneBounds(bin: TimelineInterval, zone: Zone): [number, number] {
  const higherZones = ZONES.filter(other => other > zone);
  const bottom = getSum(higherZones.map(other => getZoneShare(bin, other)));
  return [bottom, bottom + getZoneShare(bin, zone)];
}
