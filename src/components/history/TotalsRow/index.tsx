import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMvpaShare, type ResultTotals } from '../../../domain/results/sessionTotals';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { formatPercent } from '../../../utils/format';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { ZoneBar } from '../ZoneBar';

interface TotalsRowProps {
  title: string;
  caption: string;
  /** Without measured time, the row has no zone bar and no share. */
  totals: ResultTotals;
  shareLabel?: string;
  /** Follows the share. */
  detail?: string;
  /** A badge or a figure at the end of the row. */
  trailing: ReactNode;
  onPress?(): void;
}

/** A session, a student or a plan in a list, with the zone mix and the MVPA share. */
export function TotalsRow({
  title,
  caption,
  totals,
  shareLabel = 'MVPA',
  detail,
  trailing,
  onPress,
}: TotalsRowProps): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const Container = onPress ? AppPressable : View;
  const mvpaShare = getMvpaShare(totals);
  const result = mvpaShare !== null && (
    <View style={[styles.result, !isNarrow && styles.wideResult]}>
      <AppText variant="caption" color="textSecondary">
        <AppText variant="captionStrong">{`${formatPercent(mvpaShare)} ${shareLabel}`}</AppText>
        {detail !== undefined && ` · ${detail}`}
      </AppText>
      <ZoneBar secondsInZone={totals.secondsInZone} totalSeconds={totals.ownSeconds} />
    </View>
  );

  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
        {!isNarrow && result}
        <View style={[styles.trailing, !isNarrow && styles.wideTrailing]}>{trailing}</View>
      </View>
      {isNarrow && result}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.compact },
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  heading: { flexBasis: 200, flexGrow: 1, flexShrink: 1 },
  result: { gap: SPACING.xs },
  wideResult: { flexBasis: 270, flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '55%' },
  wideTrailing: { minWidth: 146 },
});
