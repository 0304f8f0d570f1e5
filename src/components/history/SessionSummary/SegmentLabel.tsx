import type { JSX } from 'react';
import { View } from 'react-native';
import {
  getCoverage,
  getMvpaShare,
  type SessionTotals,
} from '../../../domain/results/sessionTotals';
import { formatPercent } from '../../../utils/format';
import { AppText } from '../../ui/AppText';

interface SegmentLabelProps {
  name: string;
  totals: SessionTotals;
}

export function SegmentLabel({ name, totals }: SegmentLabelProps): JSX.Element {
  return (
    <View accessible>
      <AppText variant="caption">
        {name}&nbsp;·&nbsp;
        <AppText variant="captionStrong">{formatPercent(getMvpaShare(totals))}</AppText>
      </AppText>
      <AppText variant="caption" color="textSecondary" size={11}>
        {formatPercent(getCoverage(totals))} measured
      </AppText>
    </View>
  );
}
