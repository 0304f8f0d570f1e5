import { LIGHT_COLORS as COLORS } from '../theme/colors';

/** At the smaller row height, this many rows fit the page together with 12 segments. */
export const MAX_ROWS_PER_TABLE = 30;

const MAX_SMALL_CLASS_SIZE = 18;

/** The CSS of a session's report. A small class leaves space for a taller chart and taller rows. */
export function getSessionStyles(rowCount: number): string {
  const isSmallClass = rowCount <= MAX_SMALL_CLASS_SIZE;
  return `
.section-header p { font-size: 9px; text-align: right; }
.section-header h2 { white-space: nowrap; }
.totals { display: flex; }
.totals p:first-child { font-weight: bold; white-space: nowrap; }
.interval { overflow: hidden; }
.zone-mix, .axis { display: flex; }
.zone-mix .interval div { background: ${COLORS.muted}; border-radius: 2px; display: flex; flex-direction: column; justify-content: flex-end; height: ${isSmallClass ? 140 : 44}px; margin-right: 1px; overflow: hidden; }
.axis .interval div { border-top: 1px solid ${COLORS.borderStrong}; font-size: 8px; margin: 3px 2px 0 0; }
.segments { font-size: ${isSmallClass ? 9 : 8}px; }
.segments li { display: inline-block; margin-right: 8px; }
.students { font-size: 10px; }
.students th, .students td { line-height: 1.06; padding-bottom: 0; padding-top: 0; }
.students th { font-size: 8px; height: 13px; }
.students td { height: ${isSmallClass ? 24 : 18}px; }
.students .name { width: 220px; }
.students .long-name { font-size: ${isSmallClass ? 10 : 8}px; }
.students .minutes { width: 52px; }
.students .mvpa { width: 40px; }
.students .sources { font-size: 8px; padding-left: 14px; text-align: left; width: 80px; }
.compact { font-size: 8px; }
.compact th, .compact td { padding-left: 0; }
.compact .minutes { width: 23px; }
.compact .mvpa { width: 28px; }
.compact .sources { padding-left: 5px; width: 24px; }
.source-key { font-size: 8px; margin-top: 2px; text-align: right; }
`;
}
