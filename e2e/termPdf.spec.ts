import { expect, test } from '@playwright/test';
import { mapZones } from '../src/domain/zones';
import { renderStudentHtml } from '../src/reports/studentHtml';
import { renderTermHtml } from '../src/reports/termHtml';
import { FORMATTERS } from '../test/support/sessionReport';
import {
  buildStudentReports,
  buildTermReport,
  createDailySessions,
  createTestPlan,
  REPORT_PERIOD,
  type EndedSessionSeed,
  type TermClassSeed,
} from '../test/support/termReport';
import { testPageFit } from './pageFit';

const SOURCES = ['strap', 'observed', 'pulseCheck'] as const;
const PERIOD = { ...REPORT_PERIOD, name: 'Michaelmas and Summer Semester' };
const HEADING = {
  schoolName: 'Westminster and Hammersmith Community Middle School Academy',
  teacherName: 'Ms Margaret Wojciechowska-Featherstone',
};

/** Names have their maximum length, and the sessions use every source and `schemeCount` schemes. */
function createClasses(
  classCount: number,
  sessionCount: number,
  schemeCount: number,
): TermClassSeed[] {
  const sessions = createDailySessions(sessionCount).map((session, index): EndedSessionSeed => ({
    ...session,
    measuredMinutes: index % 11 === 10 ? 30 : 39,
    plan: createTestPlan(`Wednesday Morning Mixed Games Plan ${index % 9}`),
    source: SOURCES[index % SOURCES.length],
    settings: { thresholds: [50 - Math.floor((index * schemeCount) / sessionCount), 60, 70, 85] },
  }));
  return Array.from({ length: classCount }, (_, classIndex) => ({
    name: `Year 10 Wednesday Morning Mixed Games and Athletics Group ${10 + classIndex}`,
    zoneNames: mapZones(zone => `Maximum WW ${zone}`),
    sessions: sessions.filter((_session, index) => index % classCount === classIndex),
  }));
}

const CLASSES_BY_TITLE = {
  '1 lesson': createClasses(1, 1, 1),
  '11 lessons of one class': createClasses(1, 11, 1),
  'three years of one class': createClasses(1, 1080, 3),
  '12 classes and 400 lessons': createClasses(12, 400, 3),
  '40 classes and 15 zone schemes': createClasses(40, 400, 15),
};

for (const [title, classes] of Object.entries(CLASSES_BY_TITLE)) {
  test.describe(`the term report of ${title}`, () => {
    test.beforeEach(({ page }) => {
      const report = buildTermReport(...classes);
      const comparedReport = { ...report, period: PERIOD, previousSessions: report.sessions };
      return page.setContent(renderTermHtml(comparedReport, HEADING, FORMATTERS));
    });

    testPageFit();
  });
}

test.describe("the parents' pages of 60 children with 180 lessons", () => {
  const studentNames = Array.from(
    { length: 60 },
    (_, index) => `Wilhelmina${10 + index} Wojciechowska-Featherstones`,
  );

  test.beforeEach(({ page }) => {
    const classes = createClasses(1, 180, 3).map(seed => ({ ...seed, studentNames }));
    return page.setContent(
      renderStudentHtml(buildStudentReports(...classes), PERIOD, HEADING, FORMATTERS),
    );
  });

  testPageFit(60);

  test('name one child each', async ({ page }) => {
    const pageTexts = await page.locator('article').allTextContents();

    expect(pageTexts.map(text => [...new Set(text.match(/Wilhelmina\d+/g))])).toEqual(
      studentNames.map(name => [name.split(' ')[0]]),
    );
  });
});
