import type { ReportExporter } from '../src/services/reportExport/ReportExporter';
import { usePreviewStore } from './previewStore';

const fileUrls: string[] = [];

/** Downloads a CSV file, and opens the HTML of a PDF in a new tab for printing. */
export const browserReportExporter: ReportExporter = {
  async shareCsv({ baseName, csv }) {
    const link = document.createElement('a');
    link.href = createFileUrl(csv, 'text/csv');
    link.download = `${baseName}.csv`;
    link.click();
  },

  async sharePdf({ html }) {
    window.open(createFileUrl(html, 'text/html'));
  },

  async clearCache() {
    fileUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};

function createFileUrl(content: string, mediaType: string): string {
  if (usePreviewStore.getState().failsExports) {
    throw new Error('PreviewState.failsExports is true');
  }
  const url = URL.createObjectURL(new Blob([content], { type: `${mediaType};charset=utf-8` }));
  fileUrls.push(url);
  return url;
}
