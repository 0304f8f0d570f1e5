import { useWindowDimensions } from 'react-native';
import { SPACING } from '../theme';

interface Breakpoints {
  /** A phone in portrait, or a narrow Split View: two panes become one. */
  isNarrow: boolean;
  /** A tablet in landscape. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** A phone in either orientation. */
  isCompact: boolean;
  /** A tablet or a phone in landscape: two groups of controls share a row. */
  fitsOneRow: boolean;
  /** The horizontal margin of a screen. */
  screenMargin: number;
}

const NARROW_BELOW_WIDTH = 700;
const WIDE_FROM_WIDTH = 940;
const SHORT_BELOW_HEIGHT = 500;

export function useBreakpoints(): Breakpoints {
  const { width, height, fontScale } = useWindowDimensions();
  // Large text needs the layout of a smaller window.
  const scaledWidth = width / Math.max(fontScale, 1);
  const isNarrow = scaledWidth < NARROW_BELOW_WIDTH;
  const isWide = scaledWidth >= WIDE_FROM_WIDTH;
  const isShort = height < SHORT_BELOW_HEIGHT;
  return {
    isNarrow,
    isWide,
    isShort,
    isCompact: isNarrow || isShort,
    fitsOneRow: isWide || (isShort && !isNarrow),
    screenMargin: isNarrow ? SPACING.md : SPACING.lg,
  };
}
