import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from '../fixtures';
import type { ScreenVisitor } from './ScreenVisitor';

export async function visitStrapCheck(page: Page, _className: string, visitScreen: ScreenVisitor) {
  await openTab(page, 'Straps');
  await pressButton(page, 'Strap check');
  await visitScreen('strap-check-start');

  await pressButton(page, 'Start check');
  await expect(page.getByText('Every 1 s').first()).toBeVisible();
  await visitScreen('strap-check-running');

  await page.clock.runFor(60_000);
  await expect(page.getByRole('button', { name: 'Share details' })).toBeVisible();
  await visitScreen('strap-check');
}
