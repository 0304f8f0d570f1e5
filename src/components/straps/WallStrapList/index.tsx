import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WallStrapListModel } from '../../../domain/straps/wallStrapList';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { TileGrid } from '../../ui/TileGrid';
import { WallStrapCell } from './WallStrapCell';

interface WallStrapListProps {
  model: WallStrapListModel;
}

/** The parent's size at which the scale is 1. */
const REFERENCE_WIDTH = 960;
const REFERENCE_HEIGHT = 720;
const TITLE_FONT_SIZE = 40;
const CELL_ASPECT_RATIO = 1.7;
const MAX_CELL_WIDTH = 520;

/** Tells students which strap to take. It fills its parent, and takes every size from it. */
export function WallStrapList({ model: { tiles } }: WallStrapListProps): JSX.Element {
  const { width, height, onLayout } = useMeasuredSize();
  const scale = Math.min(width / REFERENCE_WIDTH, height / REFERENCE_HEIGHT);
  const gap = SPACING.sm * scale;
  const readyCount = tiles.filter(tile => tile.isReady).length;
  const titleProps = {
    variant: 'display',
    size: TITLE_FONT_SIZE * scale,
    allowFontScaling: false,
  } as const;

  return (
    <View onLayout={onLayout} style={[styles.list, { padding: SPACING.compact * scale }]}>
      <View style={[styles.header, { padding: gap / 2 }]}>
        <AppText role="heading" {...titleProps}>
          {tiles.length > 0 ? 'Find your strap' : 'Get ready'}
        </AppText>
        {tiles.length > 0 && (
          <AppText {...titleProps}>
            {readyCount} of {tiles.length} ready
          </AppText>
        )}
      </View>
      <TileGrid
        itemCount={tiles.length}
        aspectRatio={CELL_ASPECT_RATIO}
        maxCellWidth={MAX_CELL_WIDTH * scale}
        renderCells={cellSize =>
          tiles.map(({ id, ...tile }) => (
            <WallStrapCell key={id} gap={gap} {...tile} {...cellSize} />
          ))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});
