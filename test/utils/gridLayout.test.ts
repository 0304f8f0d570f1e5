import fc from 'fast-check';
import { getBestColumnCount, getCellSize } from '../../src/utils/gridLayout';

const TABLET_GRID = { width: 1140, height: 650, aspectRatio: 1.6, maxCellWidth: 340 };

test.each([
  [1, 1],
  [4, 2],
  [30, 6],
  [60, 8],
])('%i items on a tablet in landscape get %i columns', (itemCount, expected) => {
  expect(getBestColumnCount({ ...TABLET_GRID, itemCount })).toBe(expected);
});

test('a single cell stops growing at maxCellWidth', () => {
  expect(getCellSize({ ...TABLET_GRID, itemCount: 1 }, 1)).toEqual({ width: 340, height: 212 });
});

test('1 to 60 cells fit a grid of any size', () => {
  const lengthArbitrary = fc.integer({ min: 200, max: 2000 });
  const sizeArbitrary = fc.record({
    itemCount: fc.integer({ min: 1, max: 60 }),
    width: lengthArbitrary,
    height: lengthArbitrary,
  });

  fc.assert(
    fc.property(sizeArbitrary, size => {
      const grid = { ...TABLET_GRID, ...size };
      const columnCount = getBestColumnCount(grid);

      const cell = getCellSize(grid, columnCount);

      expect(cell.width * columnCount).toBeLessThanOrEqual(grid.width);
      expect(cell.height * Math.ceil(grid.itemCount / columnCount)).toBeLessThanOrEqual(
        grid.height,
      );
    }),
    { seed: 20270108 },
  );
});
