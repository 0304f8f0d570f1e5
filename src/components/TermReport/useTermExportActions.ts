import { createPeriodBaseName } from '../../domain/reports/fileName';
import { formatTermCsv } from '../../domain/reports/termCsv';
import { renderTermHtml } from '../../domain/reports/termHtml';
import type { TermReport, TermRowType } from '../../domain/reports/termReport';
import { getTermTitle } from '../../domain/reports/termText';
import { useFormatters } from '../../hooks/useFormatters';
import type { ButtonProps } from '../Button';
import { useExportActions } from '../ExportActions/useExportActions';

/** Without a `report` the actions are disabled instead of hidden, so that the filters do not move. */
export function useTermExportActions(
  report: TermReport | undefined,
  rowType: TermRowType,
): ButtonProps[] {
  const formatters = useFormatters();

  function getReport(): TermReport {
    if (report === undefined) {
      throw new Error('report is undefined');
    }
    return report;
  }

  const getBaseName = (): string =>
    createPeriodBaseName(getTermTitle(getReport()), getReport().period);
  const actions = useExportActions({
    buildCsv: () => ({
      baseName: `${getBaseName()} by ${rowType}`,
      csv: formatTermCsv(getReport(), rowType),
    }),
    buildPdf: () => ({ baseName: getBaseName(), html: renderTermHtml(getReport(), formatters) }),
  });
  return report ? actions : actions.map(action => ({ ...action, isDisabled: true }));
}
