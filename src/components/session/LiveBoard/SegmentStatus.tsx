import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSegmentRemainingSeconds } from '../../../domain/session/segments';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useLiveClass, useLiveSession } from '../../../hooks/useLiveSession';
import { useSegmentControls } from '../../../hooks/useSegmentControls';
import { useNoticeStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { TimerText } from '../../ui/TimerText';

export function SegmentStatus(): JSX.Element {
  const { isCompact } = useBreakpoints();
  const { name: className } = useLiveClass();
  const { segment, segmentNumber, segmentCount, title, skipSegment, undoSkip } =
    useSegmentControls();
  const remainingSeconds = useLiveSession(getSegmentRemainingSeconds);
  const showToast = useNoticeStore(state => state.showToast);
  const position = `${isCompact ? '' : 'Segment '}${segmentNumber} of ${segmentCount}`;

  function handleSkip(): void {
    skipSegment();
    showToast(`Skipped ${title}`, { label: 'Undo', onPress: undoSkip });
  }

  return (
    <View style={styles.status}>
      <View style={styles.text}>
        <AppText variant="caption" color="onPanelSecondary" numberOfLines={1}>
          {segment ? `${position} · ${className}` : className}
        </AppText>
        <AppText
          variant={isCompact ? 'bodyStrong' : 'title'}
          role="heading"
          color="onPanel"
          numberOfLines={1}
        >
          {title}
        </AppText>
      </View>
      {remainingSeconds !== null && (
        <>
          <TimerText seconds={remainingSeconds} size={isCompact ? 28 : 40} color="accent" />
          <Button
            label="Skip"
            variant="panel"
            icon={isCompact ? undefined : SkipForward}
            onPress={handleSkip}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.sm, minHeight: 52 },
  text: { flex: 1 },
});
