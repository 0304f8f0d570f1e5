import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getZoneValue, ZONES, type Zone, type ZoneValues } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme, ZONE_COLORS } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';

interface ZoneButtonsProps {
  zoneNames: ZoneValues<string>;
  /** Starts each accessibility label: "Rate all" gives "Rate all: zone 3, Steady". */
  actionLabel: string;
  onSelect(zone: Zone): void;
  /** Shows each zone's number above its name, to match a signal given with fingers. */
  showsNumbers?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One row of five buttons, in the zone colours. */
export function ZoneButtons({
  zoneNames,
  actionLabel,
  onSelect,
  showsNumbers = false,
  isDisabled = false,
  style,
}: ZoneButtonsProps): JSX.Element {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const isCompact = isNarrow || showsNumbers;

  return (
    <View style={[styles.row, isCompact && styles.compactRow, style]}>
      {ZONES.map(zone => (
        <AppPressable
          key={zone}
          aria-label={`${actionLabel}: zone ${zone}, ${getZoneValue(zoneNames, zone)}`}
          disabled={isDisabled}
          onPress={() => onSelect(zone)}
          style={[
            styles.button,
            { backgroundColor: ZONE_COLORS[zone].fill, borderColor: colors.tileBorder },
          ]}
        >
          {showsNumbers && (
            <AppText variant="title" style={{ color: ZONE_COLORS[zone].text }}>
              {zone}
            </AppText>
          )}
          <AppText
            variant="bodyStrong"
            size={isCompact ? 12 : 15}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{ color: ZONE_COLORS[zone].text }}
          >
            {getZoneValue(zoneNames, zone)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  compactRow: { gap: SPACING.xs },
  button: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    padding: 2,
  },
});
