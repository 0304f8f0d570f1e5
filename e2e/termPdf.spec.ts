import { test } from '@playwright/test';
import { mapZones } from '../src/domain/zones';
import { renderTermHtml } from '../src/reports/termHtml';
import { FORMATTERS } from '../test/support/sessionReport';
import {
  buildTermReport,
  createDailySessions,
  type EndedSessionSeed,
  type TermClassSeed,
} from '../test/support/termReport';
import { testPageFit } from './pageFit';

const SOURCES = ['strap', 'observed', 'pulseCheck'] as const;

/** Names have their maximum length, and the sessions use every source and `schemeCount` schemes. */
function createClasses(
  classCount: number,
  sessionCount: number,
  schemeCount: number,
): TermClassSeed[] {
  const sessions = createDailySessions(sessionCount).map((session, index): EndedSessionSeed => ({
    ...session,
    measuredMinutes: index % 11 === 10 ? 30 : 39,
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
  '20 lessons of one class': createClasses(1, 20, 1),
  'three years of one class': createClasses(1, 1080, 3),
  '12 classes and 400 lessons': createClasses(12, 400, 3),
  '40 classes and 15 zone schemes': createClasses(40, 400, 15),
};

for (const [title, classes] of Object.entries(CLASSES_BY_TITLE)) {
  test.describe(`the term report of ${title}`, () => {
    test.beforeEach(({ page }) =>
      page.setContent(renderTermHtml(buildTermReport(...classes), FORMATTERS)),
    );

    testPageFit();
  });
}
