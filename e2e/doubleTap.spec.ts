import { doubleTapControl, expect, loadSamples, openTab, pressButton, test } from './fixtures';
import { VIEWPORTS } from './viewports';

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on a ${device}, a double tap`, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) => loadSamples(page));

    test('on Delete in Edit student leaves the confirmation open', async ({ page }) => {
      await pressButton(page, /^7B ·/);
      await pressButton(page, /^Ana Ruiz/);

      await doubleTapControl(page.getByRole('button', { name: 'Delete', exact: true }));

      await expect(page.getByText('Delete Ana Ruiz?')).toBeVisible();
    });

    test('on Strap in Edit student takes no strap', async ({ page }) => {
      await pressButton(page, /^7B ·/);
      await pressButton(page, /^Ana Ruiz/);

      await doubleTapControl(page.getByRole('button', { name: 'Change strap' }));

      await expect(page.getByText('Strap for Ana Ruiz')).toBeVisible();
    });

    test('on a switch toggles it once', async ({ page }) => {
      await openTab(page, 'Settings');
      const alertSwitch = page.getByRole('switch').first();

      await doubleTapControl(alertSwitch);

      await expect(alertSwitch).not.toBeChecked();
    });
  });
}
