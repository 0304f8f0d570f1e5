import { escape as escapeHtml } from 'html-escaper';
import { formatPeriod } from '../domain/results/period';
import { getVerdict } from '../domain/results/sessionTotals';
import type { TermReport } from '../domain/results/termReport';
import { countVerdicts, getTermTotals } from '../domain/results/termTotals';
import { LIGHT_COLORS } from '../theme/colors';
import { formatCount, formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import {
  renderHtmlPage,
  renderSection,
  renderStats,
  renderZoneBar,
  renderZoneLegend,
} from './htmlPage';
import { createShareChart, listChartSeries } from './sessionChart';
import { renderSessionChart } from './sessionChartSvg';
import { getBreakdown, type Breakdown, type BreakdownRow } from './termBreakdown';
import {
  describeTermChart,
  formatReachedCount,
  getTermMethod,
  getTermStats,
  getTermTitle,
  getTermZoneNames,
} from './termText';
import { VERDICT_LABELS } from './verdictLabels';

/** The table's rows and the footer's zone schemes share this many lines of the page. */
const SHARED_LINE_COUNT = 21;
const MIN_ROW_COUNT = 2;

const TERM_STYLES = `
table { font-size: 10px; }
th { vertical-align: bottom; width: 60px; }
td { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
th:nth-child(1) { width: 120px; }
th:nth-child(2) { text-align: left; width: auto; }
th:last-child { width: 92px; }
.by-class th:nth-child(1) { width: auto; }
.by-class th:nth-child(2) { width: 72px; }
.by-class th:last-child { width: 68px; }
.note { font-size: 9px; margin-top: 6px; }
`;

/** The one-page report. It is for people outside the class, so it names no student. */
export function renderTermHtml(report: TermReport, formatters: Formatters): string {
  return renderHtmlPage({
    title: getTermTitle(report),
    subtitle: [
      formatPeriod(report.period, formatters),
      ...(report.classes.length > 1 ? [`${report.classes.length} classes`] : []),
      formatCount(report.sessions.length, 'lesson'),
    ].join(' · '),
    bodyHtml: [
      renderStats(getTermStats(report, formatters)),
      renderChartSection(report, formatters),
      renderBreakdownSection(report, formatters),
    ].join(''),
    styles: TERM_STYLES,
    method: getTermMethod(report, formatters),
  });
}

function renderChartSection(report: TermReport, formatters: Formatters): string {
  const chart = createShareChart(report.sessions);
  const svg = renderSessionChart(chart, {
    width: 700,
    height: 200,
    colors: LIGHT_COLORS,
    fontFamily: 'inherit',
    fontSize: 9,
    formatters,
  });
  const legendItems = listChartSeries(chart).map(({ label, fill, stroke }) => {
    const style = `background: ${LIGHT_COLORS[fill]}; border: 1px solid ${LIGHT_COLORS[stroke]}`;
    return `<span><i class="swatch" style="${style}"></i> ${label}</span>`;
  });
  return renderSection(
    chart.title,
    `${svg}<p class="note secondary">${describeTermChart(report)}</p>`,
    `<p class="legend">${legendItems.join(' ')}</p>`,
  );
}

function renderBreakdownSection(report: TermReport, formatters: Formatters): string {
  const maxRowCount = Math.max(SHARED_LINE_COUNT - report.schemeUsages.length, MIN_ROW_COUNT);
  const { unit, rows } = getBreakdown(report, maxRowCount, formatters);
  const headers = [
    unit,
    'Time in zones',
    'MVPA share',
    'Measured',
    'Average MVPA min',
    ...(unit === 'Lesson'
      ? ['Students present', 'Result']
      : [VERDICT_LABELS.reached, VERDICT_LABELS.insufficientData]),
  ];
  const table = `<table class="by-${unit.toLowerCase()}">
    <tr>${headers.map(header => `<th>${header}</th>`).join('')}</tr>
    ${rows.map(row => renderRow(row, unit, formatters)).join('')}
  </table>`;
  return renderSection(
    `By ${unit.toLowerCase()}`,
    table,
    renderZoneLegend(getTermZoneNames(report)),
  );
}

function renderRow(
  { label, sessions }: BreakdownRow,
  unit: Breakdown['unit'],
  { formatMinutes }: Formatters,
): string {
  const totals = getTermTotals(sessions);
  const cells = [
    escapeHtml(label),
    renderZoneBar(totals.secondsInZone),
    `<strong>${formatPercent(totals.mvpaShare)}</strong>`,
    formatPercent(totals.coverage),
    formatMinutes(totals.meanMvpaSeconds),
    ...(unit === 'Lesson'
      ? [totals.presentCount, ...sessions.map(session => VERDICT_LABELS[getVerdict(session)])]
      : [formatReachedCount(sessions), countVerdicts(sessions, 'insufficientData')]),
  ];
  return `<tr>${cells.map(cell => `<td>${cell}</td>`).join('')}</tr>`;
}
