import type { SessionReport } from '../domain/results/sessionReport';
import type { SessionTimeline } from '../domain/results/sessionTimeline';
import type { Formatters } from '../utils/formatters';
import { renderHtmlPage, renderStats, type PageSize } from './htmlPage';
import { getSessionStyles } from './sessionStyles';
import { renderStudentSection } from './sessionTableHtml';
import { describeSession, getSessionMethod, getSessionStats } from './sessionText';
import { renderTimelineSection } from './sessionTimelineHtml';

/** The report of a session. It fills one page of `pageSize`. */
export function renderSessionHtml(
  report: SessionReport,
  timeline: SessionTimeline,
  formatters: Formatters,
  pageSize: PageSize,
): string {
  const { className, rows, session } = report;
  return renderHtmlPage({
    title: `${className} lesson summary`,
    subtitle: describeSession(report, formatters.formatDate(session.startedAt), formatters),
    bodyHtml: [
      renderStats(getSessionStats(report, formatters)),
      renderTimelineSection(report, timeline, formatters),
      renderStudentSection(report, formatters),
    ].join('\n'),
    styles: getSessionStyles(rows.length, pageSize),
    method: getSessionMethod(report),
  });
}
