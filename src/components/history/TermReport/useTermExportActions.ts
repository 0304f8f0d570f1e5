import type { StudentReport } from '../../../domain/results/studentReport';
import type { TermReport, TermRowType } from '../../../domain/results/termReport';
import { useAction } from '../../../hooks/mutations/useAction';
import { useClassName } from '../../../hooks/useClassName';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNoticeStore, useRosterStore, useSettingsStore } from '../../../hooks/useStores';
import { formatCsv, type CsvCell } from '../../../reports/csv';
import { createPeriodBaseName } from '../../../reports/fileName';
import { listGradeCsvRows } from '../../../reports/gradesCsv';
import { renderStudentHtml } from '../../../reports/studentHtml';
import { listPlanCsvRows, listSessionCsvRows, listStudentCsvRows } from '../../../reports/termCsv';
import { renderTermHtml } from '../../../reports/termHtml';
import { getTermTitle } from '../../../reports/termText';
import { readClassReports, readTermReport } from '../../../store/actions/reports';
import { formatCount } from '../../../utils/format';
import type { ButtonProps } from '../../ui/Button';
import { useFileExports, type FileExport } from '../ExportActions/useFileExports';
import type { TermFilter } from './TermFilters';

interface TermExportActions {
  /** The selected table as CSV, and the one-page PDF. */
  reportActions: ButtonProps[];
  /** The grades and the parents' pages. */
  studentActions: ButtonProps[];
}

const ROW_NOUNS: Record<TermRowType, string> = {
  student: 'student',
  session: 'lesson',
  plan: 'plan',
};

/** Each export reads what it needs, so none depends on how far the list has loaded. */
export function useTermExportActions(
  { classId, period }: TermFilter,
  rowType: TermRowType,
): TermExportActions {
  const formatters = useFormatters();
  const settings = useSettingsStore(state => state.settings);
  const className = useClassName(classId) ?? '';
  const readReport = useAction(readTermReport);
  const readReports = useAction(readClassReports);
  const showToast = useNoticeStore(state => state.showToast);
  const spansClasses = useRosterStore(state => classId === undefined && state.classes.length > 1);

  async function readStudents(): Promise<StudentReport[]> {
    const { reports, unreadableIds } = await readReports(period, classId);
    if (unreadableIds.length > 0) {
      showToast(`Left out ${formatCount(unreadableIds.length, 'lesson')} that couldn't be read`);
    }
    return reports;
  }

  async function listCsvRows(report: TermReport): Promise<CsvCell[][]> {
    if (rowType === 'student') {
      return listStudentCsvRows(report, await readStudents());
    }
    return rowType === 'session' ? listSessionCsvRows(report) : listPlanCsvRows(report);
  }

  const reportExports: FileExport[] = [
    {
      label: 'Export CSV',
      async buildCsv(decimalSeparator) {
        const report = await readReport(period, classId);
        return {
          baseName: `${createPeriodBaseName(getTermTitle(report), period)} by ${ROW_NOUNS[rowType]}`,
          csv: formatCsv(await listCsvRows(report), decimalSeparator),
        };
      },
    },
    {
      label: 'Export PDF',
      async buildPdf() {
        const report = await readReport(period, classId);
        return {
          baseName: createPeriodBaseName(getTermTitle(report), period),
          html: renderTermHtml(report, settings, formatters),
        };
      },
    },
  ];
  const studentExports: FileExport[] = [
    {
      label: 'Grades CSV',
      buildCsv: async decimalSeparator => ({
        baseName: createPeriodBaseName(`${className} grades`, period),
        csv: formatCsv(listGradeCsvRows(await readStudents(), spansClasses), decimalSeparator),
      }),
    },
    {
      label: "Parents' pages",
      async buildPdf() {
        const reports = (await readStudents()).filter(({ student }) => student !== undefined);
        return {
          baseName: createPeriodBaseName(`${className} student reports`, period),
          html: renderStudentHtml(reports, period, settings, formatters),
        };
      },
    },
  ];

  const actions = useFileExports([...reportExports, ...studentExports]);
  return {
    reportActions: actions.slice(0, reportExports.length),
    studentActions: actions.slice(reportExports.length),
  };
}
