import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  expect,
  getTapCount,
  loadSamples,
  openTab,
  pressButton,
  tapControl,
  test,
} from './fixtures';

/** In the samples, she is in 8D, with four lessons. */
const STUDENT_NAME = 'Ana Murray';

async function selectOption(page: Page, name: string | RegExp) {
  await tapControl(page.getByRole('radio', { name }).last());
}

async function openTermReport(page: Page, className: string) {
  await openTab(page, 'History');
  await selectOption(page, className);
  await pressButton(page, 'Term report');
  await selectOption(page, 'Semester 1');
}

async function exportCsvLines(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
}

async function exportPageTexts(page: Page, buttonName: string) {
  const popupEvent = page.waitForEvent('popup');
  await pressButton(page, buttonName);
  const popup = await popupEvent;
  await popup.waitForLoadState();
  const pageTexts = await popup.locator('article').allTextContents();
  await popup.close();
  return pageTexts;
}

/** The student's figures on screen and in each export of a class. Ends on the History tab. */
async function readStudentFigures(page: Page, className: string) {
  await openTermReport(page, className);
  const csvLines = await exportCsvLines(page, 'Export CSV');
  const gradeLines = await exportCsvLines(page, 'Grades CSV');
  const classPages = await exportPageTexts(page, "Parents' pages");
  const row = page.getByRole('button', { name: new RegExp(`^${STUDENT_NAME}`) });
  const rowFigures = (await row.innerText()).match(/\d+ of \d+|\d+% MVPA|[\d.]+ min/g);
  await tapControl(row);
  const sentence = await page.getByText(/^Ana reached/).innerText();
  const ownPages = await exportPageTexts(page, 'Export PDF');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  return {
    csvLines: csvLines.filter(line => line.includes(STUDENT_NAME)),
    gradeLines: gradeLines.filter(line => line.includes('Murray,Ana')),
    classPages: classPages.filter(text => text.includes(STUDENT_NAME)),
    rowFigures,
    sentence,
    ownPages,
  };
}

test.beforeEach(({ page }) => loadSamples(page));

test('a student keeps her totals when she moves and her old class is archived', async ({
  page,
}) => {
  const expectedFigures = await readStudentFigures(page, '8D');
  expect(expectedFigures.gradeLines).toEqual(['"=""004501""",Murray,Ana,4,4,100,4']);

  await openTab(page, 'Classes');
  await pressButton(page, 'More for 8D');
  await pressButton(page, 'Move students');
  await selectOption(page, /^8C/);
  await tapControl(page.getByRole('checkbox', { name: STUDENT_NAME }));
  await pressButton(page, 'Move 1 student');
  await pressButton(page, 'More for 8D');
  await pressButton(page, 'Archive');

  expect(await readStudentFigures(page, '8C')).toEqual(expectedFigures);
  expect(await readStudentFigures(page, '8D (archived)')).toEqual(expectedFigures);
  await expect(page.getByLabel(`History of ${STUDENT_NAME}, 8C`)).toBeVisible();
});

test("History reads earlier months until a class's lessons fill the list", async ({ page }) => {
  await openTab(page, 'History');

  await selectOption(page, '7A');

  await expect(page.getByText('November 2026')).toBeAttached();
});

test("on a phone, the term report opens with its class's chip in view", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });

  await openTermReport(page, 'Year 10 Games');

  await expect(page.getByRole('radio', { name: 'Year 10 Games' })).toBeInViewport({ ratio: 1 });
});

test("a class's grades take at most 6 taps from Classes", async ({ page }) => {
  const initialTapCount = getTapCount(page);

  await openTermReport(page, '7B');
  const [, ...studentLines] = await exportCsvLines(page, 'Grades CSV');

  expect(studentLines).toHaveLength(30);
  expect(getTapCount(page) - initialTapCount).toBeLessThanOrEqual(6);
});

test("a class's parents' pages take at most 6 taps from Classes", async ({ page }) => {
  const initialTapCount = getTapCount(page);

  await openTermReport(page, '7B');

  expect(await exportPageTexts(page, "Parents' pages")).toHaveLength(30);
  expect(getTapCount(page) - initialTapCount).toBeLessThanOrEqual(6);
});
