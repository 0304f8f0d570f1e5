import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { PULSE_CHECK_SECONDS } from '../../../domain/session/pulseCheck';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { usePulseCountdown } from './usePulseCountdown';
import { usePulseLayout } from './usePulseLayout';

/** Fits two digits. The width is fixed, because the font's digits are proportional. */
const SECONDS_WIDTH_EM = 1.25;

export function CountdownPanel(): JSX.Element {
  const { isCompact, spacing } = usePulseLayout();
  const { remainingSeconds, startCountdown } = usePulseCountdown();
  const hasStarted = remainingSeconds !== null;
  const seconds = remainingSeconds ?? PULSE_CHECK_SECONDS;
  const secondsSize = isCompact ? 48 : 88;
  const buttonIcon = hasStarted ? RotateCcw : Play;

  return (
    <Card variant="panel" style={[styles.panel, { gap: spacing }]}>
      <AppText
        variant="display"
        role="timer"
        size={secondsSize}
        color="accent"
        align="center"
        allowFontScaling={false}
        style={{ width: secondsSize * SECONDS_WIDTH_EM }}
      >
        {seconds}
      </AppText>
      <View style={styles.progress}>
        <AppText variant={isCompact ? 'captionStrong' : 'title'} color="onPanel" aria-live="polite">
          {getInstruction(remainingSeconds)}
        </AppText>
        <ProgressBar
          accessibilityLabel="Seconds left"
          value={seconds}
          max={PULSE_CHECK_SECONDS}
          height={isCompact ? 8 : 12}
        />
      </View>
      <Button
        label={hasStarted ? 'Restart' : 'Start'}
        variant={hasStarted ? 'panel' : 'accent'}
        icon={isCompact ? undefined : buttonIcon}
        isCompact={isCompact}
        onPress={startCountdown}
        style={isCompact ? styles.compactButton : styles.button}
      />
    </Card>
  );
}

function getInstruction(remainingSeconds: number | null): string {
  if (remainingSeconds === null) {
    return 'Find your pulse';
  }
  return remainingSeconds > 0 ? 'Count the beats' : 'Stop counting';
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', flexDirection: 'row', paddingVertical: SPACING.xs },
  progress: { flex: 1, gap: SPACING.sm, marginRight: SPACING.sm },
  button: { minHeight: 64, minWidth: 132 },
  compactButton: { minWidth: 76 },
});
