import { ZONES } from '../domain/zones';
import { LIGHT_COLORS as COLORS, ZONE_COLORS } from '../theme/colors';

/**
 * The styles of every report. Metropolis is not among the fonts, because Android's WebView cannot
 * use an app's fonts by name. It also enlarges any text below 8px.
 */
export const PAGE_STYLES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { border-top: 8px solid ${COLORS.accent}; color: ${COLORS.text}; font: 11px/1.3 'Helvetica Neue', Roboto, Arial, sans-serif; margin: 0 auto; max-width: 816px; padding: 20px 32px 0; }
header { align-items: flex-start; display: flex; justify-content: space-between; }
header > div { min-width: 0; }
h1 { font-size: 20px; line-height: 1.15; overflow-wrap: anywhere; }
h2 { font-size: 13px; }
section, footer { margin-top: 12px; }
footer { border-top: 1px solid ${COLORS.border}; color: ${COLORS.textSecondary}; font-size: 8.5px; padding-top: 6px; }
svg { display: block; }
table { border-collapse: collapse; table-layout: fixed; width: 100%; }
th, td { border-bottom: 1px solid ${COLORS.divider}; overflow-wrap: anywhere; padding: 3px 0 3px 4px; text-align: right; }
th { border-color: ${COLORS.border}; color: ${COLORS.textSecondary}; font-weight: normal; }
th:first-child, td:first-child { padding-left: 0; text-align: left; }
.brand { background: ${COLORS.panel}; border-radius: 6px; color: ${COLORS.accent}; font-weight: bold; margin-left: 16px; padding: 5px 10px; }
.secondary { color: ${COLORS.textSecondary}; }
.section-header { align-items: baseline; display: flex; justify-content: space-between; margin-bottom: 6px; }
.columns { align-items: flex-start; display: flex; }
.columns > * { flex: 1; min-width: 0; }
.columns > * + * { margin-left: 16px; }
.stats { display: flex; }
.stat { background: ${COLORS.accentSoft}; border-radius: 8px; flex: 1; min-width: 0; padding: 8px 10px; }
.stat + .stat { margin-left: 8px; }
.stat strong { display: block; font-size: 20px; }
.stat small { display: block; font-size: 10px; font-weight: bold; }
.stat:first-child { background: ${COLORS.panel}; color: ${COLORS.onPanel}; }
.stat:first-child strong { color: ${COLORS.accent}; }
.legend span { margin-left: 10px; white-space: nowrap; }
.swatch { background: ${COLORS.muted}; border-radius: 2px; display: inline-block; height: 8px; width: 8px; }
.zone-bar { background: ${COLORS.muted}; border-radius: 4px; display: flex; height: 8px; overflow: hidden; }
${ZONES.map(zone => `.zone-${zone} { background: ${ZONE_COLORS[zone].fill}; }`).join('\n')}
`;
