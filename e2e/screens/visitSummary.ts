import { expect, pressButton, tapControl } from '../fixtures';
import { openSummary } from '../summarySteps';
import type { ScreenVisitor } from './ScreenVisitor';
export async function visitSummary(page: Page, className: string, visitScreen: ScreenVisitor) {
  await openSummary(page, className);
  await pressButton(page, 'Correct lesson');
  await visitScreen('correct-lesson');

  await pressButton(page, 'Change end time');
  await page.getByLabel('Lesson length in minutes').fill('35');
  await visitScreen('change-end-time');
  await pressButton(page, 'Save');

  await pressButton(page, /^Ana Ruiz,/);
  await pressButton(page, 'Swap readings');
  await tapControl(page.getByRole('checkbox', { name: /^Ben Okafor/ }));
  await visitScreen('swap-readings');
  await pressButton(page, 'Swap');

  await tapControl(page.getByRole('radio', { name: 'Sitting out' }));
  await page.getByLabel('Minutes into the lesson').fill('25');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Change: Sitting out from/ })).toBeVisible();
  await visitScreen('student-corrections');
  await pressButton(page, 'Close');
  await visitScreen('corrected-summary');
}
