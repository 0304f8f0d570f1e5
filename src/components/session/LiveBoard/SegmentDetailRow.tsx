import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCurrentSegment } from '../../../domain/session/segments';
import { useLiveClass, useLiveSession } from '../../../hooks/useLiveSession';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { formatRound } from './formatRound';
import { TargetChips } from './TargetChips';

/**
 * The target and the round, where they do not fit beside the title. The row stays for the whole of
 * a plan that has either, so that a change of segment moves no tile.
 */
export function SegmentDetailRow(): JSX.Element | null {
  const { zoneNames } = useLiveClass();
  const hasDetails = useLiveSession(({ segments }) =>
    segments.some(segment => segment.target !== undefined || 'intervals' in segment),
  );
  const target = useLiveSession(session => getCurrentSegment(session)?.target);
  const roundText = useLiveSession(formatRound);

  if (!hasDetails) {
    return null;
  }
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="onPanelSecondary">
        {target ? 'Target' : 'No target'}
      </AppText>
      {target && <TargetChips target={target} zoneNames={zoneNames} />}
      <AppText
        variant="captionStrong"
        color="onPanel"
        align="right"
        numberOfLines={1}
        style={styles.round}
      >
        {roundText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, minHeight: 24 },
  round: { flex: 1 },
});
