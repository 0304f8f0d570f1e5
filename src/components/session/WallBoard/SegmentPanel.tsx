import type { JSX } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { WallSegment } from '../../../domain/session/wallBoard';
import type { ZoneValues } from '../../../domain/zones';
import { ZONE_COLORS } from '../../../theme';
import { CountdownBar } from './CountdownBar';
import { PANEL_TEXT_SIZE, WallPanel } from './WallPanel';
import { WallText } from './WallText';
import { getWallTargetName } from './wallZones';

interface SegmentPanelProps extends WallSegment {
  zoneNames: ZoneValues<string>;
  style?: StyleProp<ViewStyle>;
}

/** A phase has the colour of `zone` whatever the target, so that the two phases always differ. */
const PHASES = {
  go: { label: 'Go', zone: 4 },
  recover: { label: 'Recover', zone: 2 },
} as const;
const PHASE_SIZE = 52;
const TARGET_SIZE_BESIDE_PHASE = 30;

/** Tells the class what to aim for. It has no digits. */
export function SegmentPanel({
  target,
  phase,
  zoneNames,
  style,
  ...countdown
}: SegmentPanelProps): JSX.Element {
  const { fill, text: color } = ZONE_COLORS[phase ? PHASES[phase].zone : (target?.minZone ?? 1)];
  const headline = countdown.isPaused ? 'Paused' : phase && PHASES[phase].label;

  return (
    <WallPanel
      backgroundColor={fill}
      style={style}
      renderBar={height => <CountdownBar {...countdown} color={color} height={height} />}
    >
      {headline && (
        <WallText size={PHASE_SIZE} style={[styles.text, { color }]}>
          {headline}
        </WallText>
      )}
      {target && (
        <WallText
          size={headline ? TARGET_SIZE_BESIDE_PHASE : PANEL_TEXT_SIZE}
          align={headline ? 'right' : 'left'}
          numberOfLines={2}
          adjustsFontSizeToFit
          style={[styles.text, styles.target, { color }]}
        >
          {['Aim for', getWallTargetName(target, zoneNames)].join(headline ? '\n' : ' ')}
        </WallText>
      )}
    </WallPanel>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'center' },
  target: { flex: 1 },
});
