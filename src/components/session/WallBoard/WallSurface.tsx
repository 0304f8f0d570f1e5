import { useMemo, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { WallSizeContext } from './useWallSize';

interface WallSurfaceProps {
  children: ReactNode;
}

/** Fills its parent and provides its size. `useWindowDimensions` describes only the tablet. */
export function WallSurface({ children }: WallSurfaceProps): JSX.Element {
  const { width, height, onLayout } = useMeasuredSize();
  const size = useMemo(() => ({ width, height }), [width, height]);

  return (
    <View onLayout={onLayout} style={[styles.surface, width === 0 && styles.unmeasured]}>
      <WallSizeContext value={size}>{children}</WallSizeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  unmeasured: { opacity: 0 },
});
