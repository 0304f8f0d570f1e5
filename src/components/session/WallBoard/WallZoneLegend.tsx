import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { WALL_ZONES } from '../../../domain/session/wallBoard';
import type { ZoneValues } from '../../../domain/zones';
import { useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { getWallZoneColors, getWallZoneName } from './wallZones';

interface WallZoneLegendProps {
  zoneNames: ZoneValues<string>;
  fontSize: number;
}

export const WallZoneLegend = memo(function WallZoneLegendView({
  zoneNames,
  fontSize,
}: WallZoneLegendProps): JSX.Element {
  const { colors } = useTheme();
  const swatchStyle = {
    borderColor: colors.tileBorder,
    borderRadius: fontSize / 4,
    height: fontSize,
    width: fontSize,
  };

  return (
    <View style={[styles.legend, { gap: fontSize / 5 }]}>
      {WALL_ZONES.map(zone => (
        <View key={String(zone)} style={[styles.item, { gap: fontSize / 2 }]}>
          <View
            style={[
              styles.swatch,
              swatchStyle,
              { backgroundColor: getWallZoneColors(zone, colors).fill },
            ]}
          />
          <AppText
            variant="bodyStrong"
            size={fontSize}
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            style={styles.name}
          >
            {getWallZoneName(zone, zoneNames)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexShrink: 1 },
  item: { alignItems: 'center', flexDirection: 'row' },
  swatch: { borderWidth: 1 },
  name: { flexShrink: 1 },
});
