import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCoverage, getMvpaShare, type SessionTotals } from '../../domain/reports/sessionTotals';
import { formatPercent } from '../../utils/format';
import { AppText } from '../AppText';

interface SegmentLabelProps {
  name: string;
  totals: SessionTotals;
}

export function SegmentLabel({ name, totals }: SegmentLabelProps): JSX.Element {
  return (
    <View accessible style={styles.label}>
      <AppText variant="caption">
        {name} ·&nbsp;
        <AppText variant="captionStrong">{formatPercent(getMvpaShare(totals))}</AppText>
      </AppText>
      <AppText variant="caption" color="textSecondary" size={12}>
        {formatPercent(getCoverage(totals))} measured
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingRight: 2 },
});
