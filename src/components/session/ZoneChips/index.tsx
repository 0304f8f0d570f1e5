import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { listTargetZones, type ZoneTarget } from '../../../domain/plans/plan';
import { getZoneValue, type ZoneValues } from '../../../domain/zones';
import { RADII, SPACING, useTheme, ZONE_COLORS } from '../../../theme';
import { AppText } from '../../ui/AppText';

interface ZoneChipsProps {
  target: ZoneTarget;
  zoneNames: ZoneValues<string>;
}

/** One chip per zone of `target`, in that zone's colour. */
export function ZoneChips({ target, zoneNames }: ZoneChipsProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={styles.chips}>
      {listTargetZones(target).map(zone => (
        <View
          key={zone}
          style={[
            styles.chip,
            { backgroundColor: ZONE_COLORS[zone].fill, borderColor: colors.tileBorder },
          ]}
        >
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            style={{ color: ZONE_COLORS[zone].text }}
          >
            {getZoneValue(zoneNames, zone)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: SPACING.xs },
  chip: { borderRadius: RADII.pill, borderWidth: 1, paddingHorizontal: 10, paddingVertical: 2 },
});
