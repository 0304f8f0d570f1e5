import type { Page } from '@playwright/test';
import { expect, openTab, pressButton, tapControl } from '../fixtures';
import type { ScreenVisitor } from './ScreenVisitor';

export async function visitHistory(page: Page, className: string, visitScreen: ScreenVisitor) {
  await openTab(page, 'History');
  const sessionRow = page.getByRole('button', { name: new RegExp(`^${className}.*MVPA`) }).first();
  await expect(sessionRow).toBeVisible();
  await visitScreen('history');
  await tapControl(sessionRow);
  await expect(page.getByText('How the lesson went')).toBeVisible();
  await visitScreen('summary');
  await pressButton(page, /^Ana Ruiz/);
  await visitScreen('student-curve');
  await pressButton(page, /^All lessons/);
  await expect(page.getByText('MVPA minutes per lesson')).toBeVisible();
  await visitScreen('student-history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Done');
  await pressButton(page, 'Term report');
  await expect(page.getByText('MVPA share per lesson')).toBeVisible();
  await visitScreen('term-report');
}
