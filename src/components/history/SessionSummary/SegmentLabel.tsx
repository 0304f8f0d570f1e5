import type { JSX } from 'react';
import { View } from 'react-native';
import type { SegmentResult } from '../../../domain/results/sessionTimeline';
import { getMvpaShare } from '../../../domain/results/sessionTotals';
import { listSegmentDetails } from '../../../reports/timelineText';
import { formatPercent } from '../../../utils/format';
import { AppText } from '../../ui/AppText';

interface SegmentLabelProps {
  segment: SegmentResult;
}

export function SegmentLabel({ segment }: SegmentLabelProps): JSX.Element {
  return (
    <View accessible>
      <AppText variant="caption">
        {segment.name} ·&nbsp;
        <AppText variant="captionStrong">{formatPercent(getMvpaShare(segment.totals))}</AppText>
      </AppText>
      {listSegmentDetails(segment).map(text => (
        <AppText key={text} variant="caption" color="textSecondary" size={11}>
          {text}
        </AppText>
      ))}
    </View>
  );
}
