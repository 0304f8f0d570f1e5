import { pairInRosterOrder } from '../../../src/domain/straps/assignments';
import type { StrapAssignment } from '../../../src/domain/straps/strap';

function getPairedIds(
  strapIds: string[],
  studentIds: string[],
  assignments: StrapAssignment[] = [],
  nearbyStrapIds: string[] = [],
) {
  const straps = strapIds.map(id => ({ id }));
  const roster = studentIds.map(id => ({ id, classId: '7B', displayName: id, initials: 'X' }));
  return pairInRosterOrder(straps, roster, assignments, nearbyStrapIds).map(pair => [
    pair.strap.id,
    pair.student.id,
  ]);
}

test('the last students get no strap when there are too few', () => {
  expect(getPairedIds(['s1'], ['ana', 'leo'])).toEqual([['s1', 'ana']]);
});

test('the last straps stay free when there are too many', () => {
  expect(getPairedIds(['s1', 's2'], ['ana'])).toEqual([['s1', 'ana']]);
});

test('an existing assignment in the class is skipped', () => {
  const assignments = [{ strapId: 's1', studentId: 'leo' }];

  expect(getPairedIds(['s1', 's2', 's3'], ['ana', 'leo', 'mia'], assignments)).toEqual([
    ['s2', 'ana'],
    ['s3', 'mia'],
  ]);
});

test('a strap that is assigned only in another class is free', () => {
  const assignments = [{ strapId: 's1', studentId: 'zoe' }];

  expect(getPairedIds(['s1'], ['ana'], assignments)).toEqual([['s1', 'ana']]);
});

test('straps in range are handed out before missing ones', () => {
  expect(getPairedIds(['s1', 's2', 's3'], ['ana', 'leo'], [], ['s3'])).toEqual([
    ['s3', 'ana'],
    ['s1', 'leo'],
  ]);
});

test('the own strap of a student in another class is not free', () => {
  const assignments = [{ strapId: 's1', studentId: 'zoe', isOwn: true }];

  expect(getPairedIds(['s1', 's2'], ['ana'], assignments)).toEqual([['s2', 'ana']]);
});
