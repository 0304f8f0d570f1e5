export interface GridConstraints {
  itemCount: number;
  width: number;
  height: number;
  /** The preferred cell width over cell height. */
  aspectRatio: number;
  maxCellWidth: number;
}

/** How far a cell may deviate from `aspectRatio` to fill the grid. */
const MAX_STRETCH_FACTOR = 1.35;

/** The column count that gives the largest cells. Among equals, the one with the fewest rows. */
export function getBestColumnCount(grid: GridConstraints): number {
  let bestCount = 1;
  for (let columnCount = 2; columnCount <= grid.itemCount; columnCount += 1) {
    if (getContentWidth(grid, columnCount) >= getContentWidth(grid, bestCount)) {
      bestCount = columnCount;
    }
  }
  // Balances the rows: 5 items make rows of 3 and 2, not 4 and 1.
  return Math.max(Math.ceil(grid.itemCount / getRowCount(grid, bestCount)), 1);
}

/** The size at which `columnCount` columns fit the grid, in whole points. */
export function getCellSize(
  grid: GridConstraints,
  columnCount: number,
): { width: number; height: number } {
  const stretchedWidth = getContentWidth(grid, columnCount) * MAX_STRETCH_FACTOR;
  const maxWidth = Math.min(stretchedWidth, grid.maxCellWidth);
  const rowHeight = grid.height / getRowCount(grid, columnCount);
  return {
    width: Math.floor(Math.min(grid.width / columnCount, maxWidth)),
    height: Math.floor(Math.min(rowHeight, maxWidth / grid.aspectRatio)),
  };
}

/** The width of the largest rectangle of `aspectRatio` that fits one cell. */
function getContentWidth(grid: GridConstraints, columnCount: number): number {
  const rowHeight = grid.height / getRowCount(grid, columnCount);
  return Math.min(grid.width / columnCount, rowHeight * grid.aspectRatio, grid.maxCellWidth);
}

function getRowCount({ itemCount }: GridConstraints, columnCount: number): number {
  return Math.max(Math.ceil(itemCount / columnCount), 1);
}
