import { useLayoutEffect, useRef, useState, type JSX, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { getBestColumnCount, getCellSize } from '../../../utils/gridLayout';

interface TileGridProps {
  itemCount: number;
  /** The preferred cell width over cell height. */
  aspectRatio: number;
  maxCellWidth: number;
  /** The grid scrolls instead of making its cells narrower than this. */
  minCellWidth?: number;
  /** Selects the columns instead of the measured height, so that a banner moves no tile. */
  nominalHeight?: number;
  /** Returns `itemCount` views of the given size. The gap between tiles is part of each cell. */
  renderCells(cellSize: { width: number; height: number }): ReactNode;
}

/** Fills its parent with the largest equal cells that fit. */
export function TileGrid({
  minCellWidth = 0,
  nominalHeight,
  renderCells,
  ...constraints
}: TileGridProps): JSX.Element {
  const viewport = useRef<View>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  // Measured before the first frame, so that the cells are rendered once, at their final size.
  useLayoutEffect(() => {
    if (viewport.current) {
      setSize(viewport.current.getBoundingClientRect());
    }
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  const nominalGrid = { ...constraints, width, height: nominalHeight ?? height };
  const fittedColumnCount = getBestColumnCount(nominalGrid);
  const isScrolling = getCellSize(nominalGrid, fittedColumnCount).width < minCellWidth;
  const columnCount = isScrolling
    ? Math.max(Math.floor(width / minCellWidth), 1)
    : fittedColumnCount;
  const columnWidth = Math.floor(width / columnCount);
  const cellSize = isScrolling
    ? { width: columnWidth, height: Math.floor(columnWidth / constraints.aspectRatio) }
    : getCellSize({ ...constraints, width, height }, columnCount);

  return (
    <View ref={viewport} onLayout={handleLayout} style={styles.viewport}>
      <ScrollView scrollEnabled={isScrolling} contentContainerStyle={styles.content}>
        <View style={[styles.cells, { width: columnCount * cellSize.width }]}>
          {width > 0 && renderCells(cellSize)}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },

  content: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
});
