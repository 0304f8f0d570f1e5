import { RADII } from '../../../theme';

export const TILE_GAP = 8;

/** The tile size at which the scale is 1. */
const REFERENCE_WIDTH = 180;
const REFERENCE_HEIGHT = 118;
const DENSE_BELOW_SCALE = 0.78;
const MINUTES_FROM_WIDTH = 140;
/** The mean advance of a name's characters in the bold typeface. */
const CHARACTER_WIDTH_EM = 0.56;

export interface TileMetrics {
  /** Includes `TILE_GAP`. */
  cellSize: { width: number; height: number };
  /** A dense tile drops decoration, so that its text stays legible. */
  isDense: boolean;
  showsMinutes: boolean;
  padding: number;
  radius: number;
  ringSize: number;
  nameSize: number;
  maxNameLength: number;
  headlineSize: number;
  detailSize: number;
  /** The height of the tile's bottom strip with the target bar, and with an alert. */
  footerHeight: number;
  chipHeight: number;
  chipTextSize: number;
  barHeight: number;
}

export function getTileMetrics(cellWidth: number, cellHeight: number): TileMetrics {
  const width = cellWidth - TILE_GAP;
  const scale = Math.min(width / REFERENCE_WIDTH, (cellHeight - TILE_GAP) / REFERENCE_HEIGHT);
  const scaleSize = (size: number, minSize: number): number =>
    Math.max(Math.round(size * scale), minSize);
  const isDense = scale < DENSE_BELOW_SCALE;
  const padding = scaleSize(isDense ? 8 : 10, 3);
  const nameSize = scaleSize(isDense ? 19 : 16, 11);

  return {
    cellSize: { width: cellWidth, height: cellHeight },
    isDense,
    showsMinutes: width >= MINUTES_FROM_WIDTH,
    padding,
    radius: isDense ? RADII.sm : RADII.lg,
    ringSize: scaleSize(54, 28),
    nameSize,
    maxNameLength: Math.floor((width - 2 * padding) / (nameSize * CHARACTER_WIDTH_EM)),
    headlineSize: scaleSize(isDense ? 20 : 18, 11),
    detailSize: scaleSize(isDense ? 17 : 14, 10),
    footerHeight: scaleSize(isDense ? 24 : 30, 12),
    chipHeight: scaleSize(30, 24),
    chipTextSize: scaleSize(14, 11),
    barHeight: scaleSize(6, 5),
  };
}
