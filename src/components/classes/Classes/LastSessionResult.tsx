import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getCoverage,
  getMvpaShare,
  type SessionTotals,
} from '../../../domain/results/sessionTotals';
import { SPACING } from '../../../theme';
import { formatPercent } from '../../../utils/format';
import { ZoneBar } from '../../history/ZoneBar';
import { AppText } from '../../ui/AppText';

interface LastSessionResultProps {
  totals: SessionTotals;
}

export function LastSessionResult({ totals }: LastSessionResultProps): JSX.Element {
  return (
    <View style={styles.result}>
      <View style={styles.figures}>
        <AppText variant="display">{formatPercent(getMvpaShare(totals))}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          MVPA · {formatPercent(getCoverage(totals))} measured
        </AppText>
      </View>
      <ZoneBar secondsInZone={totals.secondsInZone} />
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.sm },
  figures: { alignItems: 'baseline', flexDirection: 'row', gap: SPACING.sm },
  caption: { flexShrink: 1 },
});
