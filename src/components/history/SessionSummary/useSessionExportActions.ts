import type { SessionReport } from '../../../domain/results/sessionReport';
import { useChartDataReader } from '../../../hooks/queries/useChartData';
import { useFormatters } from '../../../hooks/useFormatters';
import { createBaseName } from '../../../reports/fileName';
import { formatSessionCsv } from '../../../reports/sessionCsv';
import { renderSessionHtml } from '../../../reports/sessionHtml';
import type { ButtonProps } from '../../ui/Button';
import { useFileExports } from '../ExportActions/useFileExports';

export function useSessionExportActions(report: SessionReport): ButtonProps[] {
  const formatters = useFormatters();
  const readChartData = useChartDataReader(report.session);
  const baseName = createBaseName(report.className, report.session.startedAt);

  return useFileExports([
    {
      label: 'Export CSV',
      buildCsv: decimalSeparator => ({ baseName, csv: formatSessionCsv(report, decimalSeparator) }),
    },
    {
      label: 'Export PDF',
      async buildPdf(pageSize) {
        const { timeline } = await readChartData();
        return { baseName, html: renderSessionHtml(report, timeline, formatters, pageSize) };
      },
    },
  ]);
}
