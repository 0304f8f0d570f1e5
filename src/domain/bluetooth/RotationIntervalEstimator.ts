import { SECOND_MS } from '../../utils/time';

const MAX_SAMPLE_COUNT = 30;
const MIN_SAMPLE_COUNT = 5;
/** Each strap's assumed share of a cycle, until `MIN_SAMPLE_COUNT` intervals are measured. */
const ASSUMED_TURN_MS = 550;
const UPDATE_PERIOD_MS = 10 * SECOND_MS;

/**
 * Estimates the typical time between a strap's readings during rotation. The teacher sees the
 * value, so each one is held for `UPDATE_PERIOD_MS`, also after rotation ends.
 */
export class RotationIntervalEstimator {
  private samplesMs: number[] = [];
  private intervalSeconds: number | null = null;
  private estimatedAt = -Infinity;
  private lastRotatingAt = -Infinity;

  /** Returns null without rotation. */
  getIntervalSeconds(): number | null {
    return this.intervalSeconds;
  }

  /** `intervalMs` is the time from a strap's previous reading to the first one of its turn. */
  recordInterval(intervalMs: number): void {
    this.samplesMs = [...this.samplesMs, intervalMs].slice(-MAX_SAMPLE_COUNT);
  }

  updateEstimate(isRotating: boolean, strapCount: number, now: number): void {
    if (isRotating) {
      this.lastRotatingAt = now;
      if (now - this.estimatedAt >= UPDATE_PERIOD_MS) {
        const intervalMs = this.getMedianMs() ?? strapCount * ASSUMED_TURN_MS;
        this.intervalSeconds = Math.ceil(intervalMs / SECOND_MS);
        this.estimatedAt = now;
      }
    } else if (now - this.lastRotatingAt >= UPDATE_PERIOD_MS) {
      this.intervalSeconds = null;
      this.samplesMs = [];
    }
  }

  private getMedianMs(): number | undefined {
    const sorted = [...this.samplesMs].sort((left, right) => left - right);
    return sorted.length < MIN_SAMPLE_COUNT ? undefined : sorted[Math.floor(sorted.length / 2)];
  }
}
