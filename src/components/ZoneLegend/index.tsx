import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getZoneValue, ZONES, type ZoneValues } from '../../domain/zones';
import { SPACING, useTheme, ZONE_COLORS } from '../../theme';
import { AppText } from '../AppText';

interface ZoneLegendProps {
  zoneNames: ZoneValues<string>;
  /** Adds the grey of time that is in no zone. */
  showsUnmeasured?: boolean;
}

export function ZoneLegend({ zoneNames, showsUnmeasured = false }: ZoneLegendProps): JSX.Element {
  const { colors } = useTheme();
  const items = [
    ...ZONES.map(zone => ({ label: getZoneValue(zoneNames, zone), fill: ZONE_COLORS[zone].fill })),
    ...(showsUnmeasured ? [{ label: 'Not measured', fill: colors.muted }] : []),
  ];
  return (
    <View style={styles.legend}>
      {items.map(({ label, fill }) => (
        <View key={fill} style={styles.item}>
          <View
            style={[styles.swatch, { backgroundColor: fill, borderColor: colors.tileBorder }]}
          />
          <AppText variant="captionStrong">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
  },
  item: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  swatch: { borderRadius: SPACING.xs, borderWidth: 1, height: 14, width: 14 },
});
