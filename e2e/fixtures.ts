import { test as baseTest, expect, type Page } from '@playwright/test';

export { expect };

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
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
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
  await page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect?.getTiming().iterations === Infinity),
  );
}
