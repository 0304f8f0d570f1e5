import { readFileSync } from 'node:fs';
import { expect, pressButton, loadSamples, test } from './fixtures';
import { openSummary } from './summarySteps';

test("in Germany, a lesson's CSV has semicolons and decimal commas", async ({ page }) => {
  await loadSamples(page);
  await Promise.all([page.waitForEvent('load'), page.getByLabel('Region').selectOption('DE')]);
  await openSummary(page, '7B');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);

  expect(readFileSync(await download.path(), 'utf8')).toMatch(/^Ana Ruiz(;\d+,\d){6};strap$/m);
});
