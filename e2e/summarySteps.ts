import { expect, openTab, tapControl } from './fixtures';
/** Opens the summary of the newest session of `className`. */
export async function openSummary(page: Page, className: string) {
  await openTab(page, 'History');
  await tapControl(page.getByRole('button', { name: new RegExp(`^${className}.*MVPA`) }).first());
  await expect(page.getByRole('img', { name: "The class's zone mix over time" })).toBeVisible();
}
