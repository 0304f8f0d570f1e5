import type { ButtonProps } from '../../ui/Button';
import { useFileExports, type CsvExport, type PdfExport } from './useFileExports';

type FileBuilders = Pick<CsvExport, 'buildCsv'> & Pick<PdfExport, 'buildPdf'>;

/** The title bar actions "Export CSV" and "Export PDF". */
export function useExportActions({ buildCsv, buildPdf }: FileBuilders): ButtonProps[] {
  return useFileExports([
    { label: 'Export CSV', buildCsv },
    { label: 'Export PDF', buildPdf },
  ]);
}
