import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { SessionTotals } from '../../../domain/results/sessionTotals';
import { describeVerdicts } from '../../../reports/termText';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';

interface SessionGroupHeaderProps {
  title: string;
  sessions: SessionTotals[];
  style?: StyleProp<ViewStyle>;
}

/** A navy band above the rows of one month or class. */
export function SessionGroupHeader({
  title,
  sessions,
  style,
}: SessionGroupHeaderProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.panel }, style]}>
      <AppText variant="bodyStrong" color="accent" role="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="onPanel">
        {describeVerdicts(sessions)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'baseline',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  title: { flexShrink: 1 },
});
