import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../fixtures';
import type { ScreenVisitor } from './ScreenVisitor';

export async function visitSettings(page: Page, _className: string, visitScreen: ScreenVisitor) {
  await page.getByLabel('Subscribed').dispatchEvent('click');
  await openTab(page, 'Settings');
  await visitScreen('settings');
  await pressButton(page, /^Get Pro/);
  await visitScreen('paywall');
  await pressButton(page, 'Not now');
  await pressButton(page, /^Privacy/);
  await visitScreen('privacy');
}
