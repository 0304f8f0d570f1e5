import type { JSX } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SHADOWS, SPACING, useTheme } from '../../../theme';

interface CardProps extends ViewProps {
  /** `panel` is navy in both themes. Its content uses the `onPanel` colours. */
  variant?: 'card' | 'panel';
}

export function Card({ variant = 'card', style, ...viewProps }: CardProps): JSX.Element {
  const { colors } = useTheme();
  const borderColor = variant === 'panel' ? colors.panelBorder : colors.cardBorder;
  return (
    <View
      style={[styles.card, { backgroundColor: colors[variant], borderColor }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.lg, borderWidth: 1, boxShadow: SHADOWS.card, padding: SPACING.md },
});
