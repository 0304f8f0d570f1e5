import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pressButton } from './fixtures';

export interface DownloadedFile {
  name: string;
  buffer: Buffer;
}

export async function downloadFile(page: Page, buttonName: string): Promise<DownloadedFile> {
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function chooseFile(page: Page, file: DownloadedFile) {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (await pendingChooser).setFiles({ ...file, mimeType: 'application/zip' });
}

export function readRecoveryCode(page: Page) {
  return page.getByText(/^(\w{4}[-\s]){5}\w{4}$/).innerText();
}

export async function enterRecoveryCode(page: Page, recoveryCode: string) {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await pressButton(page, 'Continue');
}
