import { createPeriod, type SelectedPeriod } from '../../../domain/results/period';
import type { StudentReport } from '../../../domain/results/studentReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSettingsStore } from '../../../hooks/useStores';
import { createPeriodBaseName } from '../../../reports/fileName';
import { renderStudentHtml } from '../../../reports/studentHtml';
import type { ButtonProps } from '../../ui/Button';
import { useFileExports } from '../ExportActions/useFileExports';

/** The student's page as a PDF. Without `period`, it names the span of the student's sessions. */
export function useStudentExportActions(
  report?: StudentReport,
  period?: SelectedPeriod,
): ButtonProps[] {
  const formatters = useFormatters();
  const settings = useSettingsStore(state => state.settings);

  const actions = useFileExports([
    {
      label: 'Export PDF',
      buildPdf() {
        if (report === undefined) {
          throw new Error('report is undefined');
        }
        const datesMs = report.sessions.map(({ session }) => Date.parse(session.startedAt));
        const pagePeriod = period ?? createPeriod(Math.min(...datesMs), Math.max(...datesMs));
        return {
          baseName: createPeriodBaseName('student report', pagePeriod),
          html: renderStudentHtml([report], pagePeriod, settings, formatters),
        };
      },
    },
  ]);
  return actions.map(action => (report ? action : { ...action, isDisabled: true }));
}
