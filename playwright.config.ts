import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const VITE_OPTIONS = `--config dev/vite.config.mts --outDir ../build/preview-${PREVIEW_PORT}`;

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(directory => ['chromium', 'chromium-browser'].map(name => join(directory, name)))
      .find(existsSync);
  if (executablePath === undefined) {
    throw new Error('No "chromium" on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts' },
  ],
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromium() },
    timezoneId: 'UTC',
    viewport: { width: 1180, height: 820 },
  },
  webServer: {
    command: `vite build ${VITE_OPTIONS} --logLevel error && vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT} --strictPort`,
    port: PREVIEW_PORT,
    timeout: 180_000,
  },
});
