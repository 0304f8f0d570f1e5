import type { JSX } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { ZONES } from '../../../domain/zones';
import { useTheme, ZONE_COLORS } from '../../../theme';

interface LogoProps {
  size: number;
}

// The geometry of src/assets/icon.svg, centred on (54, 54).
const RING_SEGMENT_PATH = 'M58.16,30.87 A23.5,23.5 0 0 1 74.71,42.9';
const HEART_PATH =
  'M54,67 C52.6,67 40.5,59 40.5,50.6 C40.5,46.2 43.8,43 47.8,43 C50.5,43 52.8,44.5 54,46.8 ' +
  'C55.2,44.5 57.5,43 60.2,43 C64.2,43 67.5,46.2 67.5,50.6 C67.5,59 55.4,67 54,67 Z';

export function Logo({ size }: LogoProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="18 18 72 72">
      <Rect x={18} y={18} width={72} height={72} rx={16} fill={colors.panel} />
      {ZONES.map((zone, index) => (
        <Path
          key={zone}
          d={RING_SEGMENT_PATH}
          transform={`rotate(${(index * 360) / ZONES.length} 54 54)`}
          fill="none"
          stroke={ZONE_COLORS[zone].fill}
          strokeLinecap="round"
          strokeWidth={6}
        />
      ))}
      <Path d={HEART_PATH} fill={colors.accent} />
    </Svg>
  );
}
