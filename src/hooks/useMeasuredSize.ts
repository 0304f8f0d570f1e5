import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredSize {
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of the view that receives `onLayout`. It is 0 by 0 until the first layout. */
export function useMeasuredSize(): MeasuredSize {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback((event: LayoutChangeEvent) => setSize(event.nativeEvent.layout), []);
  return { width, height, onLayout };
}
