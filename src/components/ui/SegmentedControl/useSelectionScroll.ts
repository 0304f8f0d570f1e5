import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { SPACING } from '../../../theme';

interface SelectionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  handleViewportLayout(event: LayoutChangeEvent): void;
  handleOptionLayout(index: number, event: LayoutChangeEvent): void;
}

/** Scrolls the option at `selectedIndex` into view after a layout. A tap moves nothing. */
export function useSelectionScroll(selectedIndex: number): SelectionScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportWidthRef = useRef(0);
  const rightEdgesRef = useRef<number[]>([]);

  function scrollToSelection(): void {
    const hiddenWidth = (rightEdgesRef.current[selectedIndex] ?? 0) - viewportWidthRef.current;
    if (viewportWidthRef.current > 0 && hiddenWidth > 0) {
      scrollViewRef.current?.scrollTo({ x: hiddenWidth + SPACING.lg, animated: false });
    }
  }

  return {
    scrollViewRef,
    handleViewportLayout({ nativeEvent: { layout } }) {
      viewportWidthRef.current = layout.width;
      scrollToSelection();
    },
    handleOptionLayout(index, { nativeEvent: { layout } }) {
      rightEdgesRef.current[index] = layout.x + layout.width;
      if (index === selectedIndex) {
        scrollToSelection();
      }
    },
  };
}
