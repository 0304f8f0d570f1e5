import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';

interface DisclosureButtonProps {
  label: string;
  icon?: LucideIcon;
  /** Says what is inside, while it is collapsed. */
  summary?: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

/** Shows or hides the content below it. */
export function DisclosureButton({
  label,
  icon: Icon,
  summary,
  isExpanded,
  onChange,
}: DisclosureButtonProps): JSX.Element {
  const { colors } = useTheme();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <AppPressable
      aria-label={label}
      aria-expanded={isExpanded}
      accessibilityHint={summary}
      onPress={() => onChange(!isExpanded)}
      style={styles.button}
    >
      {Icon && <Icon color={colors.text} size={18} />}
      <AppText variant="captionStrong">{label}</AppText>
      <Chevron color={colors.text} size={18} />
      {!isExpanded && summary !== undefined && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.summary}>
          {summary}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  summary: { flex: 1 },
});
