import { expect, loadSamples, openTab, tapControl, test } from './fixtures';

test("a tab's content ends just above a toast", async ({ page }) => {
  await loadSamples(page);
  await openTab(page, 'Straps');
  await tapControl(page.getByRole('radio', { name: '7B' }));
  await tapControl(page.getByText('Blue 01').first());

  await tapControl(page.getByText('Ben Okafor').last());

  const undoBox = (await page.getByRole('button', { name: 'Undo' }).boundingBox())!;
  const lastControlBox = (await page.getByRole('button', { name: /^Forget/ }).boundingBox())!;
  const gap = undoBox.y - (lastControlBox.y + lastControlBox.height);
  expect(gap).toBeGreaterThan(0);
  expect(gap).toBeLessThan(44);
});
