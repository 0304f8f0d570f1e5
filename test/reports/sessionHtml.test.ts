import { renderSessionHtml } from '../../src/reports/sessionHtml';
import { createSegments } from '../support/seed';
import {
  buildSessionReport,
  createObservation,
  createReadings,
  FORMATTERS,
} from '../support/sessionReport';

const MARKUP = '<b>x</b>';

function renderHtml(seed: Parameters<typeof buildSessionReport>[0]) {
  return renderSessionHtml(buildSessionReport(seed), FORMATTERS);
}

test.each([1, 31])('escapes every name in a class of %i', studentCount => {
  const html = renderHtml({
    name: MARKUP,
    zoneNames: [MARKUP, 'Easy', 'Steady', 'Push', 'Max'],
    segments: createSegments({ [MARKUP]: 1 }),
    students: Array(studentCount).fill({ displayName: MARKUP }),
  });

  expect(html).not.toContain('<b>');
});

test('states the thresholds', () => {
  expect(renderHtml({ students: [{}] })).toContain('50%, 60%, 70% and 85%');
});

describe('an absent student with strap readings', () => {
  const students = [
    { samples: [createObservation(0, 3)] },
    { samples: createReadings({ 0: 150 }), isAbsent: true },
  ];

  test('adds no source to the method note', () => {
    expect(renderHtml({ students })).toContain('Sources: teacher observation');
  });

  test('has no minutes', () => {
    expect(renderHtml({ students })).not.toContain('<td>0.5</td>');
  });
});

test('a lesson of 0 s without present students has only finite figures', () => {
  expect(renderHtml({ seconds: 0, students: [{ isAbsent: true }] })).not.toMatch(/NaN|Infinity/);
});
