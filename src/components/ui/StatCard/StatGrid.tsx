import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import type { Stat } from '../../../types/Stat';
import { StatCard } from '.';

interface StatGridProps {
  stats: Stat[];
}

/** One row of equal cards, or two per row on a narrow screen. The first is highlighted. */
export function StatGrid({ stats }: StatGridProps): JSX.Element {
  const { isNarrow } = useBreakpoints();
  return (
    <View style={[styles.grid, isNarrow && styles.narrowGrid]}>
      {stats.map((stat, index) => (
        <StatCard
          key={stat.caption}
          {...stat}
          isHighlighted={index === 0}
          style={[styles.card, isNarrow && styles.narrowCard]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: SPACING.md },
  narrowGrid: { flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexBasis: 0, flexGrow: 1 },
  narrowCard: { flexBasis: '40%' },
});
