import { escape as escapeHtml } from 'html-escaper';
import { getZoneValue, ZONES, type Zone, type ZoneValues } from '../domain/zones';
import type { Stat } from '../types/Stat';
import { getSum } from '../utils/math';
import { PAGE_STYLES } from './htmlStyles';
import { describeMethod, type ReportMethod } from './methodNote';

/** In points. */
export interface PageSize {
  width: number;
  height: number;
}

interface HtmlPage {
  title: string;
  subtitle: string;
  /** A sequence of `section` elements. The caller escapes the text in it. */
  bodyHtml: string;
  /** CSS for `bodyHtml`, in addition to `PAGE_STYLES`. */
  styles?: string;
  method: ReportMethod;
}

const A4_SIZE: PageSize = { width: 595, height: 842 };
const LETTER_SIZE: PageSize = { width: 612, height: 792 };

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(countryCode: string): PageSize {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? LETTER_SIZE : A4_SIZE;
}

/**
 * A report document. To stay on one page it must fit 744 × 990 CSS pixels: the width of A4 and the
 * height of Letter at WebKit's 0.8 points per pixel. Chromium prints at 0.75.
 */
export function renderHtmlPage({
  title,
  subtitle,
  bodyHtml,
  styles = '',
  method,
}: HtmlPage): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>${escapeHtml(title)}</title>
  <style>${PAGE_STYLES}${styles}</style>
</head>
<body>
  <header>
    <div><h1>${escapeHtml(title)}</h1><p class="secondary">${escapeHtml(subtitle)}</p></div>
    <p class="brand">Rallybeat</p>
  </header>
  <main>${bodyHtml}</main>
  <footer><strong>Method.</strong> ${escapeHtml(describeMethod(method))}</footer>
</body>
</html>`;
}

/** One row of headline figures. The first is on a navy panel. */
export function renderStats(stats: Stat[]): string {
  const items = stats.map(
    ({ value, caption, note = '' }) =>
      `<p class="stat"><strong>${escapeHtml(value)}</strong> ${escapeHtml(caption)} <small>${escapeHtml(note)}</small></p>`,
  );
  return `<section class="stats">${items.join('')}</section>`;
}

/** `asideHtml` is shown opposite `title`. */
export function renderSection(title: string, contentHtml: string, asideHtml = ''): string {
  const header = `<div class="section-header"><h2>${escapeHtml(title)}</h2>${asideHtml}</div>`;
  return `<section>${header}${contentHtml}</section>`;
}

export function renderZoneSwatch(zone: Zone): string {
  return `<i class="swatch zone-${zone}"></i>`;
}

export function renderZoneLegend(labels: ZoneValues<string>, showsUnmeasured = false): string {
  const items = ZONES.map(
    zone => `<span>${renderZoneSwatch(zone)} ${escapeHtml(getZoneValue(labels, zone))}</span>`,
  );
  if (showsUnmeasured) {
    items.push('<span><i class="swatch"></i> Not measured</span>');
  }
  return `<p class="legend">${items.join(' ')}</p>`;
}

/** `totalSeconds` fills the bar. Time that is in no zone stays grey. */
export function renderZoneBar(secondsInZone: ZoneValues<number>, totalSeconds: number): string {
  const barSeconds = Math.max(getSum(secondsInZone), totalSeconds, 1);
  const parts = ZONES.map(zone => {
    const percent = (getZoneValue(secondsInZone, zone) / barSeconds) * 100;
    return `<i class="zone-${zone}" style="width: ${percent.toFixed(2)}%"></i>`;
  });
  return `<div class="zone-bar">${parts.join('')}</div>`;
}
