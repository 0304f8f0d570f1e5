import type { Page } from '@playwright/test';
import { pressButton, tapControl } from '../fixtures';
import type { ScreenVisitor } from './ScreenVisitor';

export async function visitPlans(page: Page, className: string, visitScreen: ScreenVisitor) {
  await pressButton(page, new RegExp(`^Plan for ${className}:`));
  await pressButton(page, 'New plan');
  await tapControl(page.getByRole('radio', { name: /^Fitness circuits/ }).last());
  await visitScreen('new-plan');
  await pressButton(page, 'Create plan');
  await visitScreen('lesson-plans');
  await pressButton(page, /^Edit Circuits/);
  await visitScreen('intervals');
}
