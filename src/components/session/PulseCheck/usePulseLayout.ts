import { useWindowDimensions } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';

interface PulseLayout {
  /** The keypad is beside the list instead of below it. */
  isSideBySide: boolean;
  /** A phone, in either orientation. */
  isCompact: boolean;
  /** The gap between cards, and their padding. */
  spacing: number;
}

export function usePulseLayout(): PulseLayout {
  const { width, height } = useWindowDimensions();
  const { isCompact } = useBreakpoints();
  return { isSideBySide: width > height, isCompact, spacing: isCompact ? SPACING.sm : SPACING.md };
}
