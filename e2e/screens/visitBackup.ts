import type { Page } from '@playwright/test';
import { chooseFile, downloadFile, enterRecoveryCode, readRecoveryCode } from '../backupActions';
import { expect, openTab, pressButton } from '../fixtures';
import type { ScreenVisitor } from './ScreenVisitor';

export async function visitBackup(page: Page, _className: string, visitScreen: ScreenVisitor) {
  await pressButton(page, 'Back up now');
  const recoveryCode = await readRecoveryCode(page);
  await visitScreen('recovery-code');
  await pressButton(page, "I've noted it");
  await expect(page.getByText('Save your backup')).toBeVisible();
  await visitScreen('backup-ready');
  const backupFile = await downloadFile(page, 'Save file');

  await openTab(page, 'Settings');
  await pressButton(page, /^Restore from a backup/);
  await chooseFile(page, { ...backupFile, buffer: backupFile.buffer.subarray(0, 1000) });
  await expect(page.getByText(/^That file is incomplete/)).toBeVisible();
  await visitScreen('restore-refused');
  await chooseFile(page, backupFile);
  await expect(page.getByText('Enter the recovery code')).toBeVisible();
  await visitScreen('restore-code');
  await enterRecoveryCode(page, recoveryCode);
  await page.getByLabel('Type REPLACE to confirm').fill('replace');
  await visitScreen('restore-confirmation');
  await pressButton(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await visitScreen('restored');
}
