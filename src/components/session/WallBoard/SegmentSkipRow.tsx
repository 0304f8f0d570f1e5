import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSegmentRemainingSeconds } from '../../../domain/session/segments';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { useSegmentControls } from '../../../hooks/useSegmentControls';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TextButton } from '../../ui/TextButton';
import { TimerText } from '../../ui/TimerText';

/** Has its own Undo, because the wall board shows no toast. Renders nothing without a plan. */
export function SegmentSkipRow(): JSX.Element | null {
  const controls = useSegmentControls();
  const remainingSeconds = useLiveSession(getSegmentRemainingSeconds);
  const [skippedControls, setSkippedControls] = useState<typeof controls | null>(null);

  function handleSkip(): void {
    controls.skipSegment();
    setSkippedControls(controls);
  }

  function handleUndo(): void {
    skippedControls?.undoSkip();
    setSkippedControls(null);
  }

  if (controls.segmentCount === 0) {
    return null;
  }
  return (
    <Card variant="panel" style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onPanel" numberOfLines={1}>
          {controls.title}
        </AppText>
        {remainingSeconds !== null && (
          <TimerText seconds={remainingSeconds} size={20} color="accent" />
        )}
      </View>
      {skippedControls && <TextButton label="Undo" color="onPanel" onPress={handleUndo} />}
      {/* Skip stays in extra time, so that the second tap of a double tap cannot reach Undo. */}
      <Button
        label="Skip"
        variant="panel"
        icon={SkipForward}
        isDisabled={controls.segment === undefined}
        onPress={handleSkip}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.compact,
  },
  text: { flex: 1 },
});
