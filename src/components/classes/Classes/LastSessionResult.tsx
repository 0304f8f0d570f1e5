import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMvpaShare, type SessionTotals } from '../../../domain/results/sessionTotals';
import { describeMeasuredCount } from '../../../reports/sessionText';
import { SPACING } from '../../../theme';
import { formatPercent } from '../../../utils/format';
import { ZoneBar } from '../../history/ZoneBar';
import { AppText } from '../../ui/AppText';

interface LastSessionResultProps {
  totals: SessionTotals;
}

/** From this share of the present students, the count of measured ones is left out. */
const FULLY_MEASURED_SHARE = 0.9;

export function LastSessionResult({ totals }: LastSessionResultProps): JSX.Element {
  const isFullyMeasured = totals.measuredCount >= totals.presentCount * FULLY_MEASURED_SHARE;
  return (
    <View style={styles.result}>
      <View style={styles.figures}>
        <AppText variant="display">{formatPercent(getMvpaShare(totals))}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {isFullyMeasured ? 'MVPA' : `MVPA · ${describeMeasuredCount(totals)}`}
        </AppText>
      </View>
      <ZoneBar secondsInZone={totals.secondsInZone} totalSeconds={totals.ownSeconds} />
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.sm },
  figures: { alignItems: 'baseline', flexDirection: 'row', gap: SPACING.sm },
  caption: { flexShrink: 1 },
});
