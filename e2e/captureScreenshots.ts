// Saves every screen to build/screenshots for a visual review. `npm test` does not run it.
import { loadSamples, test, waitForTransitions } from './fixtures';
import { SCREEN_SEQUENCES } from './screens';

const VIEWPORTS = [
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 960, height: 600 },
  { width: 390, height: 844 },
];

const VARIANTS = [
  { colorScheme: 'light', className: '7B' },
  { colorScheme: 'dark', className: 'Year 9 Fitness' },
] as const;

for (const viewport of VIEWPORTS) {
  for (const { colorScheme, className } of VARIANTS) {
    const variantName = `${viewport.width}x${viewport.height}-${colorScheme}`;

    test.describe(variantName, () => {
      test.use({ viewport, colorScheme, contextOptions: { reducedMotion: 'reduce' } });

      for (const [sequenceName, openScreens] of Object.entries(SCREEN_SEQUENCES)) {
        test(sequenceName, async ({ page }) => {
          await loadSamples(page);
          await page.addStyleTag({ content: '.control-bar { display: none }' });
          await openScreens(page, className, async screenName => {
            await waitForTransitions(page);
            await page.screenshot({ path: `build/screenshots/${variantName}/${screenName}.png` });
          });
        });
      }
    });
  }
}
