import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WallStrapTile } from '../../../domain/straps/wallStrapList';
import { useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { FittedText } from '../StrapTile/FittedText';
import { useStrapTileColors } from '../StrapTile/useStrapTileColors';

interface WallStrapCellProps extends Omit<WallStrapTile, 'id'> {
  /** The size of the grid cell, which includes `gap`. */
  width: number;
  height: number;
  gap: number;
}

/** The space that a tile needs for wide initials, such as "MWo", beside the tick. */
const TILE_WIDTH_EM = 4.6;
const TILE_HEIGHT_EM = 2.8;
const PADDING_EM = 0.3;
const CORNER_RADIUS_EM = 0.4;

export const WallStrapCell = memo(function WallStrapCellView({
  initials,
  label,
  isOwn,
  isReady,
  width,
  height,
  gap,
}: WallStrapCellProps): JSX.Element {
  const { colors } = useTheme();
  const { fill, border, title, detail } = useStrapTileColors(isReady ? 'ready' : 'waiting');
  const strapText = label ?? (isOwn ? 'Own strap' : 'Ask teacher');
  const fontSize = Math.min((width - gap) / TILE_WIDTH_EM, (height - gap) / TILE_HEIGHT_EM);
  const padding = fontSize * PADDING_EM;
  const tileStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border],
    borderRadius: fontSize * CORNER_RADIUS_EM,
    paddingHorizontal: padding,
  };

  return (
    <View style={{ width, height, padding: gap / 2 }}>
      <View
        accessible
        role="img"
        aria-label={[initials, strapText, isReady && 'ready'].filter(Boolean).join(', ')}
        style={[styles.tile, tileStyle]}
      >
        <View style={[styles.header, { minHeight: fontSize }]}>
          <AppText variant="display" color={title} size={fontSize} allowFontScaling={false}>
            {initials}
          </AppText>
          {isReady && <CircleCheck color={colors[detail]} size={fontSize} strokeWidth={2.5} />}
        </View>
        <FittedText
          text={strapText}
          color={detail}
          maxFontSize={fontSize}
          width={width - gap - 2 * padding}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderWidth: 1, flex: 1, justifyContent: 'center' },
  header: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
