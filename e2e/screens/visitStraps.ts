import type { Page } from '@playwright/test';
import { expect, openTab, tapControl } from '../fixtures';
import type { ScreenVisitor } from './ScreenVisitor';

export async function visitStraps(page: Page, className: string, visitScreen: ScreenVisitor) {
  await openTab(page, 'Straps');
  await tapControl(page.getByRole('radio', { name: className }));
  await expect(page.getByText(/\d+ bpm/).first()).toBeVisible();
  await visitScreen('strap-list');
  await tapControl(page.getByText('Blue 02').first());
  await visitScreen('straps');
}
