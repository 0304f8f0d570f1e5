import type {
  CsvFile,
  PdfFile,
  ReportExporter,
} from '../../src/services/reportExport/ReportExporter';

/** `csvFiles` and `pdfFiles` are the cached exports, oldest first. */
export class FakeReportExporter implements ReportExporter {
  csvFiles: CsvFile[] = [];
  pdfFiles: PdfFile[] = [];
  failsExports = false;

  async shareCsv(file: CsvFile): Promise<void> {
    this.assertEnabled();
    this.csvFiles.push(file);
  }

  async sharePdf(file: PdfFile): Promise<void> {
    this.assertEnabled();
    this.pdfFiles.push(file);
  }

  async clearCache(): Promise<void> {
    this.csvFiles = [];
    this.pdfFiles = [];
  }

  private assertEnabled(): void {
    if (this.failsExports) {
      throw new Error('FakeReportExporter.failsExports is true');
    }
  }
}
