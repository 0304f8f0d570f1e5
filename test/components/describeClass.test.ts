import { describeRoster } from '../../src/components/classes/ClassDetail/describeClass';

test.each([
  [30, 26, '30 students · 26 with straps · 4 observed'],
  [30, 30, '30 students · 30 with straps'],
  [1, 0, '1 student · no straps assigned'],
  [0, 0, 'Add students to start a lesson'],
])('%i students with %i straps is "%s"', (studentCount, strapCount, expected) => {
  expect(describeRoster(studentCount, strapCount)).toBe(expected);
});
