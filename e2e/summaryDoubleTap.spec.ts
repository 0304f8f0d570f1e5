import { doubleTapControl, expect, loadSamples, pressButton, tapControl, test } from './fixtures';
import { openSummary } from './summarySteps';
import { VIEWPORTS } from './viewports';

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on a ${device}'s summary, a double tap`, () => {
    test.use({ viewport });
    test.beforeEach(async ({ page }) => {
      await loadSamples(page);
      await openSummary(page, '7B');
    });

    test('on a row where "Absent" then appears marks nobody absent', async ({ page }) => {
      const row = page.getByRole('button', { name: /^Ana Ruiz,/ });
      await tapControl(row);
      const absentBox = (await page.getByRole('radio', { name: 'Absent' }).boundingBox())!;
      await pressButton(page, 'Close');
      await row.hover();
      await page.mouse.wheel(0, (await row.boundingBox())!.y - absentBox.y);
      await expect
        .poll(async () => Math.abs((await row.boundingBox())!.y - absentBox.y))
        .toBeLessThan(2);
      const position = { x: absentBox.x + 20 - (await row.boundingBox())!.x, y: 20 };

      await doubleTapControl(row, 150, position);

      await expect(page.getByRole('radio', { name: 'Present' })).toBeChecked();
    });

    test('on Swap swaps once', async ({ page }) => {
      await pressButton(page, /^Ana Ruiz,/);
      await pressButton(page, 'Swap readings');
      await tapControl(page.getByRole('checkbox', { name: /^Ben Okafor/ }));

      await doubleTapControl(page.getByRole('button', { name: 'Swap', exact: true }));

      await expect(page.getByRole('dialog').getByText(/^Readings swapped:/)).toHaveCount(1);
    });

    test('on Undo reverses one of two corrections', async ({ page }) => {
      for (const name of [/^Ana Ruiz,/, /^Ben Okafor,/]) {
        await pressButton(page, 'Correct lesson');
        await pressButton(page, 'Set readings aside');
        await tapControl(page.getByRole('radio', { name }));
        await pressButton(page, 'Set aside');
      }
      const notices = page.getByText(/^Readings set aside:/);
      await expect(notices).toHaveCount(2);

      await doubleTapControl(page.getByRole('button', { name: /^Undo:/ }).first());

      await expect(notices).toHaveText(['Readings set aside: Ben Okafor']);
    });
  });
}
