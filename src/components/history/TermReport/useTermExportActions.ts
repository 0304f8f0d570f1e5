import type { TermReport, TermRowType } from '../../../domain/results/termReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { createPeriodBaseName } from '../../../reports/fileName';
import { formatTermCsv } from '../../../reports/termCsv';
import { renderTermHtml } from '../../../reports/termHtml';
import { getTermTitle } from '../../../reports/termText';
import type { ButtonProps } from '../../ui/Button';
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
