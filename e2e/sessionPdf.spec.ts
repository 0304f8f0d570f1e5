import { expect, test } from '@playwright/test';
import {
  correctEndTime,
  correctSittingOutStart,
  setCorrections,
} from '../src/domain/session/corrections';
import type { Sample } from '../src/domain/session/sample';
import { buildSessionHtml, createObservation, createReadings } from '../test/support/sessionReport';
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
  return buildSessionHtml({
    name: 'Year 9 Wednesday Mixed Fitness and Wellbeing Group Main Hall',
    zoneNames: ['Warming down', 'Getting warm', 'Moving along', 'Working hard', 'Maximum push'],
    segments: Array(12).fill({
      id: 'games',
      name: 'Small-sided games and warm-ups',
      minutes: 3,
      target: { minZone: 3, maxZone: 4 },
    }),
    seconds: 2400,
    students: names.map(displayName => ({ displayName, samples: SAMPLES })),
    correctors: [
      recording => correctEndTime(recording, 2_340_000),
      recording => correctSittingOutStart(recording, 'student-3', 600_000),
      recording =>
        setCorrections(recording, [
          { type: 'swap', studentIds: ['student-0', 'student-1'] },
          { type: 'exclusion', studentIds: ['student-2'] },
        ]),
    ],
  });
}

// The largest class for each of the three layouts.
for (const studentCount of [26, 40, 60]) {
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

test.describe('the report of 34 students for A4', () => {
  test.use({ viewport: { width: 744, height: 1052 } });
  test.beforeEach(({ page }) =>
    page.setContent(
      buildSessionHtml({ seconds: 2400, students: Array(34).fill({ samples: SAMPLES }) }, 'GB'),
    ),
  );

  test("ends 16 pixels above the bottom of iOS's page", async ({ page }) => {
    const { y, height } = (await page.locator('footer').boundingBox())!;

    expect(Math.round(y + height)).toBe(1036);
  });

  test('has names in the size of body text', async ({ page }) => {
    await expect(page.getByText('Student 34')).toHaveCSS('font-size', '11px');
  });
});

test('a name with markup, quotes or emoji stays text', async ({ page }) => {
  const names = ['"Al", O\'Neil & co', '<b>x</b>', '=1+1', 'a/b', 'Zoë 🏃'];

  await page.setContent(renderFullReport(names));

  await expect(page.locator('td:first-child')).toHaveText(names);
});
