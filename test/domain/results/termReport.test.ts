import { getTermTotals } from '../../../src/domain/results/termTotals';
import { getTermZoneNames } from '../../../src/reports/termText';
import { buildTermReport } from '../../support/termReport';

const JANUARY_5 = { start: '2027-01-05T10:05' };
const JANUARY_7 = { start: '2027-01-07T10:05' };

test('the share divides summed times instead of averaging the shares of lessons', () => {
  const { sessions } = buildTermReport({
    sessions: [
      { ...JANUARY_5, mvpaMinutes: 10, measuredMinutes: 10 },
      { ...JANUARY_7, mvpaMinutes: 10, measuredMinutes: 40 },
    ],
  });

  expect(getTermTotals(sessions).mvpaShare).toBe(0.4);
});

test('an absent student does not lower the coverage', () => {
  const { sessions } = buildTermReport({
    sessions: [{ ...JANUARY_5, resultsByName: { 'Leo Park': { isAbsent: true } } }],
  });

  expect(getTermTotals(sessions).coverage).toBe(1);
});

test("time recorded during an absence is not in the student's totals", () => {
  const { classes } = buildTermReport({ sessions: [JANUARY_5, { ...JANUARY_7, isAbsent: true }] });

  expect(classes[0]?.students[0]).toMatchObject({
    sessionCount: 2,
    presentCount: 1,
    mvpaSeconds: 1800,
  });
});

test('each lesson keeps its own first MVPA zone', () => {
  const { classes } = buildTermReport({
    sessions: [JANUARY_5, { ...JANUARY_7, settings: { mvpaFromZone: 4 } }],
  });

  expect(classes[0]?.students[0]?.mvpaSeconds).toBe(1800);
});

test('a deleted student is listed last as "Removed student"', () => {
  const { classes } = buildTermReport({ removedNames: ['Ana Ruiz'], sessions: [JANUARY_5] });

  expect(classes[0]?.students.map(student => student.displayName)).toEqual([
    'Leo Park',
    'Removed student',
  ]);
});

test('a class without lessons is omitted', () => {
  const { classes } = buildTermReport({ sessions: [] }, { name: '8C', sessions: [JANUARY_5] });

  expect(classes.map(({ schoolClass }) => schoolClass.name)).toEqual(['8C']);
});

test('a zone that the classes name differently is numbered', () => {
  const report = buildTermReport(
    { sessions: [JANUARY_5] },
    { zoneNames: ['Rest', 'Easy', 'Steady', 'Push', 'Turbo'], sessions: [JANUARY_7] },
  );

  expect(getTermZoneNames(report)).toEqual(['Rest', 'Easy', 'Steady', 'Push', 'Zone 5']);
});
