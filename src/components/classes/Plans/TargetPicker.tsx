import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { listTargetZones, type ZoneTarget } from '../../../domain/plans/plan';
import { toggleTargetZone } from '../../../domain/plans/planForm';
import { getZoneValue, ZONES, type ZoneValues } from '../../../domain/zones';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme, ZONE_COLORS } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';

interface TargetPickerProps {
  target: ZoneTarget | null;
  zoneNames: ZoneValues<string>;
  onChange(target: ZoneTarget | null): void;
}

export function TargetPicker({ target, zoneNames, onChange }: TargetPickerProps): JSX.Element {
  const { colors } = useTheme();
  const selectedZones = target ? listTargetZones(target) : [];

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong">Aim for</AppText>
      <View role="group" aria-label="Target zones" style={styles.zones}>
        {ZONES.map(zone => {
          const isSelected = selectedZones.includes(zone);
          const { fill, text } = ZONE_COLORS[zone];
          return (
            <AppPressable
              key={zone}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={`Aim for zone ${zone}, ${getZoneValue(zoneNames, zone)}`}
              onPress={() => onChange(toggleTargetZone(target, zone))}
              style={[
                styles.zone,
                { backgroundColor: isSelected ? fill : colors.card, borderColor: fill },
              ]}
            >
              <AppText
                variant="label"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={{ color: isSelected ? text : colors.text }}
              >
                {getZoneValue(zoneNames, zone)}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
      <AppText variant="caption" color="textSecondary">
        Optional. One zone or a range, shown on the wall board.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  zones: { flexDirection: 'row', gap: SPACING.xs },
  zone: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 2,
    flex: 1,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
  },
});
