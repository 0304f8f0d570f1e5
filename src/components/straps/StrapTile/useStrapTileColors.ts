import { useTheme, type ColorName } from '../../../theme';

/** A student's tile is navy once their strap sends a pulse, on the tablet and on the wall. */
const TILE_COLORS = {
  ready: { fill: 'panel', border: 'panelBorder', title: 'onPanel', detail: 'accent' },
  waiting: { fill: 'card', border: 'border', title: 'text', detail: 'text' },
  inactive: { fill: 'muted', border: 'muted', title: 'text', detail: 'textSecondary' },
} satisfies Record<string, TileColors>;

/** The dark fills are alike, so the outline draws attention to a strap that is not ready. */
const DARK_TILE_COLORS: Record<TileState, TileColors> = {
  ready: TILE_COLORS.ready,
  waiting: { ...TILE_COLORS.waiting, fill: 'muted', border: 'text' },
  inactive: { ...TILE_COLORS.inactive, fill: 'background', border: 'cardBorder' },
};

type TileState = keyof typeof TILE_COLORS;
type TileColors = Record<'fill' | 'border' | 'title' | 'detail', ColorName>;

export function useStrapTileColors(state: TileState): TileColors {
  return (useTheme().isDark ? DARK_TILE_COLORS : TILE_COLORS)[state];
}
