import type { ZoneTarget } from '../../../domain/plans/plan';
import type { WallZone } from '../../../domain/session/wallBoard';
import { getZoneValue, type ZoneValues } from '../../../domain/zones';
import { ZONE_COLORS, type ThemeColors } from '../../../theme';

export function getWallZoneName(zone: WallZone, zoneNames: ZoneValues<string>): string {
  return zone === null ? 'No zone' : getZoneValue(zoneNames, zone);
}

export function getWallTargetName(
  { minZone, maxZone }: ZoneTarget,
  zoneNames: ZoneValues<string>,
): string {
  const minName = getZoneValue(zoneNames, minZone);
  return minZone === maxZone ? minName : `${minName} to ${getZoneValue(zoneNames, maxZone)}`;
}

export function getWallZoneColors(
  zone: WallZone,
  colors: ThemeColors,
): { fill: string; text: string } {
  return zone === null ? { fill: colors.stale, text: colors.onStale } : ZONE_COLORS[zone];
}
