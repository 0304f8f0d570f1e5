import { findStudents } from '../../../src/domain/roster/findStudents';

const STUDENTS = ['Zoë O’Brien', 'Ana Ruiz'].map(displayName => ({
  id: displayName,
  classId: 'class',
  displayName,
  initials: 'S',
}));

test.each([
  ['soren', 'Søren Berg'],
  ['lukasz', 'Łukasz Nowak'],
  ['yildiz', 'Ada Yıldız'],
  ['weiss', 'Jan Weiß'],
])('searchText "%s" finds "%s"', (searchText, displayName) => {
  expect(findStudents([{ ...STUDENTS[0]!, displayName }], searchText)).toHaveLength(1);
});

test.each([
  ['', ['Ana Ruiz', 'Zoë O’Brien']],
  ['  RUIZ ', ['Ana Ruiz']],
  ['Ruiz, Ana', ['Ana Ruiz']],
  ["zoe o'brien", ['Zoë O’Brien']],
  ['Leo', []],
])('searchText "%s" finds %j', (searchText, expectedNames) => {
  expect(findStudents(STUDENTS, searchText).map(student => student.displayName)).toEqual(
    expectedNames,
  );
});
