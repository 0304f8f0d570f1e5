import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, loadSamples, test, waitForTransitions } from './fixtures';
import { SCREEN_SEQUENCES } from './screens';

const DEVICES = {
  'a tablet in the light theme': { viewport: { width: 1180, height: 820 }, colorScheme: 'light' },
  'a phone in the dark theme': { viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
} as const;

async function listViolations(page: Page) {
  await waitForTransitions(page);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .exclude('.control-bar')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

for (const [deviceName, deviceOptions] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use({ ...deviceOptions, contextOptions: { reducedMotion: 'reduce' } });

    test('axe finds no violation on a fresh install', async ({ page }) => {
      await expect(page.getByText('Create your first class')).toBeVisible();

      expect(await listViolations(page)).toEqual([]);
    });

    for (const [sequenceName, openScreens] of Object.entries(SCREEN_SEQUENCES)) {
      test(`axe finds no violation on the ${sequenceName} screens`, async ({ page }) => {
        await loadSamples(page);

        await openScreens(page, '7B', async screenName => {
          expect.soft(await listViolations(page), screenName).toEqual([]);
        });
      });
    }
  });
}
