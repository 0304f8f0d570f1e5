import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TargetProgress } from '../../../hooks/useParticipant';
import { RADII } from '../../../theme';
import type { TileMetrics } from './tileMetrics';
import { TileText } from './TileText';

interface TargetBarProps extends TargetProgress {
  metrics: TileMetrics;
  color: string;
}

/** A student's active minutes, and a bar toward their target. A narrow tile has the bar alone. */
export const TargetBar = memo(function TargetBarView({
  mvpaMinutes,
  targetMinutes,
  metrics,
  color,
}: TargetBarProps): JSX.Element {
  const percent = Math.min(mvpaMinutes / targetMinutes, 1) * 100;

  return (
    <>
      <View style={[styles.bar, { height: metrics.barHeight }]}>
        <View style={[styles.fill, styles.track, { backgroundColor: color }]} />
        <View style={[styles.fill, { backgroundColor: color, width: `${percent}%` }]} />
      </View>
      {metrics.showsMinutes && (
        <TileText
          text={`${mvpaMinutes} min`}
          variant="label"
          size={metrics.detailSize - 1}
          color={color}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  bar: { flex: 1 },
  fill: { borderRadius: RADII.pill, height: '100%', position: 'absolute' },
  track: { opacity: 0.22, width: '100%' },
});
