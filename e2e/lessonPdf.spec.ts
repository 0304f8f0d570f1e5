import { expect, test } from '@playwright/test';
import type { Sample } from '../src/domain/session/sample';
import { renderSessionHtml } from '../src/reports/sessionHtml';
import {
  buildSessionReport,
  createObservation,
  createReadings,
  FORMATTERS,
} from '../test/support/sessionReport';
import { testPageFit } from './pageFit';

const SAMPLES: Sample[] = [
  ...createReadings({ 0: 150 }),
  createObservation(60, 3),
  { t: 400_000, source: 'pulseCheck', zone: 2 },
];

/** Distinct names of 40 characters. */
function createNames(count: number) {
  return Array.from(
    { length: count },
    (_, index) => `MAEVE WOJCIECHOWSKA-FEATHERSTONEHAUGH ${index + 10}`,
  );
}

/** A report in which every other name and the number of segments are also at their limits. */
function renderFullReport(names: string[]) {
  const report = buildSessionReport({
    name: 'Year 9 Wednesday Mixed Fitness and Wellbeing Group Main Hall',
    zoneNames: ['Warming down', 'Getting warm', 'Moving along', 'Working hard', 'Maximum push'],
    segments: Array(12).fill({ id: 'games', name: 'Small-sided games and warm-ups', minutes: 3 }),
    seconds: 2400,
    students: names.map(displayName => ({ displayName, samples: SAMPLES })),
  });
  return renderSessionHtml(report, FORMATTERS);
}

// The largest class for each of the three layouts.
for (const studentCount of [18, 30, 60]) {
  test.describe(`the report of ${studentCount} students with 40-character names`, () => {
    const names = createNames(studentCount);

    test.beforeEach(({ page }) => page.setContent(renderFullReport(names)));

    testPageFit();

    test('has every name in full', async ({ page }) => {
      const unclippedNames = await page
        .locator('td:first-child')
        .evaluateAll(cells =>
          cells.filter(cell => cell.scrollWidth <= cell.clientWidth).map(cell => cell.textContent),
        );

      expect(unclippedNames).toEqual(names);
    });
  });
}

test('a name with markup, quotes or emoji stays text', async ({ page }) => {
  const names = ['"Al", O\'Neil & co', '<b>x</b>', '=1+1', 'a/b', 'Zoë 🏃'];

  await page.setContent(renderFullReport(names));

  await expect(page.locator('td:first-child')).toHaveText(names);
});
