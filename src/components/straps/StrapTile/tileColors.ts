import type { ColorName } from '../../../theme';

/** A student's tile is navy once their strap sends a pulse, on the tablet and on the wall. */
export const STRAP_TILE_COLORS = {
  ready: { fill: 'panel', border: 'panelBorder', title: 'onPanel', detail: 'accent' },
  waiting: { fill: 'card', border: 'border', title: 'text', detail: 'text' },
  inactive: { fill: 'muted', border: 'muted', title: 'text', detail: 'textSecondary' },
} satisfies Record<string, Record<string, ColorName>>;
