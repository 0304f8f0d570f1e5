import type { JSX } from 'react';
import { Circle, G, Polyline } from 'react-native-svg';
import type { MeasurementSource } from '../../../domain/session/sample';
import { useTheme } from '../../../theme';

export interface Point {
  x: number;
  y: number;
}

interface SourceLineProps {
  source: MeasurementSource;
  points: Point[];
}

/** The dot at the start also keeps a single strap reading visible. */
const LINE_STYLES = {
  strap: { dotRadius: 1.5, strokeWidth: 2 },
  observed: { dotRadius: 3, strokeWidth: 6 },
  pulseCheck: { dotRadius: 5, strokeWidth: 2, strokeDasharray: '1 5' },
};

/** An SVG line in the style of its `source`. */
export function SourceLine({ source, points }: SourceLineProps): JSX.Element {
  const { colors } = useTheme();
  const { dotRadius, ...strokeProps } = LINE_STYLES[source];
  const [start] = points;
  return (
    <G>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.text}
        strokeLinecap="round"
        strokeLinejoin="round"
        {...strokeProps}
      />
      {start && <Circle cx={start.x} cy={start.y} r={dotRadius} fill={colors.text} />}
    </G>
  );
}
