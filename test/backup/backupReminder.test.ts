import { isBackupDue } from '../../src/domain/backup/backupReminder';
import type { SchoolClass } from '../../src/domain/roster/schoolClass';

const NOW_MS = Date.parse('2027-01-31T00:00:00Z');

function createClasses(createdAt: string) {
  return [{ createdAt } as SchoolClass];
}

test.each([
  [19, false],
  [20, true],
])('after %i sessions, a backup is due: %s', (newSessionCount, expected) => {
  const classes = createClasses('2027-01-30T09:00:00Z');

  expect(isBackupDue({ newSessionCount, classes }, NOW_MS)).toBe(expected);
});

test.each([
  ['2027-01-02T09:00:00Z', false],
  ['2027-01-01T09:00:00Z', true],
])('on 31 January, after a backup on %s, another is due: %s', (lastBackupAt, expected) => {
  const classes = createClasses('2026-09-01T09:00:00Z');

  expect(isBackupDue({ lastBackupAt, newSessionCount: 0, classes }, NOW_MS)).toBe(expected);
});

test('the first backup is due 30 days after the first class was created', () => {
  expect(
    isBackupDue({ newSessionCount: 0, classes: createClasses('2027-01-01T09:00:00Z') }, NOW_MS),
  ).toBe(true);
});

test('no backup is due without a class', () => {
  expect(
    isBackupDue({ lastBackupAt: '2026-01-01T09:00:00Z', newSessionCount: 0, classes: [] }, NOW_MS),
  ).toBe(false);
});
