import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TermTotals } from '../../../domain/results/termTotals';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { formatPercent } from '../../../utils/format';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { ZoneBar } from '../ZoneBar';

interface TotalsRowProps {
  title: string;
  caption: string;
  /** Without it, the row has no zone bar and no share. */
  totals?: TermTotals;
  /** A badge or a figure at the end of the row. */
  trailing: ReactNode;
  onPress?(): void;
}

/** A session or a student in a list, with the zone mix, the MVPA share and its coverage. */
export function TotalsRow({
  title,
  caption,
  totals,
  trailing,
  onPress,
}: TotalsRowProps): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const Container = onPress ? AppPressable : View;
  const result = totals && (
    <View style={[styles.result, !isNarrow && styles.wideResult]}>
      <AppText variant="caption" color="textSecondary">
        <AppText variant="captionStrong">{formatPercent(totals.mvpaShare)} MVPA</AppText> ·{' '}
        {formatPercent(totals.coverage)} measured
      </AppText>
      <ZoneBar secondsInZone={totals.secondsInZone} totalSeconds={totals.availableSeconds} />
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
  heading: { flexBasis: 190, flexGrow: 1, flexShrink: 1 },
  result: { gap: SPACING.xs },
  wideResult: { flexBasis: 204, flexGrow: 2, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '55%' },
  wideTrailing: { minWidth: 146 },
});
