import { MINUTE_MS } from './time';

/** The timing of an endless CSS animation with one iteration per heartbeat. */
export interface PulseTiming {
  bpm: number;
  startMs: number;
  durationMs: number;
  /** Never positive: a negative delay shifts the phase without pausing the animation. */
  delayMs: number;
}

export function createPulseTiming(bpm: number, nowMs: number): PulseTiming {
  return { bpm, startMs: nowMs, durationMs: MINUTE_MS / bpm, delayMs: 0 };
}

/** The progress of the current iteration, from 0 to 1, as CSS defines it. */
export function getPulsePhase(
  { startMs, durationMs, delayMs }: PulseTiming,
  nowMs: number,
): number {
  return ((nowMs - startMs - delayMs) / durationMs) % 1;
}

/** A new duration alone would make the animation jump, so the delay restores its phase. */
export function changePulseRate(timing: PulseTiming, bpm: number, nowMs: number): PulseTiming {
  const undelayed = createPulseTiming(bpm, timing.startMs);
  const phaseShift = (getPulsePhase(timing, nowMs) - getPulsePhase(undelayed, nowMs) + 2) % 1;
  return { ...undelayed, delayMs: -phaseShift * undelayed.durationMs };
}
