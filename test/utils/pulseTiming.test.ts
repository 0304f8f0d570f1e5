import { changePulseRate, createPulseTiming, getPulsePhase } from '../../src/utils/pulseTiming';

test('one iteration lasts one heartbeat', () => {
  expect(createPulseTiming(150, 0).durationMs).toBe(400);
});

describe('a change from 120 to 150 bpm, a quarter into a beat', () => {
  const CHANGE_MS = 61_125;
  const timing = changePulseRate(createPulseTiming(120, 0), 150, CHANGE_MS);

  test('keeps the phase', () => {
    expect(getPulsePhase(timing, CHANGE_MS)).toBeCloseTo(0.25);
  });

  test('continues at the new rate', () => {
    expect(getPulsePhase(timing, CHANGE_MS + 200)).toBeCloseTo(0.75);
  });
});
