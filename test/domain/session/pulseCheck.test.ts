import {
  createPulseSamples,
  getPulseResult,
  type PulseEntry,
} from '../../../src/domain/session/pulseCheck';
import type { Thresholds } from '../../../src/domain/zones';

const THRESHOLDS: Thresholds = [50, 60, 70, 85];

function createRow(entry: PulseEntry) {
  return { studentId: 'leo', displayName: 'Leo Park', maxHr: 200, entry };
}

test.each([
  ['0', { bpm: 0, zone: 1 }],
  ['07', { bpm: 28, zone: 1 }],
  ['29', { bpm: 116, zone: 2 }],
  ['30', { bpm: 120, zone: 3 }],
  ['60', { bpm: 240, zone: 5 }],
  ['61', null],
])('a count of %s gives %j', (digits, expected) => {
  expect(getPulseResult(createRow({ kind: 'count', digits }), THRESHOLDS)).toEqual(expected);
});

test('a signalled zone gives a sample without bpm', () => {
  expect(createPulseSamples([createRow({ kind: 'signal', zone: 4 })], THRESHOLDS)).toStrictEqual([
    { studentId: 'leo', source: 'pulseCheck', zone: 4 },
  ]);
});

test('a blank row gives no sample', () => {
  expect(createPulseSamples([createRow({ kind: 'blank' })], THRESHOLDS)).toEqual([]);
});
