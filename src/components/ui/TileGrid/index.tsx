import { useState, type JSX, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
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
  const windowSize = useWindowDimensions();
  const [measured, setMeasured] = useState<LayoutRectangle | null>(null);
  const { width, height } = measured ?? windowSize;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) {
      setMeasured(layout);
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
    <ScrollView
      scrollEnabled={isScrolling}
      onLayout={handleLayout}
      style={[styles.viewport, measured === null && styles.unmeasured]}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.cells, { width: columnCount * cellSize.width }]}>
        {renderCells(cellSize)}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  unmeasured: { opacity: 0 },
  content: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
});
