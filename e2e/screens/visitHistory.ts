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
  await expect(page.getByText('Active minutes in each lesson')).toBeVisible();
  await visitScreen('student-history');
  await tapControl(page.getByRole('button', { name: /% active/ }).first());
  await expect(page.getByText(/^Heart rate in bpm/)).toBeVisible();
  await visitScreen('student-lesson');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Done');
  await pressButton(page, 'Term report');
  await expect(page.getByText('MVPA share per lesson')).toBeVisible();
  await expect(page.getByText(/^Met target in/).first()).toBeVisible();
  await visitScreen('term-report');
  await tapControl(page.getByRole('radio', { name: 'By plan' }));
  await visitScreen('term-plans');
  await pressButton(page, 'Edit Semester 1');
  await visitScreen('edit-term');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'School and teacher');
  await visitScreen('school-and-teacher');
}
