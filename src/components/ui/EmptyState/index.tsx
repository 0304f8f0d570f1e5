import type { LucideIcon } from 'lucide-react-native';
import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../../theme';
import { AppText } from '../AppText';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View
        style={[styles.icon, { backgroundColor: colors.panel, borderColor: colors.panelBorder }]}
      >
        <Icon color={colors.accent} size={36} />
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  icon: { borderRadius: RADII.xl, borderWidth: 1, marginBottom: SPACING.sm, padding: SPACING.md },
  message: { marginBottom: SPACING.md, maxWidth: 420 },
});
