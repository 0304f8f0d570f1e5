import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSegmentIndex, getSegmentRemainingSeconds } from '../../domain/session/segments';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useLiveClass, useLiveSession } from '../../hooks/useLiveSession';
import { useNoticeStore, useSessionStore } from '../../hooks/useStores';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TimerText } from './TimerText';

export function SegmentStatus(): JSX.Element {
  const { isNarrow, isShort } = useBreakpoints();
  const { name: className } = useLiveClass();
  const segments = useLiveSession(session => session.segments);
  const segmentIndex = useLiveSession(getSegmentIndex);
  const remainingSeconds = useLiveSession(getSegmentRemainingSeconds);
  const skipSegment = useSessionStore(state => state.skipSegment);
  const undoSkip = useSessionStore(state => state.undoSkip);
  const showToast = useNoticeStore(state => state.showToast);
  const isCompact = isNarrow || isShort;
  const segment = segments[segmentIndex];
  const title = segment?.name ?? (segments.length > 0 ? 'Extra time' : 'Open-ended lesson');

  function handleSkip(): void {
    skipSegment(segmentIndex);
    showToast(`Skipped ${title}`, { label: 'Undo', onPress: () => undoSkip(segmentIndex) });
  }

  return (
    <View style={[styles.status, isCompact && styles.compactStatus]}>
      <View style={styles.text}>
        <View style={styles.caption}>
          <AppText variant="caption" color="onPanelSecondary" numberOfLines={1} style={styles.name}>
            {className}
          </AppText>
          {segment && (
            <AppText variant="caption" color="onPanelSecondary">
              · {isCompact ? '' : 'Segment '}
              {segmentIndex + 1} of {segments.length}
            </AppText>
          )}
        </View>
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
  status: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.md, minHeight: 52 },
  compactStatus: { gap: SPACING.sm },
  text: { flex: 1 },
  caption: { flexDirection: 'row', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
