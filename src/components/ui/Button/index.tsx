import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme, type ColorName } from '../../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  /** Smaller text and padding, for a crowded row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'card', border: 'border', content: 'text' },
  accent: { fill: 'accent', border: 'accent', content: 'onAccent' },
  danger: { fill: 'danger', border: 'danger', content: 'onDanger' },
  dangerSoft: { fill: 'dangerSoft', border: 'dangerSoft', content: 'danger' },
  panel: { fill: 'panel', border: 'borderStrong', content: 'onPanel' },
} satisfies Record<string, Record<string, ColorName>>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  accessibilityLabel = label,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): JSX.Element {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && Icon && <Icon color={colors[content]} size={20} style={styles.icon} />}
      <AppText
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  compact: { paddingHorizontal: SPACING.sm },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
