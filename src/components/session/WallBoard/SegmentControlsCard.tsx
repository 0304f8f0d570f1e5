import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSegmentRemainingSeconds } from '../../../domain/session/segments';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { useProjectableText } from '../../../hooks/useProjectableText';
import { useSegmentControls } from '../../../hooks/useSegmentControls';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button, type ButtonProps } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TextButton } from '../../ui/TextButton';
import { TimerText } from '../../ui/TimerText';

/** Has its own Undo, because the wall board shows no toast. Renders nothing without a plan. */
export function SegmentControlsCard(): JSX.Element | null {
  const { isNarrow } = useBreakpoints();
  const controls = useSegmentControls();
  const remainingSeconds = useLiveSession(getSegmentRemainingSeconds);

  const classId = useLiveSession(session => session.classId);
  const title = useProjectableText(controls.title, classId, `Segment ${controls.segmentNumber}`);

  if (controls.segmentCount === 0) {
    return null;
  }

  const isExtraTime = controls.segment === undefined;
  const timerActions: ButtonProps[] = [
    {
      label: 'Previous segment',
      icon: SkipBack,
      isDisabled: controls.previousSegment === undefined,
      onPress: controls.repeatPreviousSegment,
    },
    {
      label: controls.isPaused ? 'Resume timer' : 'Pause timer',
      icon: controls.isPaused ? Play : Pause,
      isDisabled: isExtraTime,
      onPress: () => controls.setPaused(!controls.isPaused),
    },
    { label: '+1 minute', isDisabled: isExtraTime, onPress: controls.addMinute },
  ];

  return (
    <Card variant="panel" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="bodyStrong" color="onPanel" numberOfLines={1}>
            {isExtraTime ? controls.title : title}
          </AppText>
          {remainingSeconds !== null && (
            <TimerText seconds={remainingSeconds} size={20} color="accent" />
          )}
        </View>
        {controls.skippedSegment && (
          <TextButton label="Undo skip" color="onPanel" onPress={controls.undoSkip} />
        )}
        <Button
          label="Skip"
          variant="panel"
          icon={SkipForward}
          isDisabled={isExtraTime}
          onPress={controls.skipSegment}
        />
      </View>
      <View style={styles.row}>
        {timerActions.map(({ icon, ...action }, index) => (
          <Button
            key={index}
            variant="panel"
            icon={isNarrow ? undefined : icon}
            isCompact
            style={styles.fill}
            {...action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.compact },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
});
