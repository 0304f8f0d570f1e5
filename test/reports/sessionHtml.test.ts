import { correctEndTime } from '../../src/domain/session/corrections';
import { createSegments } from '../support/seed';
import { buildSessionHtml, createObservation, createReadings } from '../support/sessionReport';

const MARKUP = '<b>x</b>';

test.each([1, 41])('escapes every name in a class of %i', studentCount => {
  const html = buildSessionHtml({
    name: MARKUP,
    zoneNames: [MARKUP, 'Easy', 'Steady', 'Push', 'Max'],
    segments: createSegments({ [MARKUP]: 1 }),
    students: Array(studentCount).fill({ displayName: MARKUP }),
  });

  expect(html).not.toContain('<b>');
});

test('states the thresholds', () => {
  expect(buildSessionHtml({ students: [{}] })).toContain('50%, 60%, 70% and 85%');
});

describe('an absent student with strap readings', () => {
  const students = [
    { samples: [createObservation(0, 3)] },
    { samples: createReadings({ 0: 150 }), isAbsent: true },
  ];

  test('adds no source to the method note', () => {
    expect(buildSessionHtml({ students })).toContain('Sources: teacher observation');
  });

  test('has no minutes', () => {
    expect(buildSessionHtml({ students })).not.toContain('>0.5<');
  });
});

test('a lesson of 0 s without present students has only finite figures', () => {
  expect(buildSessionHtml({ seconds: 0, students: [{ isAbsent: true }] })).not.toMatch(
    /NaN|Infinity/,
  );
});

test('gives the share of measured time on target', () => {
  const html = buildSessionHtml({
    segments: [{ id: 'relay', name: 'Relay', minutes: 2, target: { minZone: 3, maxZone: 4 } }],
    students: [{ samples: [createObservation(0, 2), createObservation(30, 4)] }],
  });

  expect(html).toContain('75% of measured time on target');
});

test('discloses a changed end time', () => {
  const html = buildSessionHtml({
    students: [{}],
    correctors: [recording => correctEndTime(recording, 60_000)],
  });

  expect(html).toContain('End time changed from 10:07 to 10:06.');
});

test('marks minutes that are not in the average', () => {
  const html = buildSessionHtml({ students: [{ samples: createReadings({ 0: 150 }) }] });

  expect(html).toMatch(/Strap\*.*\* Partly measured, and not in the average/s);
});
