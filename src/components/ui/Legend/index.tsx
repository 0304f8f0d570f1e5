import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../AppText';

interface LegendProps {
  items: { label: string; fill: string; stroke?: string }[];
}

export function Legend({ items }: LegendProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {items.map(({ label, fill, stroke = colors.tileBorder }) => (
        <View key={fill} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: fill, borderColor: stroke }]} />
          <AppText variant="captionStrong">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
  },
  item: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  swatch: { borderRadius: SPACING.xs, borderWidth: 1, height: 14, width: 14 },
});
