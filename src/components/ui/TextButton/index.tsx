import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '../../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function TextButton({ label, onPress, color }: TextButtonProps): JSX.Element {
  return (
    <AppPressable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
  },
  label: { textDecorationLine: 'underline' },
});
