import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { WallBoardModel } from '../../../domain/session/wallBoard';
import { useTheme } from '../../../theme';
import { getWallZoneColors, getWallZoneName } from './wallZones';

type ZoneDonutProps = Pick<WallBoardModel, 'slices' | 'zoneNames'>;

/** Lengths are in units of the view box, whose origin is the donut's centre. */
const VIEW_BOX = '-50 -50 100 100';
const RING = { r: 39, strokeWidth: 22, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const SLICE_GAP = 1;

/** The largest donut that fits its parent. The slices run clockwise from the top. */
export function ZoneDonut({ slices, zoneNames }: ZoneDonutProps): JSX.Element {
  const { colors } = useTheme();
  const gap = slices.length > 1 ? SLICE_GAP : 0;
  const sliceNames = slices.map(({ zone }) => getWallZoneName(zone, zoneNames));

  return (
    <View
      accessible
      role="img"
      aria-label={['Zone mix', ...sliceNames].join(', ')}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {slices.length === 0 && <Circle {...RING} stroke={colors.stale} />}
        {slices.map(({ zone, share, startShare }) => (
          <Circle
            key={String(zone)}
            {...RING}
            stroke={getWallZoneColors(zone, colors).fill}
            strokeDasharray={[share * CIRCUMFERENCE - gap, CIRCUMFERENCE]}
            transform={`rotate(${startShare * 360 - 90})`}
          />
        ))}
      </Svg>
    </View>
  );
}
