import { getMaxHr, isValidBpm } from '../../src/domain/heartRate';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { getMvpaTime, getZone } from '../../src/domain/zones';

describe('getZone', () => {
  test.each([
    [99, 1],
    [100, 2],
    [119, 2],
    [120, 3],
    [139, 3],
    [140, 4],
    [169, 4],
    [170, 5],
  ])('puts %i bpm of max HR 200 in zone %i', (bpm, expectedZone) => {
    expect(getZone(bpm, 200, [50, 60, 70, 85])).toBe(expectedZone);
  });

  test('reaches a threshold that floating-point division would miss', () => {
    expect(getZone(114, 200, [50, 57, 70, 85])).toBe(3);
  });
});

describe('getMaxHr', () => {
  test.each([
    [12, 200],
    [15, 198],
  ])('rounds the formula for age %i half up to %i', (age, expectedMaxHr) => {
    expect(getMaxHr({ age }, DEFAULT_SETTINGS)).toBe(expectedMaxHr);
  });

  test('uses 220 − age when that formula is selected', () => {
    expect(getMaxHr({ age: 12 }, { ...DEFAULT_SETTINGS, hrFormula: 'fox' })).toBe(208);
  });

  test('prefers maxHrOverride to the formula', () => {
    expect(getMaxHr({ age: 12, maxHrOverride: 185 }, DEFAULT_SETTINGS)).toBe(185);
  });

  test('uses defaultMaxHr without an age', () => {
    expect(getMaxHr({}, { ...DEFAULT_SETTINGS, defaultMaxHr: 190 })).toBe(190);
  });
});

test.each([
  [0, false],
  [29, false],
  [30, true],
  [240, true],
  [241, false],
])('isValidBpm(%i) is %s', (bpm, expected) => {
  expect(isValidBpm(bpm)).toBe(expected);
});

test('getMvpaTime sums mvpaFromZone and the zones above it', () => {
  expect(getMvpaTime([1, 2, 10, 20, 30], 3)).toBe(60);
});
