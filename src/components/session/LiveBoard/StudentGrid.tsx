import { useIsFocused } from '@react-navigation/native';
import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { SPACING } from '../../../theme';
import { TileGrid } from '../../ui/TileGrid';
import { StudentTiles } from './StudentTiles';
import { TILE_GAP } from './tileMetrics';
import type { TileSelection } from './useTileSelection';

interface StudentGridProps {
  selection: TileSelection;
}

const CELL_ASPECT_RATIO = 1.4;
const MAX_CELL_WIDTH = 340;
const MIN_PHONE_CELL_WIDTH = 112;

/** The approximate height of the header and the controls, in one row each and in two. */
const ONE_ROW_CHROME_HEIGHT = 170;
const TWO_ROW_CHROME_HEIGHT = 280;

export function StudentGrid({ selection }: StudentGridProps): JSX.Element {
  const { height } = useWindowDimensions();
  const { isCompact, fitsOneRow, screenMargin } = useBreakpoints();
  const studentCount = useLiveSession(session => session.participants.length);
  // Pulse Check covers the board, whose rings would otherwise keep animating.
  const isFocused = useIsFocused();

  return (
    <View style={[styles.grid, { marginHorizontal: screenMargin - TILE_GAP / 2 }]}>
      <TileGrid
        itemCount={studentCount}
        aspectRatio={CELL_ASPECT_RATIO}
        maxCellWidth={MAX_CELL_WIDTH}
        minCellWidth={isCompact ? MIN_PHONE_CELL_WIDTH : 0}
        nominalHeight={height - (fitsOneRow ? ONE_ROW_CHROME_HEIGHT : TWO_ROW_CHROME_HEIGHT)}
        renderCells={cellSize => isFocused && <StudentTiles selection={selection} {...cellSize} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginVertical: SPACING.sm },
});
