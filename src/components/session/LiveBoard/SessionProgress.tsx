import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getClassMvpaMinutes, getLiveGoalMinutes } from '../../../domain/session/goal';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { SPACING } from '../../../theme';
import { SECOND_MS } from '../../../utils/time';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/ProgressBar';
import { TimerText } from '../../ui/TimerText';
import { useIsCrowded } from './useIsCrowded';

export function SessionProgress(): JSX.Element {
  const { isCompact } = useBreakpoints();
  const isCrowded = useIsCrowded();
  const elapsedSeconds = useLiveSession(session => Math.floor(session.elapsedMs / SECOND_MS));
  const mvpaMinutes = useLiveSession(getClassMvpaMinutes);
  const goalMinutes = useLiveSession(getLiveGoalMinutes);

  return (
    <View style={styles.progress}>
      <View accessible>
        <AppText variant="caption" color="onPanelSecondary">
          Elapsed
        </AppText>
        <TimerText seconds={elapsedSeconds} size={18} color="onPanel" />
      </View>
      <View style={styles.goal}>
        <View style={styles.goalText}>
          <AppText
            variant="caption"
            color="onPanelSecondary"
            numberOfLines={1}
            style={styles.label}
          >
            {isCrowded ? 'MVPA' : 'Class MVPA'}
          </AppText>
          <AppText
            variant={isCompact ? 'label' : 'bodyStrong'}
            color={mvpaMinutes >= goalMinutes ? 'accent' : 'onPanel'}
          >
            {isCompact
              ? `${mvpaMinutes}/${goalMinutes} min`
              : `${mvpaMinutes} / ${goalMinutes} min`}
          </AppText>
        </View>
        <ProgressBar
          accessibilityLabel="Class MVPA goal"
          value={mvpaMinutes}
          max={goalMinutes}
          height={12}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.sm },
  goal: { flex: 1, gap: SPACING.xs },
  goalText: { alignItems: 'baseline', flexDirection: 'row', gap: SPACING.xs },
  label: { flex: 1 },
});
