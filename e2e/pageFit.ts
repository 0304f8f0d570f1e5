import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { formatCount } from '../src/utils/format';

/** The width of A4 and the height of Letter on iOS, in CSS pixels. Chromium's pages are larger. */
const WEBKIT_PAGE_SIZE = { width: 744, height: 990 };

/** Arimo has Helvetica's widths. Without it, the result would depend on the computer's fonts. */
async function loadReportFont(page: Page) {
  for (const weight of [400, 700]) {
    const path = require.resolve(`@fontsource/arimo/files/arimo-latin-${weight}-normal.woff2`);
    const source = `url(data:font/woff2;base64,${readFileSync(path, 'base64')})`;
    await page.addStyleTag({
      content: `@font-face { font-family: 'Helvetica Neue'; font-weight: ${weight}; src: ${source} }`,
    });
    await page.evaluate(font => document.fonts.load(font), `${weight} 1em 'Helvetica Neue'`);
  }
}

/** Declares the tests that the report in `page` has `pageCount` pages. A `beforeEach` loads it. */
export function testPageFit(pageCount = 1) {
  test.beforeEach(({ page }) => loadReportFont(page));

  for (const format of ['A4', 'Letter']) {
    test(`is ${formatCount(pageCount, 'page')} on ${format}`, async ({ page }, testInfo) => {
      const pdf = await page.pdf({ format, path: testInfo.outputPath('report.pdf') });

      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(pageCount);
    });
  }

  test("fits iOS's page", async ({ page }) => {
    await page.setViewportSize(WEBKIT_PAGE_SIZE);

    await expect(page.locator('footer').first()).toBeInViewport({ ratio: 1 });
  });
}
