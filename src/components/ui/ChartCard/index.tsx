import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface ChartCardProps {
  title: string;
  subtitle?: string;
  /** Opposite the title, or below it when they do not fit one row. */
  legend: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, subtitle, legend, children }: ChartCardProps): JSX.Element {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="heading" role="heading" size={18}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {legend}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
});
