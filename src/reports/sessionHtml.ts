import { escape as escapeHtml } from 'html-escaper';
import type { SessionReport, StudentRow } from '../domain/results/sessionReport';
import {
  getWidthShare,
  getZoneShare,
  type SessionTimeline,
  type TimelineInterval,
} from '../domain/results/sessionTimeline';
import { getCoverage, getMvpaShare } from '../domain/results/sessionTotals';
import { getZoneValue, mapZones, ZONES } from '../domain/zones';
import { splitIntoChunks } from '../utils/collections';
import { formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { SECOND_MS } from '../utils/time';
import {
  renderHtmlPage,
  renderSection,
  renderStats,
  renderZoneBar,
  renderZoneLegend,
  renderZoneSwatch,
} from './htmlPage';
import { getSessionStyles, MAX_ROWS_PER_TABLE } from './sessionStyles';
import {
  describeSession,
  describeTimeline,
  getSessionMethod,
  getSessionStats,
  getSourceLabels,
} from './sessionText';

/** A longer name gets a smaller font, at which two lines fit one row. */
const MAX_SHORT_NAME_LENGTH = 24;

/** The one-page report of a session. */
export function renderSessionHtml(report: SessionReport, formatters: Formatters): string {
  const { className, rows, session } = report;
  return renderHtmlPage({
    title: `${className} lesson summary`,
    subtitle: describeSession(report, formatters.formatDate(session.startedAt), formatters),
    bodyHtml: [
      renderStats(getSessionStats(report, formatters)),
      renderTimelineSection(report, formatters),
      renderStudentSection(report, formatters),
    ].join('\n'),
    styles: getSessionStyles(rows.length),
    method: getSessionMethod(report),
  });
}

function renderTimelineSection(report: SessionReport, formatters: Formatters): string {
  return renderSection(
    'How the lesson went',
    renderZoneMix(report.timeline) + renderSegments(report.timeline),
    `<p class="secondary">${escapeHtml(describeTimeline(report, formatters))}</p>`,
  );
}

function renderZoneMix(timeline: SessionTimeline): string {
  const bins = timeline.bins.map(bin => {
    const parts = ZONES.map(
      zone =>
        `<i class="zone-${zone}" style="height: ${formatCssPercent(getZoneShare(bin, zone))}"></i>`,
    );
    return renderInterval(bin, timeline, `<div>${parts.join('')}</div>`);
  });
  return `<div class="zone-mix">${bins.join('')}</div>`;
}

function renderSegments(timeline: SessionTimeline): string {
  const axisLabels = timeline.segments.map(segment =>
    renderInterval(segment, timeline, `<div>${segment.segmentNumber}</div>`),
  );
  const results = timeline.segments.map(({ segmentNumber, name, totals }) => {
    const share = `<strong>${formatPercent(getMvpaShare(totals))}</strong>`;
    const coverage = `<span class="secondary">(${formatPercent(getCoverage(totals))} measured)</span>`;
    return `<li>${segmentNumber}. ${escapeHtml(name)}: ${share} ${coverage}</li>`;
  });
  return `<div class="axis">${axisLabels.join('')}</div><ul class="segments">${results.join(' ')}</ul>`;
}

function renderInterval(
  interval: TimelineInterval,
  timeline: SessionTimeline,
  contentHtml: string,
): string {
  const width = formatCssPercent(getWidthShare(interval, timeline));
  return `<div class="interval" style="width: ${width}">${contentHtml}</div>`;
}

function renderStudentSection(report: SessionReport, formatters: Formatters): string {
  const { rows, totals, zoneNames } = report;
  const classTotals = mapZones(zone => {
    const minutes = formatters.formatMinutes(getZoneValue(totals.secondsInZone, zone));
    return `${getZoneValue(zoneNames, zone)} ${minutes}`;
  });
  const tableHtml =
    rows.length > MAX_ROWS_PER_TABLE
      ? renderCompactTables(rows, formatters)
      : renderFullTable(report, formatters);
  const totalsHtml = `<div class="totals"><p>Whole class:</p>${renderZoneLegend(classTotals)}</div>`;
  return renderSection('Minutes', tableHtml, totalsHtml);
}

function renderFullTable(
  { rows, timeline, zoneNames }: SessionReport,
  formatters: Formatters,
): string {
  const zoneHeaders = zoneNames.map(name => `<th class="minutes">${escapeHtml(name)}</th>`);
  const tableRows = rows.map(row => {
    const bar = row.isAbsent ? '' : renderZoneBar(row.secondsInZone, timeline.endMs / SECOND_MS);
    const sources = getSourceLabels(row).join(', ');
    return `<tr>${renderNameCell(row)}<td>${bar}</td>${renderMinuteCells(row, formatters)}<td class="sources">${sources}</td></tr>`;
  });
  return `<table class="students">
    <tr><th class="name">Student</th><th></th>${zoneHeaders.join('')}<th class="mvpa">MVPA</th><th class="sources">Source</th></tr>
    ${tableRows.join('\n')}
  </table>`;
}

/** Two tables side by side, with zone numbers as headers and one letter per source. */
function renderCompactTables(rows: StudentRow[], formatters: Formatters): string {
  const zoneHeaders = ZONES.map(
    zone => `<th class="minutes">${renderZoneSwatch(zone)} ${zone}</th>`,
  );
  const tableRows = rows.map(row => {
    const sources = getSourceLabels(row).map(label => label.charAt(0));
    return `<tr>${renderNameCell(row)}${renderMinuteCells(row, formatters)}<td class="sources">${sources.join('')}</td></tr>`;
  });
  const tables = splitIntoChunks(tableRows, Math.ceil(rows.length / 2)).map(
    chunk => `<table class="students compact">
      <tr><th>Student</th>${zoneHeaders.join('')}<th class="mvpa">MVPA</th><th class="sources"></th></tr>
      ${chunk.join('\n')}
    </table>`,
  );
  return `<div class="columns"><div>${tables.join('</div><div>')}</div></div>
    <p class="source-key secondary">S strap · O observed · P pulse check · A absent · N no data</p>`;
}

function renderNameCell({ displayName }: StudentRow): string {
  const cssClass = displayName.length > MAX_SHORT_NAME_LENGTH ? 'long-name' : '';
  return `<td class="${cssClass}">${escapeHtml(displayName)}</td>`;
}

function renderMinuteCells(row: StudentRow, { formatMinutes }: Formatters): string {
  const formatCell = (seconds: number): string => (row.isAbsent ? '' : formatMinutes(seconds));
  const zoneCells = row.secondsInZone.map(seconds => `<td>${formatCell(seconds)}</td>`);
  return `${zoneCells.join('')}<td><strong>${formatCell(row.mvpaSeconds)}</strong></td>`;
}

function formatCssPercent(share: number): string {
  return `${(share * 100).toFixed(2)}%`;
}
