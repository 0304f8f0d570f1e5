import type { Page } from '@playwright/test';
import { expect, openTeacherControls, pressButton, tapControl } from '../fixtures';
import type { ScreenVisitor } from './ScreenVisitor';

export async function visitGetReady(page: Page, className: string, visitScreen: ScreenVisitor) {
  await pressButton(page, `Get ready for ${className}`);
  await expect(page.getByText('Ready', { exact: true }).first()).toBeVisible();
  await visitScreen('get-ready');

  await pressButton(page, /, Blue 02, Ready/);
  await tapControl(page.getByRole('radio', { name: 'Absent' }));
  await pressButton(page, /, Blue 02 is free, Absent/);
  await visitScreen('get-ready-student');

  await pressButton(page, 'Lend for today');
  await visitScreen('lend-strap');

  await tapControl(page.getByRole('radiogroup', { name: 'Classmates' }).getByRole('radio').first());
  await pressButton(page, /, Blue 01, Ready/);
  await pressButton(page, 'Change strap');
  await visitScreen('change-strap');

  await pressButton(page, 'Mark as own strap');
  await pressButton(page, 'Show on wall');
  await visitScreen('wall-strap-list');

  await openTeacherControls(page);
  await visitScreen('wall-strap-list-controls');
}
