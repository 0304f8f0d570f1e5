import { escape as escapeHtml } from 'html-escaper';
import { formatPeriod } from '../domain/results/period';
import {
  getCoverage,
  getMeanMvpaSeconds,
  getMvpaShare,
  getVerdict,
} from '../domain/results/sessionTotals';
import type { TermReport } from '../domain/results/termReport';
import { countVerdicts, getTermTotals } from '../domain/results/termTotals';
import { formatCount, formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { clampNumber } from '../utils/math';
import { truncateMiddle } from '../utils/text';
import { renderChartSection } from './chartHtml';
import {
  renderHtmlPage,
  renderSection,
  renderStats,
  renderZoneBar,
  renderZoneLegend,
} from './htmlPage';
import { listHeadingNames, type ReportHeading } from './reportHeading';
import { createShareChart } from './sessionChart';
import { getBreakdown, getPlanBreakdown, type Breakdown, type BreakdownRow } from './termBreakdown';
import {
  describePreviousPeriod,
  describeTermChart,
  formatReachedCount,
  getTermMethod,
  getTermStats,
  getTermTitle,
  getTermZoneNames,
} from './termText';
import { VERDICT_LABELS } from './verdictLabels';

/** The rows of both tables and the footer's zone schemes share this many lines of the page. */
const SHARED_LINE_COUNT = 18;
const MIN_ROW_COUNT = 2;
const MAX_PLAN_ROW_COUNT = 6;
/** Fits the first column. CSS could only cut the end, which can be all that tells two classes apart. */
const MAX_LABEL_LENGTH = 34;

const TERM_STYLES = `
table { font-size: 10px; }
th { white-space: nowrap; width: 64px; }
td { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
th:nth-child(1) { width: 190px; }
th:nth-child(2) { text-align: left; width: auto; }
th:nth-last-child(-n + 2) { width: 82px; }
.note { font-size: 9px; margin-top: 6px; }
`;

/** The one-page report. It is for people outside the class, so it names no student. */
export function renderTermHtml(
  report: TermReport,
  heading: ReportHeading,
  formatters: Formatters,
): string {
  const method = getTermMethod(report, formatters);
  const rowCount = SHARED_LINE_COUNT - method.zoneSchemes.length;
  const planRowCount = clampNumber(Math.floor(rowCount / 2), MIN_ROW_COUNT, MAX_PLAN_ROW_COUNT);
  const planBreakdown = getPlanBreakdown(report, planRowCount);
  const mainRowCount = Math.max(rowCount - planBreakdown.rows.length, MIN_ROW_COUNT);

  return renderHtmlPage({
    title: getTermTitle(report),
    subtitle: [
      formatPeriod(report.period, formatters),
      ...(report.classes.length > 1 ? [`${report.classes.length} classes`] : []),
      formatCount(report.sessions.length, 'lesson'),
      ...listHeadingNames(heading),
    ].join(' · '),
    bodyHtml: [
      renderStats(getTermStats(report, formatters)),
      `<p class="note secondary">${escapeHtml(describePreviousPeriod(report, formatters))}</p>`,
      renderChartSection(
        createShareChart(report.sessions),
        { height: 170, fontSize: 9, formatters },
        describeTermChart(report, formatters),
      ),
      renderBreakdown(
        getBreakdown(report, mainRowCount, formatters),
        formatters,
        renderZoneLegend(getTermZoneNames(report), true),
      ),
      planBreakdown.rows.length > 0 ? renderBreakdown(planBreakdown, formatters) : '',
    ].join(''),
    styles: TERM_STYLES,
    method,
  });
}

function renderBreakdown(
  { unit, rows }: Breakdown,
  formatters: Formatters,
  legendHtml?: string,
): string {
  const headers = [
    unit,
    'Time in zones',
    'MVPA share',
    'Measured',
    'Average min',
    ...(unit === 'Lesson'
      ? ['Students', 'Result']
      : [VERDICT_LABELS.reached, VERDICT_LABELS.insufficientData]),
  ];
  const table = `<table>
    <tr>${headers.map(header => `<th>${header}</th>`).join('')}</tr>
    ${rows.map(row => renderRow(row, unit, formatters)).join('')}
  </table>`;
  return renderSection(`By ${unit.toLowerCase()}`, table, legendHtml);
}

function renderRow(
  { label, sessions }: BreakdownRow,
  unit: Breakdown['unit'],
  { formatMinutes }: Formatters,
): string {
  const totals = getTermTotals(sessions);
  const meanSeconds = getMeanMvpaSeconds(totals);
  const cells = [
    escapeHtml(truncateMiddle(label, MAX_LABEL_LENGTH)),
    renderZoneBar(totals.secondsInZone, totals.ownSeconds),
    `<strong>${formatPercent(getMvpaShare(totals))}</strong>`,
    formatPercent(getCoverage(totals)),
    meanSeconds === null ? '–' : formatMinutes(meanSeconds),
    ...(unit === 'Lesson'
      ? [
          `${totals.measuredCount} of ${totals.presentCount}`,
          ...sessions.map(session => VERDICT_LABELS[getVerdict(session)]),
        ]
      : [formatReachedCount(sessions) ?? '–', countVerdicts(sessions).insufficientData]),
  ];
  return `<tr>${cells.map(cell => `<td>${cell}</td>`).join('')}</tr>`;
}
