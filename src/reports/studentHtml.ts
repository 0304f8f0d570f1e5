import { escape as escapeHtml } from 'html-escaper';
import { NOT_MEDICAL_STATEMENT } from '../domain/notMedicalStatement';
import { formatPeriod, type SelectedPeriod } from '../domain/results/period';
import type { StudentReport } from '../domain/results/studentReport';
import { LIGHT_COLORS } from '../theme/colors';
import type { Formatters } from '../utils/formatters';
import { renderChartSection } from './chartHtml';
import { renderSection, renderStats, renderZoneBar, renderZoneLegend } from './htmlPage';
import { PAGE_STYLES } from './htmlStyles';
import { listHeadingNames, type ReportHeading } from './reportHeading';
import { createMinutesChart } from './sessionChart';
import {
  describeStudentMethod,
  describeStudentResult,
  formatClassNames,
  getStudentStats,
  getStudentZoneNames,
} from './studentText';

/** Each page must fit the size that `renderHtmlPage` states. */
const STUDENT_STYLES = `
body { border: 0; font-size: 13px; line-height: 1.45; max-width: none; padding: 0; }
article { border-top: 10px solid ${LIGHT_COLORS.accent}; margin: 0 auto; max-width: 816px; overflow-wrap: anywhere; padding: 36px 48px 0; }
article + article { page-break-before: always; }
header { align-items: center; }
h1 { font-size: 28px; margin-bottom: 4px; }
h2 { font-size: 17px; }
section, footer { margin-top: 20px; }
footer { font-size: 11px; padding-top: 10px; }
.brand { border-radius: 12px; flex-shrink: 0; font-size: 12px; padding: 3px 10px; }
.result { font-size: 19px; }
.stat { border-radius: 14px; padding: 10px 16px 12px; }
.stat strong { font-size: 24px; }
.section-header { flex-wrap: wrap; }
.legend { font-size: 11px; }
.swatch { border-radius: 3px; height: 10px; width: 10px; }
.zone-bar { border-radius: 10px; height: 24px; }
`;

/** One page per student, for their parents. A page names no other student. */
export function renderStudentHtml(
  reports: StudentReport[],
  period: Omit<SelectedPeriod, 'id'>,
  heading: ReportHeading,
  formatters: Formatters,
): string {
  const details = [formatPeriod(period, formatters), ...listHeadingNames(heading)].join(' · ');
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>PE report</title>
  <style>${PAGE_STYLES}${STUDENT_STYLES}</style>
</head>
<body>${reports.map(report => renderPage(report, details, formatters)).join('')}</body>
</html>`;
}

function renderPage(report: StudentReport, details: string, formatters: Formatters): string {
  const subtitle = `PE, ${formatClassNames(report)} · ${details}`;
  return `<article>
  <header>
    <div><h1>${escapeHtml(report.displayName)}</h1><p class="secondary">${escapeHtml(subtitle)}</p></div>
    <p class="brand">Rallybeat</p>
  </header>
  <section class="result">${escapeHtml(describeStudentResult(report, formatters))}</section>
  ${renderStats(getStudentStats(report, formatters))}
  ${renderChartSection(createMinutesChart(report.sessions, formatters), { height: 245, fontSize: 10.5, formatters })}
  ${renderZoneSection(report)}
  ${renderSection('What this means', `<p>${escapeHtml(describeStudentMethod(report, formatters))}</p>`)}
  <footer>${escapeHtml(NOT_MEDICAL_STATEMENT)}</footer>
</article>`;
}

function renderZoneSection(report: StudentReport): string {
  const { secondsInZone, ownSeconds } = report.totals;
  return renderSection(
    'Time at each effort level',
    renderZoneBar(secondsInZone, ownSeconds),
    renderZoneLegend(getStudentZoneNames(report), true),
  );
}
