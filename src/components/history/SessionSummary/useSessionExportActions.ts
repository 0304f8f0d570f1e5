import type { SessionReport } from '../../../domain/results/sessionReport';
import { useChartDataReader } from '../../../hooks/queries/useChartData';
import { useFormatters } from '../../../hooks/useFormatters';
import { createBaseName } from '../../../reports/fileName';
import { formatSessionCsv } from '../../../reports/sessionCsv';
import { renderSessionHtml } from '../../../reports/sessionHtml';
import type { ButtonProps } from '../../ui/Button';
import { useExportActions } from '../ExportActions/useExportActions';

export function useSessionExportActions(report: SessionReport): ButtonProps[] {
  const formatters = useFormatters();
  const readChartData = useChartDataReader(report.session);
  const baseName = createBaseName(report.className, report.session.startedAt);

  return useExportActions({
    buildCsv: decimalSeparator => ({ baseName, csv: formatSessionCsv(report, decimalSeparator) }),
    async buildPdf(pageSize) {
      const { timeline } = await readChartData();
      return { baseName, html: renderSessionHtml(report, timeline, formatters, pageSize) };
    },
  });
}
