import {
  createPeriod,
  filterByPeriod,
  getPresetPeriod,
  getPreviousPeriod,
} from '../../../src/domain/results/period';
import { formatIsoDate } from '../../../src/utils/format';

test.each([
  ['last12Weeks', '2026-10-17', '2027-01-08'],
  ['thisMonth', '2027-01-01', '2027-01-08'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['last12Months', '2026-01-09', '2027-01-08'],
] as const)('on 8 January 2027, %s is %s to %s', (preset, ...expectedDates) => {
  const { firstDay, lastDay } = getPresetPeriod(preset, Date.parse('2027-01-08T10:05Z'));

  expect([firstDay, lastDay].map(formatIsoDate)).toEqual(expectedDates);
});

test.each([
  ['2026-11-30T23:59:59.999Z', false],
  ['2026-12-01T00:00:00.000Z', true],
  ['2026-12-31T23:59:59.999Z', true],
  ['2027-01-01T00:00:00.000Z', false],
])('a lesson at %s is in December: %s', (startedAt, expected) => {
  const sessions = filterByPeriod([{ startedAt }], createPeriod('2026-12-01', '2026-12-31'));

  expect(sessions.length > 0).toBe(expected);
});

test('the previous period has as many days, and ends the day before', () => {
  const { firstDay, lastDay } = getPreviousPeriod(createPeriod('2026-12-01', '2026-12-31'));

  expect([firstDay, lastDay].map(formatIsoDate)).toEqual(['2026-10-31', '2026-11-30']);
});
