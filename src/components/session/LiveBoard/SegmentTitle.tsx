import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useLiveClass, useLiveSession } from '../../../hooks/useLiveSession';
import { useSegmentControls } from '../../../hooks/useSegmentControls';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { formatRound } from './formatRound';
import { TargetChips } from './TargetChips';
import { useIsCrowded } from './useIsCrowded';

/** The position in the plan, the class, and the segment's name and target. */
export function SegmentTitle(): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const isCrowded = useIsCrowded();
  const { name: className, zoneNames } = useLiveClass();
  const { segment, segmentNumber, segmentCount, title } = useSegmentControls();
  const roundText = useLiveSession(formatRound);
  const positionParts = [
    segment && `${isCrowded ? '' : 'Segment '}${segmentNumber} of ${segmentCount}`,
    !isNarrow && roundText,
  ];

  return (
    <View style={styles.text}>
      {/* Two texts, so that only the class name is truncated. */}
      <View style={styles.captionRow}>
        {segment && (
          <AppText variant="caption" color="onPanel" numberOfLines={1} style={styles.shrinkable}>
            {positionParts.filter(Boolean).join(' · ')}
          </AppText>
        )}
        <AppText
          variant="caption"
          color="onPanelSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.text}
        >
          {segment ? `· ${className}` : className}
        </AppText>
      </View>
      <View style={styles.titleRow}>
        <AppText
          variant={isCrowded ? 'bodyStrong' : 'title'}
          role="heading"
          color="onPanel"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.shrinkable}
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
  captionRow: { flexDirection: 'row', gap: SPACING.xs },
  shrinkable: { flexShrink: 1 },
});
