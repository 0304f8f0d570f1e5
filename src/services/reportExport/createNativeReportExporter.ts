import pTimeout from 'p-timeout';
import * as fs from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { createId } from '../../utils/createId';
import { TaskQueue } from '../../utils/TaskQueue';
import { deleteIfExists, getFileUrl } from '../nativeFiles';
import type { PdfFile, ReportExporter } from './ReportExporter';

/** On Android, the cache directory is the only private one that the share FileProvider serves. */
const EXPORT_DIRECTORY = `${fs.CachesDirectoryPath}/exports`;

/**
 * A file is written to `fs.TemporaryDirectoryPath` under this prefix, then moved to its final name.
 * On Android, `fs.writeFile` parses its path as a URI, which corrupts "#", "?" and "%", and
 * `generatePDF` logs its file name and appends random digits to it.
 */
const TEMPORARY_FILE_PREFIX = 'rallybeat-export';

/**
 * On iOS, `generatePDF` never settles after a failed load, and its next call replaces that
 * conversion. On Android it rejects new calls until its own timeout of 30 s, so this one is longer.
 */
const CONVERSION_TIMEOUT_MS = 35_000;

/** Resolves to the path of a temporary file. */
async function writeCsv(csv: string): Promise<string> {
  const path = `${fs.TemporaryDirectoryPath}/${TEMPORARY_FILE_PREFIX}-${createId()}.csv`;
  await fs.writeFile(path, csv, 'utf8');
  return path;
}

/** Resolves to the path of a temporary file. */
async function writePdf({ html, pageSize }: PdfFile): Promise<string> {
  const { filePath } = await generatePDF({
    html,
    fileName: `${TEMPORARY_FILE_PREFIX}-${createId()}`,
    width: pageSize.width,
    height: pageSize.height,
    // The iOS defaults are a grey page and 10 points of padding. Android has neither.
    bgColor: '#FFFFFF',
    padding: 0,
  });
  return filePath;
}

/** Keeps the file afterwards: on Android, the receiving app reads it after the sheet closes. */
async function shareFile(temporaryPath: string, fileName: string, mimeType: string): Promise<void> {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await fs.mkdir(EXPORT_DIRECTORY);
  // On iOS, `fs.moveFile` rejects when the destination exists.
  await deleteIfExists(path);
  await fs.moveFile(temporaryPath, path);
  await Share.open({ url: getFileUrl(path), type: mimeType, failOnCancel: false });
}

/** A failed or interrupted export leaves its temporary file behind. */
async function deleteTemporaryFiles(): Promise<void> {
  const entries = await fs.readDir(fs.TemporaryDirectoryPath);
  const temporaryFiles = entries.filter(entry => entry.name.startsWith(TEMPORARY_FILE_PREFIX));
  await Promise.all(temporaryFiles.map(file => deleteIfExists(file.path)));
}

export function createNativeReportExporter(): ReportExporter {
  // `generatePDF` supports one conversion at a time.
  const conversionQueue = new TaskQueue();

  return {
    async shareCsv({ baseName, csv }) {
      await shareFile(await writeCsv(csv), `${baseName}.csv`, 'text/csv');
    },
    async sharePdf(file) {
      const temporaryPath = await conversionQueue.runTask(() =>
        pTimeout(writePdf(file), { milliseconds: CONVERSION_TIMEOUT_MS }),
      );
      await shareFile(temporaryPath, `${file.baseName}.pdf`, 'application/pdf');
    },
    async clearCache() {
      await deleteIfExists(EXPORT_DIRECTORY);
      await deleteTemporaryFiles();
    },
  };
}
