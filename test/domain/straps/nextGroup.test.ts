import { pairNextGroup, type StrapHistory } from '../../../src/domain/straps/nextGroup';
import type { StrapAssignment } from '../../../src/domain/straps/strap';
import { listStudentStraps, type SessionOverrides } from '../../../src/domain/straps/studentStraps';

const ROSTER = ['ana', 'ben', 'leo', 'mia'].map(id => ({
  id,
  classId: '7B',
  displayName: id,
  initials: 'X',
}));
const STRAPS = [{ id: 's1' }, { id: 's2' }, { id: 's3' }];
const ANA_ASSIGNMENT = { strapId: 's1', studentId: 'ana' };
const BEN_ASSIGNMENT = { strapId: 's2', studentId: 'ben' };

interface Scenario extends Partial<SessionOverrides> {
  assignments?: StrapAssignment[];
  history?: StrapHistory;
}

/** By default, the class has one strap, and Ana wears it. */
function listTransfers({ assignments = [ANA_ASSIGNMENT], history = {}, ...overrides }: Scenario) {
  const entries = listStudentStraps(
    ROSTER,
    { straps: STRAPS, assignments },
    { attendanceByStudent: {}, strapLoans: [], ...overrides },
  );
  const previousGroupIds = assignments.map(({ studentId }) => studentId);
  return pairNextGroup(entries, history, previousGroupIds).map(({ strap, student }) => [
    strap.id,
    student.id,
  ]);
}

test('without a history, the strap goes to the first student without one', () => {
  expect(listTransfers({})).toEqual([['s1', 'ben']]);
});

test('the strap goes to the student who wore one least recently', () => {
  const history = {
    ana: { lastWornAtMs: 4, sessionCount: 1 },
    ben: { lastWornAtMs: 3, sessionCount: 1 },
    leo: { lastWornAtMs: 1, sessionCount: 9 },
    mia: { lastWornAtMs: 2, sessionCount: 1 },
  };

  expect(listTransfers({ history })).toEqual([['s1', 'leo']]);
});

test('a tie goes to the student with fewer sessions', () => {
  const history = {
    ana: { lastWornAtMs: 2, sessionCount: 1 },
    ben: { lastWornAtMs: 1, sessionCount: 2 },
    leo: { lastWornAtMs: 1, sessionCount: 2 },
    mia: { lastWornAtMs: 1, sessionCount: 1 },
  };

  expect(listTransfers({ history })).toEqual([['s1', 'mia']]);
});

test('students who are absent or sitting out get no strap', () => {
  const attendanceByStudent = { ben: 'absent', leo: 'sittingOut' } as const;

  expect(listTransfers({ attendanceByStudent })).toEqual([['s1', 'mia']]);
});

test('an own strap does not move', () => {
  const assignments = [{ ...ANA_ASSIGNMENT, isOwn: true }, BEN_ASSIGNMENT];

  expect(listTransfers({ assignments })).toEqual([['s2', 'leo']]);
});

test('a lent strap does not move', () => {
  const assignments = [ANA_ASSIGNMENT, BEN_ASSIGNMENT];
  const strapLoans = [{ strapId: 's1', studentId: 'leo' }];

  expect(listTransfers({ assignments, strapLoans })).toEqual([['s2', 'mia']]);
});

test('students who stay in the group keep their straps', () => {
  const assignments = [ANA_ASSIGNMENT, BEN_ASSIGNMENT, { strapId: 's3', studentId: 'leo' }];

  expect(listTransfers({ assignments })).toEqual([['s3', 'mia']]);
});
