import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getIntervalPhase,
  getSegmentRemainingSeconds,
  isTimerPaused,
  type Timeline,
} from '../../../domain/session/segments';
import { useDialog } from '../../../hooks/useDialog';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import { formatTimer } from '../../../utils/format';
import { SECOND_MS } from '../../../utils/time';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { TimerText } from '../../ui/TimerText';
import { formatShortTimer } from './formatShortTimer';
import { TimerMenuDialog } from './TimerMenuDialog';
import { useIsCrowded } from './useIsCrowded';

const PHASE_LABELS = { go: 'Go', recover: 'Recover' } as const;

/** The segment's countdown, which opens its menu. In extra time only the menu is left. */
export function CountdownButton(): JSX.Element {
  const { colors } = useTheme();
  const isCrowded = useIsCrowded();
  const { openDialog } = useDialog();
  const remainingSeconds = useLiveSession(getSegmentRemainingSeconds);
  const stateText = useLiveSession(formatTimerState);
  const timerSize = isCrowded || stateText !== null ? 26 : 40;

  return (
    <AppPressable
      aria-label="Timer options"
      accessibilityValue={{
        text: [formatTimer(remainingSeconds ?? 0), stateText].join(' ').trim(),
      }}
      onPress={() => openDialog(<TimerMenuDialog />)}
      style={styles.button}
    >
      {remainingSeconds !== null && (
        <View style={stateText !== null && styles.timer}>
          <TimerText seconds={remainingSeconds} size={timerSize} color="accent" />
          {stateText !== null && (
            <AppText
              variant="captionStrong"
              color="onPanel"
              numberOfLines={1}
              allowFontScaling={false}
            >
              {stateText}
            </AppText>
          )}
        </View>
      )}
      <ChevronDown color={colors.accent} size={20} />
    </AppPressable>
  );
}

/** "Paused" or "Go 0:23". Null while a segment without intervals counts down. */
function formatTimerState(timeline: Timeline): string | null {
  if (isTimerPaused(timeline)) {
    return 'Paused';
  }
  const phase = getIntervalPhase(timeline);
  return (
    phase &&
    `${PHASE_LABELS[phase.kind]} ${formatShortTimer(Math.ceil(phase.remainingMs / SECOND_MS))}`
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
  },
  // Fits "Recover 0:00", so that a change of phase moves nothing.
  timer: { minWidth: 92 },
});
