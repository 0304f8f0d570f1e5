import { useId, type JSX } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PressGuard } from './pressGuard';

interface AppPressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** One for the whole app, because the two taps can reach different screens and dialogs. */
const pressGuard = new PressGuard();

/**
 * The base of every control: a `Pressable` with a role, pressed and disabled states, and the
 * double-tap guard. To the guard, a control whose `aria-label` or `aria-checked` has changed is
 * another control, so a label must name the student on whom the control acts.
 */
export function AppPressable({
  style,
  disabled,
  onPress,
  ...props
}: AppPressableProps): JSX.Element {
  const controlId = useId();

  function handlePress(event: GestureResponderEvent): void {
    const actionKey = [
      controlId,
      props['aria-label'],
      props['aria-checked'] ?? props['aria-expanded'],
    ].join();
    // A press from a keyboard or a screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // The event's own time excludes a slow render between the two taps.
    if (!pageX || pressGuard.acceptPress({ actionKey, pageX, pageY, timeMs: event.timeStamp })) {
      onPress?.(event);
    }
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
