import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shortenNames } from '../../../domain/roster/shortNames';
import type { StudentStrap } from '../../../domain/straps/studentStraps';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { TileGrid } from '../../ui/TileGrid';
import { HANDOUT_TILE_GAP, HandoutTile } from './HandoutTile';

interface HandoutGridProps {
  entries: StudentStrap[];
}

const CELL_ASPECT_RATIO = 1.45;
const MAX_CELL_WIDTH = 260;
const MIN_PHONE_CELL_WIDTH = 140;
const MAX_NAME_LENGTH = 21;
/** The approximate height of the title bar, the notices and the margins. */
const CHROME_HEIGHT = 130;

export function HandoutGrid({ entries }: HandoutGridProps): JSX.Element {
  const { height, fontScale } = useWindowDimensions();
  const { isCompact } = useBreakpoints();
  const shortNames = shortenNames(
    entries.map(({ student }) => student.displayName),
    MAX_NAME_LENGTH,
  );

  return (
    <View style={styles.grid}>
      <TileGrid
        itemCount={entries.length}
        aspectRatio={CELL_ASPECT_RATIO}
        maxCellWidth={MAX_CELL_WIDTH * fontScale}
        minCellWidth={isCompact ? MIN_PHONE_CELL_WIDTH * fontScale : 0}
        nominalHeight={height - CHROME_HEIGHT}
        renderCells={cellSize =>
          entries.map((entry, index) => (
            <HandoutTile
              key={entry.student.id}
              entry={entry}
              shortName={shortNames[index] ?? entry.student.displayName}
              {...cellSize}
            />
          ))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the outer tiles with the edges of the title bar.
  grid: { flex: 1, margin: -HANDOUT_TILE_GAP / 2 },
});
