import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { isGoalReached, type WallBoardModel } from '../../../domain/session/wallBoard';
import { SPACING } from '../../../theme';
import { GoalCelebration } from './GoalCelebration';
import { GoalPanel } from './GoalPanel';
import { InitialsGrid } from './InitialsGrid';
import { SegmentPanel } from './SegmentPanel';
import { useWallScale, useWallSize } from './useWallSize';
import { ZoneMixCard } from './ZoneMixCard';

const SIDE_LEGEND_FROM_ASPECT_RATIO = 2;

/** The same on a mirrored tablet and on an external display. It needs a `WallSurface`. */
export function WallBoard({
  segment,
  zoneNames,
  slices,
  tiles,
  ...goal
}: WallBoardModel): JSX.Element {
  const { width, height } = useWallSize();
  const gap = SPACING.md * useWallScale();

  const isLandscape = width > height;
  const hasTiles = tiles.length > 0;
  // The tiles take most of the long side, and leave the zone mix a strip across it.
  const isZoneMixWide = hasTiles
    ? !isLandscape || width / height > SIDE_LEGEND_FROM_ASPECT_RATIO
    : isLandscape;

  return (
    <View style={[styles.fill, { gap, padding: gap }]}>
      <View style={[isLandscape && styles.row, { gap }]}>
        <GoalPanel {...goal} style={isLandscape && styles.goalPanel} />
        {segment && (
          <SegmentPanel
            {...segment}
            zoneNames={zoneNames}
            style={isLandscape && styles.segmentPanel}
          />
        )}
      </View>
      <View style={[styles.fill, isLandscape && styles.row, { gap }]}>
        <ZoneMixCard
          slices={slices}
          zoneNames={zoneNames}
          isLarge={!hasTiles}
          isHorizontal={isZoneMixWide}
        />
        {hasTiles && <InitialsGrid tiles={tiles} zoneNames={zoneNames} />}
      </View>
      <GoalCelebration isReached={isGoalReached(goal)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  goalPanel: { flex: 6 },
  segmentPanel: { flex: 5 },
});
