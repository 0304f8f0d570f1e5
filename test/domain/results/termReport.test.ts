import {
  getCoverage,
  getMeanMvpaSeconds,
  getMvpaShare,
} from '../../../src/domain/results/sessionTotals';
import { getTermTotals, groupSessionsByPlan } from '../../../src/domain/results/termTotals';
import { buildTermReport, createTestPlan, type EndedSessionSeed } from '../../support/termReport';

const JANUARY_5 = { start: '2027-01-05T10:05' };
const JANUARY_7 = { start: '2027-01-07T10:05' };
const NO_DATA = { measuredMinutes: 0, mvpaMinutes: 0 };

function getTotals(...sessions: EndedSessionSeed[]) {
  return getTermTotals(buildTermReport({ sessions }).sessions);
}

test('the share divides summed times instead of averaging the shares of lessons', () => {
  const totals = getTotals(
    { ...JANUARY_5, mvpaMinutes: 10, measuredMinutes: 10 },
    { ...JANUARY_7, mvpaMinutes: 10, measuredMinutes: 40 },
  );

  expect(getMvpaShare(totals)).toBe(0.4);
});

test('an unmeasured student does not lower the average', () => {
  const totals = getTotals(JANUARY_5, { ...JANUARY_7, resultsByName: { 'Leo Park': NO_DATA } });

  expect(getMeanMvpaSeconds(totals)).toBe(1800);
});

test.each([
  ['an absent student', { isAbsent: true }],
  ['a student who sits out', { ...NO_DATA, sitsOutFromMinute: 0 }],
])('%s does not lower the coverage', (_, result) => {
  expect(getCoverage(getTotals({ ...JANUARY_5, resultsByName: { 'Leo Park': result } }))).toBe(1);
});

test('a class without lessons is omitted', () => {
  const { classes } = buildTermReport({ sessions: [] }, { name: '8C', sessions: [JANUARY_5] });

  expect(classes.map(({ schoolClass }) => schoolClass.name)).toEqual(['8C']);
});

describe('the plans', () => {
  function listPlanNames(...sessions: EndedSessionSeed[]) {
    return groupSessionsByPlan(buildTermReport({ sessions }).sessions).map(({ name }) => name);
  }

  test('are ordered by MVPA share', () => {
    const planNames = listPlanNames(
      { ...JANUARY_5, plan: createTestPlan('Archery'), mvpaMinutes: 5 },
      { ...JANUARY_7, plan: createTestPlan('Circuits') },
    );

    expect(planNames).toEqual(['Circuits', 'Archery']);
  });

  test('have one row and their latest name after a rename', () => {
    const plan = createTestPlan('Circuits');

    expect(
      listPlanNames({ ...JANUARY_5, plan }, { ...JANUARY_7, plan: { ...plan, name: 'Stations' } }),
    ).toEqual(['Stations']);
  });
});
