import { useEffect, useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface IdleTimeoutViewProps {
  timeoutMs: number;
  /** Must keep its identity between renders. */
  onTimeout(): void;
  children: ReactNode;
}

/** Wraps a `Dialog`, and calls `onTimeout` after `timeoutMs` without a touch on it. */
export function IdleTimeoutView({
  timeoutMs,
  onTimeout,
  children,
}: IdleTimeoutViewProps): JSX.Element {
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => onTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [onTimeout, timeoutMs, touchCount]);

  /** Returns false, so that the touch still reaches its control. */
  function handleTouchCapture(): boolean {
    setTouchCount(count => count + 1);
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouchCapture} style={styles.wrapper}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', flexShrink: 1, pointerEvents: 'box-none', width: '100%' },
});
