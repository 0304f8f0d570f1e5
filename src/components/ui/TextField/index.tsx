import { useEffect, useImperativeHandle, useRef, type JSX, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  CONTROL_HEIGHT,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
  TEXT_VARIANTS,
  useTheme,
} from '../../../theme';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers, where adjacent text already names the field. */
  hidesLabel?: boolean;
  /** Shown below the field while it has no `error`. */
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/**
 * Replaces the native `autoFocus`, which runs before a dialog's window exists: Android then shows
 * no keyboard, and iOS ignores `selectTextOnFocus`.
 */
const AUTO_FOCUS_DELAY_MS = 200;

export function TextField({
  label,
  hidesLabel = false,
  hint,
  error,
  containerStyle,
  style,
  autoFocus = false,
  ref,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  useEffect(() => {
    if (autoFocus) {
      const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [autoFocus]);

  const hasError = error !== undefined;
  const colorStyle = {
    backgroundColor: colors.card,
    borderColor: hasError ? colors.danger : colors.borderStrong,
    color: colors.text,
  };

  return (
    <View style={[styles.field, containerStyle]}>
      {!hidesLabel && <AppText variant="captionStrong">{label}</AppText>}
      <TextInput
        ref={inputRef}
        aria-label={label}
        // Autocorrect changes names, and autofill would offer the teacher's own.
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, colorStyle, style]}
        {...inputProps}
      />
      {hasError && <FieldError>{error}</FieldError>}
      {!hasError && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    ...TEXT_VARIANTS.body,
    borderRadius: RADII.md,
    borderWidth: 1,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.compact,
    paddingVertical: SPACING.sm,
  },
});
