export const TILE_GAP = 8;

/** The tile size at which the scale is 1. */
const REFERENCE_WIDTH = 180;
const REFERENCE_HEIGHT = 104;
const DENSE_BELOW_SCALE = 0.85;

export interface TileMetrics {
  /** A dense tile drops decoration, so that its text stays legible. */
  isDense: boolean;
  padding: number;
  ringSize: number;
  nameSize: number;
  headlineSize: number;
  detailSize: number;
}

export function getTileMetrics(cellWidth: number, cellHeight: number): TileMetrics {
  const scale = Math.min(
    (cellWidth - TILE_GAP) / REFERENCE_WIDTH,
    (cellHeight - TILE_GAP) / REFERENCE_HEIGHT,
  );
  const scaleSize = (size: number, minSize: number): number =>
    Math.max(Math.round(size * scale), minSize);
  const isDense = scale < DENSE_BELOW_SCALE;
  return {
    isDense,
    padding: scaleSize(isDense ? 8 : 10, 3),
    ringSize: scaleSize(56, 30),
    nameSize: scaleSize(isDense ? 18 : 16, 11),
    headlineSize: scaleSize(isDense ? 20 : 18, 11),
    detailSize: scaleSize(isDense ? 16 : 13, 10),
  };
}
