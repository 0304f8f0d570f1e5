import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { JSX } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { isGoalReached, type WallGoal } from '../../../domain/session/wallBoard';
import { useTheme } from '../../../theme';
import { ProgressBar } from '../../ui/ProgressBar';
import { useWallScale } from './useWallSize';
import { PANEL_HEADLINE_SIZE, PANEL_TEXT_SIZE, WallPanel } from './WallPanel';
import { WallText } from './WallText';

interface GoalPanelProps extends WallGoal {
  style?: StyleProp<ViewStyle>;
}

/** Turns from navy to gold at the goal. */
export function GoalPanel({ style, ...goal }: GoalPanelProps): JSX.Element {
  const { colors } = useTheme();
  const scale = useWallScale();
  const isReached = isGoalReached(goal);
  const textColor = isReached ? 'panel' : 'onPanel';
  const highlightColor = isReached ? 'panel' : 'accent';

  return (
    <WallPanel
      backgroundColor={isReached ? colors.accent : colors.panel}
      style={style}
      renderBar={height => (
        <ProgressBar
          accessibilityLabel="Class goal"
          value={goal.mvpaMinutes}
          max={goal.goalMinutes}
          height={height}
          color={highlightColor}
        />
      )}
    >
      {isReached && <PartyPopper color={colors.panel} size={PANEL_TEXT_SIZE * scale} />}
      <WallText
        role="heading"
        size={PANEL_TEXT_SIZE}
        color={textColor}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {isReached ? 'Goal reached' : 'Our active minutes'}
      </WallText>
      <WallText size={PANEL_HEADLINE_SIZE} color={highlightColor}>
        {goal.mvpaMinutes}
      </WallText>
      <WallText size={PANEL_TEXT_SIZE} color={textColor}>
        / {goal.goalMinutes}
      </WallText>
    </WallPanel>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
