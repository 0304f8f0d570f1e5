import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WallTile } from '../../../domain/session/wallBoard';
import type { ZoneValues } from '../../../domain/zones';
import { useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { getWallZoneColors, getWallZoneName } from './wallZones';

interface InitialsTileProps extends Omit<WallTile, 'id'> {
  zoneNames: ZoneValues<string>;
  /** The size of the grid cell, which includes `gap`. */
  width: number;
  height: number;
  gap: number;
}

/** The space that a tile needs for wide initials, such as "MWo". */
const TILE_WIDTH_EM = 2.8;
const TILE_HEIGHT_EM = 1.8;
const CORNER_RADIUS_EM = 0.36;

/** Memoized: it renders when its zone changes, not every second. */
export const InitialsTile = memo(function InitialsTileView({
  initials,
  zone,
  zoneNames,
  width,
  height,
  gap,
}: InitialsTileProps): JSX.Element {
  const { colors } = useTheme();
  const { fill, text: color } = getWallZoneColors(zone, colors);
  const fontSize = Math.min((width - gap) / TILE_WIDTH_EM, (height - gap) / TILE_HEIGHT_EM);
  const tileStyle = {
    backgroundColor: fill,
    borderColor: colors.tileBorder,
    borderRadius: fontSize * CORNER_RADIUS_EM,
  };

  return (
    <View style={{ width, height, padding: gap / 2 }}>
      <View
        accessible
        role="img"
        aria-label={`${initials}, ${getWallZoneName(zone, zoneNames)}`}
        style={[styles.tile, tileStyle]}
      >
        <AppText
          variant="display"
          size={fontSize}
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={{ color }}
        >
          {initials}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderWidth: 1, flex: 1, justifyContent: 'center' },
});
