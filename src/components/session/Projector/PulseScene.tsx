import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { PULSE_CHECK_SECONDS } from '../../../domain/session/pulseCheck';
import { useTheme } from '../../../theme';
import { SECOND_MS } from '../../../utils/time';
import { CountdownBar } from '../WallBoard/CountdownBar';
import { useWallScale } from '../WallBoard/useWallSize';
import { WallText } from '../WallBoard/WallText';
import { SceneCard } from './SceneCard';

interface PulseSceneProps {
  remainingSeconds: number;
}

const HEADLINE_SIZE = 260;
const INSTRUCTION_SIZE = 56;
const BAR_HEIGHT = 44;

/** It has no digits, which would disturb the students' counting. */
export function PulseScene({ remainingSeconds }: PulseSceneProps): JSX.Element {
  const { colors } = useTheme();
  const scale = useWallScale();

  if (remainingSeconds === 0) {
    return (
      <SceneCard color="accent">
        <WallText size={HEADLINE_SIZE} color="onAccent">
          Stop
        </WallText>
        <WallText size={INSTRUCTION_SIZE} color="onAccent">
          Remember your number
        </WallText>
      </SceneCard>
    );
  }
  return (
    <SceneCard>
      <WallText size={HEADLINE_SIZE} color="onPanel">
        Count
      </WallText>
      <View style={styles.bar}>
        <CountdownBar
          durationMs={PULSE_CHECK_SECONDS * SECOND_MS}
          remainingMs={remainingSeconds * SECOND_MS}
          color={colors.accent}
          height={BAR_HEIGHT * scale}
        />
      </View>
    </SceneCard>
  );
}

const styles = StyleSheet.create({
  bar: { width: '70%' },
});
