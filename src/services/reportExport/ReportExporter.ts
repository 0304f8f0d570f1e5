export interface CsvFile {
  /** Without an extension. At least 3 characters, and no path separator. */
  baseName: string;
  csv: string;
}

export interface PdfFile {
  /** Without an extension. At least 3 characters, and no path separator. */
  baseName: string;
  html: string;
  /** In points. */
  pageSize: { width: number; height: number };
}

/** The share methods resolve when the share sheet closes, also when the user cancels it. */
export interface ReportExporter {
  shareCsv(file: CsvFile): Promise<void>;
  sharePdf(file: PdfFile): Promise<void>;
  /** Deletes every exported file, since exports contain student names. */
  clearCache(): Promise<void>;
}
