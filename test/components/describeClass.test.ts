import {
  describeGoal,
  describeRoster,
} from '../../src/components/classes/ClassDetail/describeClass';

test.each([
  [30, 26, '30 students · 26 with straps · 4 observed'],
  [30, 30, '30 students · 30 with straps'],
  [1, 0, '1 student · no straps assigned'],
  [0, 0, 'Add students to start a lesson'],
])('%i students with %i straps is "%s"', (studentCount, strapCount, expected) => {
  expect(describeRoster(studentCount, strapCount)).toBe(expected);
});

test.each([
  [600, 30, 40, '20 minutes each: half of 40 minutes'],
  [68, 3, 45, 'About 23 minutes each: half of 45 minutes'],
  [600, 60, 40, '10 minutes each: the highest goal'],
  [30, 30, 40, '1 minute each'],
  [30, 36, 40, 'Under a minute each'],
])(
  'a goal of %i for %i students in %i minutes is "%s"',
  (goalMinutes, studentCount, sessionMinutes, expected) => {
    expect(describeGoal(goalMinutes, studentCount, sessionMinutes)).toBe(expected);
  },
);
