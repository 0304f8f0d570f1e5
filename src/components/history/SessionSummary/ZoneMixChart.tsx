import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getWidthShare,
  getZoneShare,
  type SessionTimeline,
} from '../../../domain/results/sessionTimeline';
import { ZONES } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useTheme, ZONE_COLORS } from '../../../theme';

interface ZoneMixChartProps {
  timeline: SessionTimeline;
}

const CHART_HEIGHT = 96;

/** One stacked bar per bin. The MVPA zones are at the bottom, so that their height compares. */
export function ZoneMixChart({ timeline }: ZoneMixChartProps): JSX.Element {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const barStyle = [styles.bar, isNarrow && styles.narrowBar, { backgroundColor: colors.muted }];

  return (
    <View accessible role="img" aria-label="The class's zone mix over time" style={styles.chart}>
      {timeline.bins.map(bin => (
        <View key={bin.startMs} style={{ width: `${getWidthShare(bin, timeline) * 100}%` }}>
          <View style={barStyle}>
            {ZONES.map(zone => (
              <View
                key={zone}
                style={{
                  backgroundColor: ZONE_COLORS[zone].fill,
                  height: getZoneShare(bin, zone) * CHART_HEIGHT,
                }}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: CHART_HEIGHT },
  bar: { borderRadius: 4, flex: 1, justifyContent: 'flex-end', marginRight: 3, overflow: 'hidden' },
  narrowBar: { borderRadius: 2, marginRight: 1 },
});
