import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { createNativeReportExporter } from '../../src/services/reportExport/createNativeReportExporter';
import { files, resetFileSystem } from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CSV_FILE = { baseName: '7B lesson', csv: 'Name\r\nAna Ruiz' };
const PDF_FILE = {
  baseName: '7B lesson',
  html: '<p>Ana Ruiz</p>',
  pageSize: { width: 595, height: 842 },
};

const exporter = createNativeReportExporter();

/** Behaves as on Android: rejects a concurrent call and appends digits to the file name. */
function createFakeConverter(): typeof generatePDF {
  let isConverting = false;
  return async ({ html, fileName }) => {
    if (isConverting) {
      throw new Error('CONVERSION_IN_PROGRESS');
    }
    isConverting = true;
    await jest.advanceTimersByTimeAsync(500);
    isConverting = false;
    const filePath = `/tmp/${fileName}4815.pdf`;
    files.set(filePath, html);
    return { filePath };
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(generatePDF).mockImplementation(createFakeConverter());
  resetFileSystem();
});

describe('shareCsv', () => {
  test('shares the file without failing on cancel', async () => {
    await exporter.shareCsv(CSV_FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/exports/7B%20lesson.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('keeps "#", "%" and emoji in the file name', async () => {
    await exporter.shareCsv({ ...CSV_FILE, baseName: '#1 100% 🏃' });

    expect([...files.keys()]).toEqual(['/cache/exports/#1 100% 🏃.csv']);
  });

  test('percent-encodes the file URL', async () => {
    await exporter.shareCsv({ ...CSV_FILE, baseName: '#1 100% 🏃' });

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'file:///cache/exports/%231%20100%25%20%F0%9F%8F%83.csv' }),
    );
  });

  test('replaces an earlier export with the same name', async () => {
    await exporter.shareCsv(CSV_FILE);
    await exporter.shareCsv({ ...CSV_FILE, csv: 'Name\r\nLeo Park' });

    expect([...files]).toEqual([['/cache/exports/7B lesson.csv', 'Name\r\nLeo Park']]);
  });
});

describe('sharePdf', () => {
  test('converts to a white page of the given size, under a neutral name', async () => {
    await exporter.sharePdf(PDF_FILE);

    expect(generatePDF).toHaveBeenCalledWith({
      html: '<p>Ana Ruiz</p>',
      fileName: expect.stringMatching(/^rallybeat-export-[\w-]+$/),
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
      padding: 0,
    });
  });

  test('shares the file under its base name', async () => {
    await exporter.sharePdf(PDF_FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/exports/7B%20lesson.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('serializes concurrent conversions', async () => {
    await Promise.all([
      exporter.sharePdf(PDF_FILE),
      exporter.sharePdf({ ...PDF_FILE, baseName: '8A lesson' }),
    ]);

    expect(Share.open).toHaveBeenCalledTimes(2);
  });

  test('a conversion that never settles times out after 35 s', async () => {
    jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));
    const errorName = exporter.sharePdf(PDF_FILE).catch((error: Error) => error.name);

    await jest.advanceTimersByTimeAsync(35_000);

    expect(await errorName).toBe('TimeoutError');
  });

  test('a conversion that timed out does not block the next', async () => {
    jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));
    await Promise.allSettled([exporter.sharePdf(PDF_FILE), jest.advanceTimersByTimeAsync(35_000)]);

    await exporter.sharePdf(PDF_FILE);

    expect(Share.open).toHaveBeenCalledTimes(1);
  });

  test('a failed conversion does not block the next', async () => {
    jest.mocked(generatePDF).mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
    await expect(exporter.sharePdf(PDF_FILE)).rejects.toThrow('PDF_WRITE_FAILED');

    await exporter.sharePdf(PDF_FILE);

    expect(Share.open).toHaveBeenCalledTimes(1);
  });
});

describe('clearCache', () => {
  test('deletes every shared file', async () => {
    await exporter.shareCsv(CSV_FILE);
    await exporter.sharePdf(PDF_FILE);

    await exporter.clearCache();

    expect([...files.keys()]).toEqual([]);
  });

  test('deletes the temporary file of an interrupted export', async () => {
    files.set('/tmp/rallybeat-export-a1.pdf', '<p>Ana Ruiz</p>');

    await exporter.clearCache();

    expect([...files.keys()]).toEqual([]);
  });

  test('keeps unrelated temporary files', async () => {
    files.set('/tmp/webview.lock', '');

    await exporter.clearCache();

    expect([...files.keys()]).toEqual(['/tmp/webview.lock']);
  });

  test('resolves when nothing was exported', async () => {
    await expect(exporter.clearCache()).resolves.toBeUndefined();
  });
});
