import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { JSX } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';

interface CheckboxProps {
  label: string;
  /** Leaves `label` to screen readers, where adjacent text already names the item. */
  hidesLabel?: boolean;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  hidesLabel = false,
  isChecked,
  onChange,
  style,
}: CheckboxProps): JSX.Element {
  const { colors } = useTheme();
  const Icon = isChecked ? SquareCheck : Square;
  return (
    <AppPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, style]}
    >
      <Icon color={isChecked ? colors.text : colors.borderStrong} size={24} style={styles.icon} />
      {!hidesLabel && (
        <AppText variant={isChecked ? 'bodyStrong' : 'body'} style={styles.label}>
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  icon: { flexShrink: 0 },
  label: { flex: 1, paddingRight: SPACING.xs },
});
