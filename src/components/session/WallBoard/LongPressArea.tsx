import Pointer from 'lucide-react-native/icons/pointer';
import type { JSX, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { Badge } from '../../ui/Badge';

interface LongPressAreaProps {
  /** Selects the hint. The panel's buttons are hidden until it opens. */
  purpose: keyof typeof HINTS;
  onLongPress(): void;
  children: ReactNode;
}

const HINTS = {
  controls: 'Press and hold for teacher controls',
  rating: 'Press and hold to rate the class',
  renewal: 'Press and hold to renew ratings',
};

/** Longer than the default 500 ms, so that a student's slow tap opens nothing. */
const LONG_PRESS_DELAY_MS = 800;

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'longpress', label: 'Open teacher controls' },
];

/** Detects a long press anywhere on `children`, and explains it in a hint below them. */
export function LongPressArea({ purpose, onLongPress, children }: LongPressAreaProps): JSX.Element {
  return (
    // An accessible parent would hide the goal and the tiles from screen readers.
    <Pressable
      accessible={false}
      role="main"
      tabIndex={-1}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={onLongPress}
      style={styles.area}
    >
      {({ pressed }) => (
        <>
          {children}
          <View
            accessible
            role="button"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onLongPress}
            onAccessibilityTap={onLongPress}
            style={styles.hint}
          >
            <Badge
              icon={Pointer}
              label={pressed ? 'Keep holding…' : HINTS[purpose]}
              tone={pressed || purpose !== 'controls' ? 'accent' : 'neutral'}
            />
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  hint: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
});
