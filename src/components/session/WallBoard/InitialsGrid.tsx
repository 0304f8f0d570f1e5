import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WallBoardModel } from '../../../domain/session/wallBoard';
import { SPACING } from '../../../theme';
import { TileGrid } from '../../ui/TileGrid';
import { InitialsTile } from './InitialsTile';
import { useWallScale } from './useWallSize';

type InitialsGridProps = Pick<WallBoardModel, 'tiles' | 'zoneNames'>;

const CELL_ASPECT_RATIO = 1.15;
const MAX_CELL_WIDTH = 400;

export function InitialsGrid({ tiles, zoneNames }: InitialsGridProps): JSX.Element {
  const scale = useWallScale();
  const gap = SPACING.sm * scale;

  return (
    // The negative margin aligns the outer tiles with the edges of the cards.
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      <TileGrid
        itemCount={tiles.length}
        aspectRatio={CELL_ASPECT_RATIO}
        maxCellWidth={MAX_CELL_WIDTH * scale}
        renderCells={cellSize =>
          tiles.map(({ id, ...tile }) => (
            <InitialsTile key={id} zoneNames={zoneNames} gap={gap} {...tile} {...cellSize} />
          ))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexBasis: '68%' },
});
