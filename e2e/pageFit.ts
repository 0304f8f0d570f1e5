import { expect, test } from '@playwright/test';

/** The width of A4 and the height of Letter on iOS, in CSS pixels. Chromium's pages are larger. */
const WEBKIT_PAGE_SIZE = { width: 744, height: 990 };

/** Declares the tests that the report in `page` fits one page. A `beforeEach` loads the report. */
export function testPageFit() {
  for (const format of ['A4', 'Letter']) {
    test(`is one page on ${format}`, async ({ page }, testInfo) => {
      const pdf = await page.pdf({ format, path: testInfo.outputPath('report.pdf') });

      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    });
  }

  test("fits iOS's page", async ({ page }) => {
    await page.setViewportSize(WEBKIT_PAGE_SIZE);

    await expect(page.locator('footer')).toBeInViewport({ ratio: 1 });
  });
}
