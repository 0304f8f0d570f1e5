import type { Page } from '@playwright/test';
import { chooseFile, downloadFile, enterRecoveryCode, readRecoveryCode } from './backupActions';
import {
  expect,
  getTapCount,
  loadSamples,
  openTab,
  pressButton,
  tapControl,
  test,
} from './fixtures';

/** The tap on the file, in the system's picker. */
const PICKER_TAP_COUNT = 1;

/** The CSV of 7B's latest lesson, and that of the term report. */
async function exportReports(page: Page) {
  await openTab(page, 'History');
  await tapControl(page.getByRole('button', { name: /^7B.*MVPA/ }).first());
  const sessionFile = await downloadFile(page, 'Export CSV');
  await pressButton(page, 'Done');
  await pressButton(page, 'Term report');
  const termFile = await downloadFile(page, 'Export CSV');
  await pressButton(page, 'Back');
  return [sessionFile, termFile].map(({ buffer }) => buffer.toString());
}

test('a backup of the samples restores on a fresh install with identical exports', async ({
  page,
}) => {
  await loadSamples(page);
  const reports = await exportReports(page);
  expect(reports).toEqual([
    expect.stringContaining('Ana Ruiz'),
    expect.stringContaining('Ana Ruiz'),
  ]);

  await openTab(page, 'Settings');
  await pressButton(page, /^Back up/);
  const recoveryCode = await readRecoveryCode(page);
  await pressButton(page, "I've noted it");
  const backupFile = await downloadFile(page, 'Save file');
  await expect(page.getByText('Last backup: 8 Jan 2027')).toBeVisible();

  await pressButton(page, 'Fresh install');
  await expect(page.getByText('Create your first class')).toBeVisible();
  const initialTapCount = getTapCount(page);
  await pressButton(page, 'Restore from a backup');
  await chooseFile(page, backupFile);
  await enterRecoveryCode(page, recoveryCode.toLowerCase());
  await pressButton(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(getTapCount(page) - initialTapCount + PICKER_TAP_COUNT).toBe(5);

  await page.reload();
  expect(await exportReports(page)).toEqual(reports);
});
