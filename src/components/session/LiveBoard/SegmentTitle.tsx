import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useLiveClass, useLiveSession } from '../../../hooks/useLiveSession';
import { useSegmentControls } from '../../../hooks/useSegmentControls';
import { SPACING } from '../../../theme';
import { truncateMiddle } from '../../../utils/text';
import { AppText } from '../../ui/AppText';
import { formatRound } from './formatRound';
import { TargetChips } from './TargetChips';
import { useIsCrowded } from './useIsCrowded';

const MAX_CLASS_NAME_LENGTH = 20;

/** The position in the plan, the class, and the segment's name and target. */
export function SegmentTitle(): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const isCrowded = useIsCrowded();
  const { name: className, zoneNames } = useLiveClass();
  const { segment, segmentNumber, segmentCount, title } = useSegmentControls();
  const roundText = useLiveSession(formatRound);
  const captionParts = [
    segment && `${isCrowded ? '' : 'Segment '}${segmentNumber} of ${segmentCount}`,
    !isNarrow && roundText,
    segment ? truncateMiddle(className, MAX_CLASS_NAME_LENGTH) : className,
  ];

  return (
    <View style={styles.text}>
      <AppText variant="caption" color="onPanelSecondary" numberOfLines={1} ellipsizeMode="middle">
        {captionParts.filter(Boolean).join(' · ')}
      </AppText>
      <View style={styles.titleRow}>
        <AppText
          variant={isCrowded ? 'bodyStrong' : 'title'}
          role="heading"
          color="onPanel"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {title}
        </AppText>
        {!isNarrow && segment?.target && (
          <TargetChips target={segment.target} zoneNames={zoneNames} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
