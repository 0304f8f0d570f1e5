import type { Page } from '@playwright/test';
import type { PageSize } from '../src/domain/reports/htmlPage';

const POINTS_PER_INCH = 72;

export async function countPrintedPages(page: Page, { width, height }: PageSize) {
  const pdf = await page.pdf({
    width: `${width / POINTS_PER_INCH}in`,
    height: `${height / POINTS_PER_INCH}in`,
  });
  // Chromium writes each page object uncompressed.
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}
