import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSkippedSegment } from '../../../domain/session/segmentTimer';
import { useSessionGetter } from '../../../hooks/useLiveSession';
import { useSegmentControls } from '../../../hooks/useSegmentControls';
import { useNoticeStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { Button } from '../../ui/Button';
import { CountdownButton } from './CountdownButton';
import { SegmentTitle } from './SegmentTitle';
import { useIsCrowded } from './useIsCrowded';

export function SegmentStatus(): JSX.Element {
  const isCrowded = useIsCrowded();
  const { segment, segmentCount, skipSegment, undoSkip } = useSegmentControls();
  const getSession = useSessionGetter();
  const showToast = useNoticeStore(state => state.showToast);

  /** Each Undo offers the next one, until no skip is left. */
  function offerUndo(): void {
    const session = getSession();
    const skippedSegment = session && getSkippedSegment(session);
    if (skippedSegment) {
      showToast(`Skipped ${skippedSegment.name}`, { label: 'Undo', onPress: handleUndo });
    }
  }

  function handleUndo(): void {
    undoSkip();
    offerUndo();
  }

  function handleSkip(): void {
    skipSegment();
    offerUndo();
  }

  return (
    <View style={styles.status}>
      <SegmentTitle />
      {segmentCount > 0 && <CountdownButton />}
      {segment && (
        <Button
          label="Skip"
          variant="panel"
          icon={isCrowded ? undefined : SkipForward}
          onPress={handleSkip}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.sm, minHeight: 52 },
});
