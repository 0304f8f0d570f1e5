import { getDefaultPeriod } from '../../../src/domain/results/term';

const NOW_MS = Date.parse('2027-01-08T10:05Z');
const YEAR = { id: 'year', name: 'School year', firstDate: '2026-09-01', lastDate: '2027-07-16' };
const AUTUMN = { id: 'autumn', name: 'Autumn', firstDate: '2026-09-01', lastDate: '2026-12-18' };
const SPRING = { id: 'spring', name: 'Spring', firstDate: '2027-01-04', lastDate: '2027-03-26' };

test('the default period is the current term, not the school year around it', () => {
  expect(getDefaultPeriod([YEAR, AUTUMN, SPRING], NOW_MS).id).toBe('spring');
});

test('the default period between terms is the last 12 weeks', () => {
  expect(getDefaultPeriod([AUTUMN], NOW_MS).id).toBe('last12Weeks');
});
