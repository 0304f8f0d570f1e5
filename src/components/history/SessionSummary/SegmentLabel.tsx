import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SegmentResult, SessionTimeline } from '../../../domain/results/sessionTimeline';
import { getMvpaShare } from '../../../domain/results/sessionTotals';
import { listSegmentDetails } from '../../../reports/timelineText';
import { formatPercent } from '../../../utils/format';
import { AppText } from '../../ui/AppText';

interface SegmentLabelProps {
  segment: SegmentResult;
  timeline: SessionTimeline;
  isNumbered?: boolean;
  /** Smaller text, with the MVPA share below the name. */
  isStacked?: boolean;
}

export function SegmentLabel({
  segment,
  timeline,
  isNumbered = false,
  isStacked = false,
}: SegmentLabelProps): JSX.Element {
  return (
    <View accessible style={styles.label}>
      <AppText variant="caption" size={isStacked ? 12 : 14}>
        {isNumbered ? `${segment.segmentNumber}. ${segment.name}` : segment.name}
        {isStacked ? '\n' : '\u00A0· '}
        <AppText variant="captionStrong">{formatPercent(getMvpaShare(segment.totals))}</AppText>
      </AppText>
      {listSegmentDetails(segment, timeline).map(text => (
        <AppText key={text} variant="caption" color="textSecondary" size={11}>
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingRight: 2 },
});
