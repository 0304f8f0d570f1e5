import type { Student } from '../../../src/domain/roster/student';
import type { Strap } from '../../../src/domain/straps/strap';
import type { StudentStrap } from '../../../src/domain/straps/studentStraps';
import { getWallLabels } from '../../../src/domain/straps/wallLabels';
import { createWallStrapListModel } from '../../../src/domain/straps/wallStrapList';

function createTestStudent(displayName: string, fields?: Partial<Student>): Student {
  return { id: displayName, classId: '7B', displayName, initials: 'AR', ...fields };
}

describe('getWallLabels', () => {
  function getWallLabel(strap: Omit<Strap, 'id'>, displayName: string) {
    return getWallLabels([{ id: 's1', ...strap }], [createTestStudent(displayName)]).get('s1');
  }

  test.each([
    ['Blue 07', 'Ana Ruiz'],
    ['Red 07', 'Ed Li'],
    ['B 07', 'Ana B.'],
  ])('"%s" is projected in a school with %s', (label, displayName) => {
    expect(getWallLabel({ label }, displayName)).toBe(label);
  });

  test.each([
    ["Ana's strap", 'Ana Ruiz'],
    ['RUIZ', 'Ana Ruiz'],
    ['aruiz', 'Ana Ruiz'],
    ['Zoe', 'Zoë Adams'],
    ['Jo’s', 'Jo Li'],
    ['JoLi', 'Jo Li'],
    ['Obrien', "Pat O'Brien"],
    ['王芳的', '王 芳'],
    ['민수', '김민수'],
  ])('"%s" is not projected in a school with %s', (label, displayName) => {
    expect(getWallLabel({ label }, displayName)).toBeUndefined();
  });

  test('a numbered label with a name keeps its first letter and its number', () => {
    expect(getWallLabel({ label: 'Green 07' }, 'Sam Green')).toBe('G 07');
  });

  test('an advertised name is not projected', () => {
    expect(getWallLabel({ name: 'HRM 40213' }, 'Ana Ruiz')).toBeUndefined();
  });
});

describe('createWallStrapListModel', () => {
  const STRAP = { id: 's1', name: 'HRM 40213', label: 'Blue 07' };
  const ENTRY: StudentStrap = {
    student: createTestStudent('Ana Ruiz', { id: 'a1' }),
    attendance: 'present',
    strap: STRAP,
    assignedStrap: STRAP,
    isOwn: false,
  };

  function createTiles(changes: Partial<StudentStrap>, hidesInitials = false) {
    const wallLabels = new Map([['s1', 'Blue 07']]);
    return createWallStrapListModel([{ ...ENTRY, ...changes }], wallLabels, ['s1'], {
      hidesInitials,
    }).tiles;
  }

  test('a tile has the initials, the label and a tick', () => {
    expect(createTiles({})).toEqual([
      { id: 'a1', initials: 'AR', label: 'Blue 07', isOwn: false, isReady: true },
    ]);
  });

  test('an absent student has no tile', () => {
    expect(createTiles({ attendance: 'absent' })).toEqual([]);
  });

  test('a student who is hidden from the wall has no tile', () => {
    expect(createTiles({ student: { ...ENTRY.student, isHiddenOnWall: true } })).toEqual([]);
  });

  test('a class that hides initials shows only labels', () => {
    expect(createTiles({}, true)).toEqual([
      { id: 'a1', label: 'Blue 07', isOwn: false, isReady: true },
    ]);
  });
});
