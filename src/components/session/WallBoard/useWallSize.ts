import { createContext, useContext } from 'react';

interface WallSize {
  width: number;
  height: number;
}

const REFERENCE_SIZE: WallSize = { width: 1180, height: 780 };

export const WallSizeContext = createContext(REFERENCE_SIZE);

/** The size of the enclosing `WallSurface`. */
export function useWallSize(): WallSize {
  const size = useContext(WallSizeContext);
  return size.width > 0 ? size : REFERENCE_SIZE;
}

/**
 * The factor for every projected size: 1 on an 11-inch tablet. A projector shows any resolution at
 * the same physical size, so text follows the surface instead of the system's text size.
 */
export function useWallScale(): number {
  const { width, height } = useWallSize();
  return Math.min(
    Math.max(width, height) / REFERENCE_SIZE.width,
    Math.min(width, height) / REFERENCE_SIZE.height,
  );
}
