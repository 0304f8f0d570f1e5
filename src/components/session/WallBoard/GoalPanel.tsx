import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WallBoardModel } from '../../../domain/session/wallBoard';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { useWallScale } from './useWallScale';

type GoalPanelProps = Pick<WallBoardModel, 'mvpaMinutes' | 'goalMinutes'>;

const TITLE_SIZE = 38;
const MINUTES_SIZE = 72;
const BAR_HEIGHT = 36;

export function GoalPanel({ mvpaMinutes, goalMinutes }: GoalPanelProps): JSX.Element {
  const { colors } = useTheme();
  const scale = useWallScale();
  const titleSize = TITLE_SIZE * scale;
  const isGoalReached = mvpaMinutes >= goalMinutes;
  const padding = {
    paddingBottom: SPACING.lg * scale,
    paddingHorizontal: SPACING.xl * scale,
    paddingTop: SPACING.sm * scale,
  };

  return (
    <Card variant="panel" style={padding}>
      <View style={[styles.text, { gap: SPACING.md * scale }]}>
        {isGoalReached && <PartyPopper color={colors.accent} size={titleSize} />}
        <AppText
          variant="display"
          role="heading"
          size={titleSize}
          color={isGoalReached ? 'accent' : 'onPanel'}
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={styles.title}
        >
          {isGoalReached ? 'Goal reached' : 'Our active minutes'}
        </AppText>
        <AppText
          variant="display"
          size={MINUTES_SIZE * scale}
          color="accent"
          allowFontScaling={false}
        >
          {mvpaMinutes}
        </AppText>
        <AppText variant="display" size={titleSize} color="onPanel" allowFontScaling={false}>
          / {goalMinutes}
        </AppText>
      </View>
      <ProgressBar
        accessibilityLabel="Class goal"
        value={mvpaMinutes}
        max={goalMinutes}
        height={BAR_HEIGHT * scale}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'baseline', flexDirection: 'row' },
  title: { flex: 1 },
});
