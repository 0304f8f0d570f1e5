import { escape as escapeHtml } from 'html-escaper';
import { hasMinutes, type SessionReport, type StudentRow } from '../domain/results/sessionReport';
import { getMvpaShare, type SessionTotals } from '../domain/results/sessionTotals';
import { getZoneValue, mapZones, ZONES, type ZoneValues } from '../domain/zones';
import { splitIntoChunks } from '../utils/collections';
import { formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { describeEndCorrection } from './correctionText';
import { renderSection, renderZoneBar, renderZoneLegend, renderZoneSwatch } from './htmlPage';
import { listRowNotes } from './rowNotes';
import { MAX_ROWS_PER_TABLE } from './sessionStyles';
import { describeMeasuredCount, getSourceLabels } from './sessionText';

/** A longer name gets a smaller font. */
const MAX_SHORT_NAME_LENGTHS = { full: 30, compact: 18 };

export function renderStudentSection(report: SessionReport, formatters: Formatters): string {
  const { rows, totals } = report;
  const tableHtml =
    rows.length > MAX_ROWS_PER_TABLE
      ? renderCompactTables(report, formatters)
      : renderFullTable(report, formatters);
  return renderSection(
    'Minutes per zone',
    tableHtml + renderFootnotes(report, formatters),
    `<p class="secondary">${formatPercent(getMvpaShare(totals))} MVPA, ${describeMeasuredCount(totals)}</p>`,
  );
}

function renderFullTable(
  { rows, totals, zoneNames }: SessionReport,
  formatters: Formatters,
): string {
  const tableRows = rows.map(row => {
    const bar = hasMinutes(row) ? renderZoneBar(row.secondsInZone, totals.durationSeconds) : '';
    return `<tr>${renderNameCell(row, MAX_SHORT_NAME_LENGTHS.full)}<td class="bar">${bar}</td>${renderResultCells(row, describeSources(row, 2), formatters)}</tr>`;
  });
  const totalsBar = renderZoneBar(totals.secondsInZone, totals.ownSeconds);
  return `<div class="tables full"><table>
    <thead><tr><th>Student</th><th class="bar"></th>${renderResultHeaders(zoneNames)}</tr></thead>
    <tbody>
      <tr class="totals"><th>Whole class</th><td class="bar">${totalsBar}</td>${renderMinuteCells(totals, formatters)}<td class="sources"></td></tr>
      ${tableRows.join('\n')}
    </tbody>
  </table></div>`;
}

/** Two tables side by side. Their headers are zone numbers, which the class totals explain. */
function renderCompactTables(
  { rows, totals, zoneNames }: SessionReport,
  formatters: Formatters,
): string {
  const totalTexts = mapZones(zone => {
    const minutes = formatters.formatMinutes(getZoneValue(totals.secondsInZone, zone));
    return `${zone} ${getZoneValue(zoneNames, zone)}: ${minutes}`;
  });
  const tableRows = rows.map(
    row =>
      `<tr>${renderNameCell(row, MAX_SHORT_NAME_LENGTHS.compact)}${renderResultCells(row, describeSources(row, 1), formatters)}</tr>`,
  );
  // With an equal number of rows, both tables have the same row height.
  const paddedRows = rows.length % 2 === 0 ? tableRows : [...tableRows, '<tr></tr>'];
  const tables = splitIntoChunks(paddedRows, paddedRows.length / 2).map(
    chunk => `<table>
      <thead><tr><th>Student</th>${renderResultHeaders(mapZones(String))}</tr></thead>
      <tbody>${chunk.join('\n')}</tbody>
    </table>`,
  );
  return `<div class="class-totals"><strong>Whole class</strong>${renderZoneLegend(totalTexts)}</div>
    <div class="tables compact">${tables.join('')}</div>`;
}

function renderResultHeaders(zoneLabels: ZoneValues<string>): string {
  const zoneHeaders = ZONES.map(
    zone =>
      `<th class="minutes">${escapeHtml(getZoneValue(zoneLabels, zone))}${renderZoneSwatch(zone)}</th>`,
  );
  return `${zoneHeaders.join('')}<th class="mvpa">MVPA</th><th class="sources">Source</th>`;
}

function describeSources(row: StudentRow, maxLabelCount: number): string {
  const labels = getSourceLabels(row);
  return labels.length > maxLabelCount ? 'Mixed' : labels.join(', ');
}

function renderNameCell({ displayName }: StudentRow, maxShortLength: number): string {
  const cssClass = displayName.length > maxShortLength ? 'long-name' : '';
  return `<td class="${cssClass}">${escapeHtml(displayName)}</td>`;
}

function renderResultCells(row: StudentRow, sourceText: string, formatters: Formatters): string {
  const minuteCells = hasMinutes(row)
    ? renderMinuteCells(row, formatters)
    : '<td colspan="6"></td>';
  const marks = listRowNotes([row]).map(note => note.footnoteMark);
  return `${minuteCells}<td class="sources">${sourceText}${marks.join('')}</td>`;
}

function renderMinuteCells(
  { secondsInZone, mvpaSeconds }: StudentRow | SessionTotals,
  { formatMinutes }: Formatters,
): string {
  const zoneCells = secondsInZone.map(
    seconds => `<td class="minutes">${formatMinutes(seconds)}</td>`,
  );
  return `${zoneCells.join('')}<td class="mvpa"><strong>${formatMinutes(mvpaSeconds)}</strong></td>`;
}

function renderFootnotes({ rows, session }: SessionReport, formatters: Formatters): string {
  const endText = describeEndCorrection(session, formatters);
  const sentences = [
    ...(endText === undefined ? [] : [`${endText}.`]),
    ...listRowNotes(rows).map(note => `${note.footnoteMark} ${note.footnoteText}`),
  ];
  return `<p class="footnotes">${escapeHtml(sentences.join(' '))}</p>`;
}
