import type { JSX } from 'react';
import { getZoneValue, ZONES, type ZoneValues } from '../../../domain/zones';
import { useTheme, ZONE_COLORS } from '../../../theme';
import { Legend } from '../../ui/Legend';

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
  return <Legend items={items} />;
}
