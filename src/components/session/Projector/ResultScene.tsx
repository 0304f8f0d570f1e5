import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { isGoalReached, type WallGoal } from '../../../domain/session/wallBoard';
import { SPACING } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Confetti } from '../WallBoard/Confetti';
import { useWallScale } from '../WallBoard/useWallSize';
import { WallText } from '../WallBoard/WallText';
import { SceneCard } from './SceneCard';

const BAR_HEIGHT = 44;

export function ResultScene(goal: WallGoal): JSX.Element {
  const scale = useWallScale();
  const isReached = isGoalReached(goal);

  return (
    <SceneCard>
      <WallText role="heading" size={88} color="onPanel">
        {isReached ? 'Goal reached' : 'Lesson finished'}
      </WallText>
      <View style={[styles.total, { columnGap: SPACING.lg * scale }]}>
        <WallText size={220} color="accent">
          {goal.mvpaMinutes}
        </WallText>
        <WallText size={60} color="onPanel">
          {goal.mvpaMinutes === 1 ? 'active minute' : 'active minutes'}
        </WallText>
      </View>
      <View style={styles.bar}>
        <ProgressBar
          accessibilityLabel="Class goal"
          value={goal.mvpaMinutes}
          max={goal.goalMinutes}
          height={BAR_HEIGHT * scale}
        />
      </View>
      <WallText size={52} color="onPanel">
        Our goal was {formatCount(goal.goalMinutes, 'minute')}
      </WallText>
      {isReached && <Confetti />}
    </SceneCard>
  );
}

const styles = StyleSheet.create({
  total: {
    alignItems: 'baseline',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    width: '94%',
  },
  bar: { width: '70%' },
});
