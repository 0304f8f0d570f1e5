import { LIGHT_COLORS as COLORS } from '../theme/colors';
import type { PageSize } from './htmlPage';

/** At the smallest row height, this many rows fit the page together with 12 segments. */
export const MAX_ROWS_PER_TABLE = 40;
const MAX_SMALL_CLASS_SIZE = 26;
/** WebKit's scale. Chromium prints at 0.75, and so has a higher page in CSS pixels. */
const POINTS_PER_PIXEL = 0.8;
const BOTTOM_MARGIN_PX = 16;

/** The CSS of a session's report. The chart and the table's rows grow until the page is full. */
export function getSessionStyles(rowCount: number, pageSize: PageSize): string {
  const heightPx = Math.floor(pageSize.height / POINTS_PER_PIXEL) - BOTTOM_MARGIN_PX;
  const isSmallClass = rowCount <= MAX_SMALL_CLASS_SIZE;
  return `
body, main, section + section, table, tbody, .zone-mix div { display: flex; flex-direction: column; }
body { min-height: ${heightPx}px; }
main, .zone-mix, .tables, tbody { flex-grow: 1; }
section:nth-of-type(2) { flex-grow: 1; }
section:nth-of-type(3) { flex-grow: 3; }
section, footer { margin-top: ${isSmallClass ? 12 : 9}px; }
.section-header p { font-size: 9px; text-align: right; }
.section-header h2 { white-space: nowrap; }
.zone-mix { display: flex; min-height: 32px; }
.zone-mix div { background: ${COLORS.muted}; border-radius: 2px; justify-content: flex-end; margin-right: 1px; overflow: hidden; }
.captions { display: flex; font-size: 9px; line-height: 1.15; }
.leaders { fill: none; margin: 2px 0; stroke: ${COLORS.borderStrong}; width: 100%; }
.captions p { overflow-wrap: anywhere; padding-right: 3px; }
.captions span { display: block; font-size: 8px; }
.segments { font-size: 8px; line-height: 1.2; }
.segments li { display: inline-block; margin-right: 8px; }
.segments span::before { content: '· '; }
.class-totals { display: flex; font-size: 9px; margin-bottom: 3px; }
.class-totals strong { white-space: nowrap; }
.tables { display: flex; }
table { flex: 1; font-size: ${isSmallClass ? 12 : 11}px; line-height: 1.05; min-width: 0; }
table + table { margin-left: 12px; }
tr { align-items: center; border-bottom: 1px solid ${COLORS.divider}; display: flex; }
thead tr { align-items: flex-end; border-color: ${COLORS.border}; font-size: 9px; }
tbody tr { flex-grow: 1; max-height: 36px; }
th, td { border: 0; flex: none; padding: 0 0 0 3px; }
thead th { padding-bottom: 5px; }
thead .minutes { padding-bottom: 0; }
thead .swatch { display: block; height: 3px; margin-top: 2px; width: auto; }
th:first-child, td:first-child { flex: 1; min-width: 0; }
.full td:first-child { line-height: 1.15; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.totals, .totals th { color: inherit; font-weight: bold; }
.long-name { font-size: 9px; }
.bar { width: 64px; }
.minutes, .mvpa { width: 43px; }
.sources { font-size: 9px; padding-left: 10px; text-align: left; white-space: nowrap; width: 112px; }
.compact table { font-size: 10px; }
.compact tbody tr { min-height: 17px; }
.compact .long-name { font-size: 8px; line-height: 1; }
.compact .minutes { padding-left: 1px; white-space: nowrap; width: 24px; }
.compact .mvpa { padding-left: 1px; white-space: nowrap; width: 29px; }
.compact .sources { font-size: 8px; padding-left: 5px; width: 52px; }
.footnotes { font-size: 8px; margin-top: 3px; }
`;
}
