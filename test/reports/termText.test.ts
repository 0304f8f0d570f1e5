import { describeTermChart, getTermStats, getTermZoneNames } from '../../src/reports/termText';
import { FORMATTERS } from '../support/sessionReport';
import { buildTermReport, type EndedSessionSeed } from '../support/termReport';

const JANUARY_5 = { start: '2027-01-05T10:05' };
const JANUARY_7 = { start: '2027-01-07T10:05' };
const PREVIOUS_PERIOD = { start: '2023-12-15T10:05' };
const LITTLE_DATA = { measuredMinutes: 5, mvpaMinutes: 5 };

function getStats(...sessions: EndedSessionSeed[]) {
  const [reached, share, mean, change] = getTermStats(buildTermReport({ sessions }), FORMATTERS);
  return { reached, share, mean, change };
}

test('a lesson without enough data is in neither number of "N of M lessons"', () => {
  expect(getStats(JANUARY_5, { ...JANUARY_7, ...LITTLE_DATA }).reached?.value).toBe('1 of 1');
});

test('a period without a verdict does not read as 0 lessons reached', () => {
  expect(getStats({ ...JANUARY_5, ...LITTLE_DATA }).reached?.value).toBe('–');
});

test("20 straps in a class of 36 give the wearers' average", () => {
  const studentNames = Array.from({ length: 36 }, (_, index) => `Student ${index}`);
  const resultsByName = Object.fromEntries(
    studentNames.slice(20).map(name => [name, { measuredMinutes: 0, mvpaMinutes: 0 }]),
  );
  const report = buildTermReport({
    studentNames,
    sessions: [{ ...JANUARY_5, mvpaMinutes: 28.2, resultsByName }],
  });

  expect(getTermStats(report, FORMATTERS).map(({ value }) => value)).toEqual([
    '1 of 1',
    '70%',
    '28.2 min',
    '55%',
  ]);
});

test('strapped and rated students have separate shares', () => {
  const { share } = getStats(JANUARY_5, { ...JANUARY_7, source: 'observed', mvpaMinutes: 10 });

  expect(share?.note).toBe('Straps 75%, rated 25%');
});

test.each([
  [20, '+25 points'],
  [30, 'No change'],
  [40, '−25 points'],
])('30 minutes after %d in the previous period is "%s"', (mvpaMinutes, expectedValue) => {
  expect(getStats({ ...PREVIOUS_PERIOD, mvpaMinutes }, JANUARY_5).change?.value).toBe(
    expectedValue,
  );
});

test('a previous period without enough data gives no change', () => {
  const { change } = getStats({ ...PREVIOUS_PERIOD, ...LITTLE_DATA }, JANUARY_5);

  expect(change?.caption).toBe('of lesson time measured');
});

test('a change of formula is disclosed with its date', () => {
  const report = buildTermReport({
    sessions: [JANUARY_5, { ...JANUARY_7, settings: { hrFormula: 'fox' } }],
  });

  expect(describeTermChart(report, FORMATTERS)).toContain(
    'the formula for maximum heart rate (7 Jan 2027)',
  );
});

test('a lesson that did not record its formula is no change of settings', () => {
  const report = buildTermReport({
    sessions: [{ ...JANUARY_5, settings: { hrFormula: undefined } }, JANUARY_7],
  });

  expect(describeTermChart(report, FORMATTERS)).toBe('The dashed line is the 50% guideline.');
});

test('a zone that the classes name differently is numbered', () => {
  const report = buildTermReport(
    { sessions: [JANUARY_5] },
    { zoneNames: ['Rest', 'Easy', 'Steady', 'Push', 'Turbo'], sessions: [JANUARY_7] },
  );

  expect(getTermZoneNames(report)).toEqual(['Rest', 'Easy', 'Steady', 'Push', 'Zone 5']);
});
