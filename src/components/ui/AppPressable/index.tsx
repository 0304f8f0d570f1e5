import type { JSX } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface AppPressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a `Pressable` with a role, and pressed and disabled states. */
export function AppPressable({ style, disabled, ...props }: AppPressableProps): JSX.Element {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
