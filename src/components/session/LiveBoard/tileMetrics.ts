export const TILE_GAP = 8;

/** The tile size at which the scale is 1. */
const REFERENCE_WIDTH = 180;
const REFERENCE_HEIGHT = 104;
const DENSE_BELOW_SCALE = 0.85;
const TWO_LINE_HEIGHT_EM = 2.8;

export interface TileMetrics {
  /** A dense tile drops decoration, so that its text stays legible. */
  isDense: boolean;
  padding: number;
  ringSize: number;
  nameSize: number;
  nameLineCount: number;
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
  const padding = scaleSize(isDense ? 8 : 10, 3);
  const ringSize = scaleSize(56, 30);
  const nameSize = scaleSize(isDense ? 19 : 16, 11);
  const nameHeight = cellHeight - TILE_GAP - 2 * padding - ringSize;
  return {
    isDense,
    padding,
    ringSize,
    nameSize,
    nameLineCount: nameHeight >= TWO_LINE_HEIGHT_EM * nameSize ? 2 : 1,
    headlineSize: scaleSize(isDense ? 20 : 18, 11),
    detailSize: scaleSize(isDense ? 17 : 14, 10),
  };
}
