import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { StudentStatus } from '../../../domain/session/studentStatus';
import { ZONE_COLORS } from '../../../theme';
import { PulsingView } from './PulsingView';
import { TileText } from './TileText';

interface StatusRingProps {
  status: StudentStatus;
  /** Shown when `status` has no bpm. */
  icon?: LucideIcon;
  size: number;
  color: string;
}

/** Pulses at the student's heart rate while the reading is fresh, or the strap waits for its turn. */
export function StatusRing({ status, icon: Icon, size, color }: StatusRingProps): JSX.Element {
  const isMotionReduced = useReducedMotion();
  const isCurrent = status.kind === 'fresh' || status.kind === 'waiting';
  // A stale tile is grey, so the disc keeps the last zone's colour.
  const disc = status.kind === 'stale' ? ZONE_COLORS[status.zone] : undefined;
  const ringStyle = {
    ...styles.ring,
    backgroundColor: disc?.fill,
    borderColor: disc?.fill ?? color,
    borderRadius: size / 2,
    borderWidth: Math.max(Math.round(size / (isCurrent ? 16 : 28)), 1),
  };

  return (
    <View style={[styles.container, { height: size, width: size }]}>
      {isCurrent && status.bpm !== undefined && !isMotionReduced ? (
        <PulsingView bpm={status.bpm} style={ringStyle} />
      ) : (
        <View style={ringStyle} />
      )}
      {status.bpm === undefined ? (
        Icon && <Icon color={color} size={Math.round(size * 0.45)} />
      ) : (
        <TileText
          text={String(status.bpm)}
          size={Math.round(size * 0.38)}
          color={disc?.text ?? color}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { height: '100%', position: 'absolute', width: '100%' },
});
