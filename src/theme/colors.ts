const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** Any two fills stay distinct under protanopia, deuteranopia and tritanopia. Grey is no zone. */
export const ZONE_COLORS = {
  1: { fill: '#3B3A98', text: WHITE },
  2: { fill: '#86C5FF', text: BLACK },
  3: { fill: '#17A98B', text: BLACK },
  4: { fill: '#FFA033', text: BLACK },
  5: { fill: '#B0103A', text: WHITE },
} as const;

/** A colour named `onX` is for text and icons on `x`. */
export const LIGHT_COLORS = {
  backgroundTop: '#FFF176',
  backgroundMiddle: '#FFF9C4',
  background: WHITE,
  backdrop: 'rgba(0, 0, 0, 0.6)',
  card: WHITE,
  cardBorder: WHITE,
  text: BLACK,
  textSecondary: '#595959',
  border: '#CCCCCC',
  borderStrong: '#8A8A8A',
  divider: '#ECECEC',
  muted: '#EFEFEF',
  primary: BLACK,
  onPrimary: WHITE,
  accent: '#FFD700',
  onAccent: BLACK,
  accentSoft: '#FFF9C4',
  panel: '#1A1A2E',
  panelBorder: '#1A1A2E',
  panelTrack: '#484858',
  onPanel: WHITE,
  onPanelSecondary: '#C9C9D4',
  danger: '#B3261E',
  onDanger: WHITE,
  dangerSoft: '#FDECEA',
  success: '#0B6B57',
  successSoft: '#DFF5EF',
  warning: '#E08A00',
  warningSoft: '#FFE9C7',
  stale: '#D9D9D9',
  onStale: '#333333',
  tileBorder: 'transparent',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  backgroundTop: '#121212',
  backgroundMiddle: '#121212',
  background: '#121212',
  card: '#1E1E1E',
  cardBorder: '#333333',
  text: WHITE,
  textSecondary: '#B0B0B0',
  border: '#4A4A4A',
  divider: '#333333',
  muted: '#2E2E2E',
  primary: WHITE,
  onPrimary: BLACK,
  accentSoft: '#3A3410',
  panelBorder: '#3A3A5A',
  danger: '#FF9C94',
  onDanger: BLACK,
  dangerSoft: '#3F1D1B',
  success: '#6FDCC3',
  successSoft: '#12352E',
  warningSoft: '#4A3210',
  stale: '#3D3D3D',
  onStale: '#E6E6E6',
  tileBorder: 'rgba(255, 255, 255, 0.35)',
};
