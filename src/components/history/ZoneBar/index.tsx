import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getZoneValue, ZONES, type ZoneValues } from '../../../domain/zones';
import { RADII, useTheme, ZONE_COLORS } from '../../../theme';
import { getSum } from '../../../utils/math';

interface ZoneBarProps {
  secondsInZone: ZoneValues<number>;
  /** The time that fills the bar. Time that is in no zone stays grey. */
  totalSeconds: number;
}

/** Decorative: the figures beside it carry the same information for screen readers. */
export function ZoneBar({ secondsInZone, totalSeconds }: ZoneBarProps): JSX.Element {
  const { colors } = useTheme();
  const unmeasuredSeconds = Math.max(totalSeconds - getSum(secondsInZone), 0);
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.muted }]}>
      {ZONES.map(zone => (
        <View
          key={zone}
          style={{
            backgroundColor: ZONE_COLORS[zone].fill,
            flexGrow: getZoneValue(secondsInZone, zone),
          }}
        />
      ))}
      <View style={{ flexGrow: unmeasuredSeconds }} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.pill, flexDirection: 'row', height: 12, overflow: 'hidden' },
});
