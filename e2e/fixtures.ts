import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

export { expect };

const DOUBLE_TAP_MS = 400;
const PAUSE_MARGIN_MS = 2_000;

const tapCounts = new WeakMap<Page, number>();

/** Every test fails if the page logs an error or throws. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errors: string[] = [];
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', error => errors.push(error.message));
    await page.clock.install({ time: '2027-01-08T10:05:00Z' });
    await page.goto('/');
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** A dialog is rendered last, and its button can repeat the name of the one that opened it. */
export async function pressButton(page: Page, name: string | RegExp) {
  await tapControl(page.getByRole('button', { name, exact: true }).last());
}

/** One deliberate tap: it comes after the double-tap guard of the previous one has expired. */
export async function tapControl(control: Locator) {
  const page = control.page();
  await waitForFadeOut(page);
  await page.clock.fastForward(DOUBLE_TAP_MS);
  await control.click();
  tapCounts.set(page, getTapCount(page) + 1);
}

/** The number of `tapControl` calls on `page` so far. */
export function getTapCount(page: Page) {
  return tapCounts.get(page) ?? 0;
}

/** Two taps on one point, with whatever the first one opens rendered between them. */
export async function doubleTapControl(
  control: Locator,
  intervalMs = 150,
  position?: { x: number; y: number },
) {
  await waitForFadeOut(control.page());
  await control.hover({ position });
  await doubleTapAtPointer(control.page(), intervalMs);
}

/** With `secondControl`, the second tap is on that control instead of the same point. */
export async function doubleTapAtPointer(page: Page, intervalMs = 150, secondControl?: Locator) {
  await page.clock.fastForward(DOUBLE_TAP_MS);
  // The page's clock stands still, so that a busy machine cannot lengthen the interval.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_MARGIN_MS);
  for (let index = 0; index < 2; index += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(intervalMs);
    await page.waitForTimeout(intervalMs);
    await secondControl?.hover();
  }
  await page.clock.resume();
}

export async function openTab(page: Page, name: string) {
  await tapControl(page.getByRole('tab', { name }));
}

export async function loadSamples(page: Page) {
  await pressButton(page, 'Load samples');
  await expect(page.getByText('7B · 30 students')).toBeVisible({ timeout: 60_000 });
}

export async function openTeacherControls(page: Page) {
  await page.getByText(/^Press and hold/).hover();
  await page.mouse.down();
  await expect(page.getByText('Teacher controls', { exact: true })).toBeVisible();
  await page.mouse.up();
}

/** Waits until no dialog is fading. The pulsing rings never finish, so they are ignored. */
export async function waitForTransitions(page: Page) {
  await page.waitForFunction(
    () =>
      // The modal gets its role at the end of its fade-in.
      document.querySelector('[aria-modal]:not([role])') === null &&
      document.getAnimations().every(({ effect }) => effect?.getTiming().iterations === Infinity),
  );
}

/** A dialog that is opened during a fade-out appears only after it. */
async function waitForFadeOut(page: Page) {
  await page.waitForFunction(() => {
    const modal = document.querySelector('[aria-modal]');
    return modal === null || getComputedStyle(modal).pointerEvents !== 'none';
  });
}
