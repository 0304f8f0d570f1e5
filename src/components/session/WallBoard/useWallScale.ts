import { useWindowDimensions } from 'react-native';

const REFERENCE_LONG_SIDE = 1180;
const REFERENCE_SHORT_SIDE = 820;
const MIN_SCALE = 0.48;

/**
 * The factor for the wall board's sizes: 1 on an 11-inch tablet. A projector shows any window at
 * the same physical size, so text follows the window instead of the system's text size.
 */
export function useWallScale(): number {
  const { width, height } = useWindowDimensions();
  const longSideScale = Math.max(width, height) / REFERENCE_LONG_SIDE;
  const shortSideScale = Math.min(width, height) / REFERENCE_SHORT_SIDE;
  return Math.max(Math.min(longSideScale, shortSideScale), MIN_SCALE);
}
