import Pointer from 'lucide-react-native/icons/pointer';
import type { JSX, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Badge } from '../Badge';

interface LongPressAreaProps {
  /** Changes the hint, since "Still the same" is out of sight until the panel opens. */
  offersRenewal: boolean;
  onLongPress(): void;
  children: ReactNode;
}

/** Longer than the default 500 ms, so that a student's slow tap opens nothing. */
const LONG_PRESS_DELAY_MS = 800;

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'longpress', label: 'Open teacher controls' },
];

/** Detects a long press anywhere on `children`, and explains it in a hint below them. */
export function LongPressArea({
  offersRenewal,
  onLongPress,
  children,
}: LongPressAreaProps): JSX.Element {
  const hint = offersRenewal
    ? 'Press and hold to renew ratings'
    : 'Press and hold for teacher controls';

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
              label={pressed ? 'Keep holding…' : hint}
              tone={pressed || offersRenewal ? 'accent' : 'neutral'}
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
