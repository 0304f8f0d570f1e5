import { getMedian } from '../../utils/math';
import { SECOND_MS } from '../../utils/time';
import type { RadioSnapshot } from './connection';

const MAX_SAMPLE_COUNT = 30;
const MIN_SAMPLE_COUNT = 5;
/** Both suit a lossy radio, because too short an estimate would expire working straps' readings. */
const ASSUMED_ATTEMPT_MS = 1_100;
const ASSUMED_TURN_MS = 4_200;
const UPDATE_PERIOD_MS = 10 * SECOND_MS;
/** An estimate that grows by this factor applies at once, since readings take their timeout from it. */
const IMMEDIATE_UPDATE_FACTOR = 1.2;

type RadioCapacity = Pick<RadioSnapshot, 'now' | 'connectionLimit' | 'maxPendingAttemptCount'>;

/**
 * Estimates the typical time between a strap's readings during rotation. The teacher sees the
 * value, so each one is held for `UPDATE_PERIOD_MS`, also after rotation ends.
 */
export class RotationIntervalEstimator {
  /** Each is an interval divided by `strapCount`, so that it stays valid when straps join or leave. */
  private intervalsPerStrapMs: number[] = [];
  private turnDurationsMs: number[] = [];
  private measuredIntervalPerStrapMs: number | undefined;
  private turnMs = ASSUMED_TURN_MS;
  private strapCount = 0;
  private intervalSeconds: number | null = null;
  private estimatedAt = -Infinity;
  private lastRotatingAt = -Infinity;

  /** Returns null without rotation. */
  getIntervalSeconds(): number | null {
    return this.intervalSeconds;
  }

  /** `durationMs` is the time from the start of an attempt to the connection's first reading. */
  recordTurn(durationMs: number): void {
    this.turnDurationsMs = this.turnDurationsMs.concat(durationMs).slice(-MIN_SAMPLE_COUNT);
    this.turnMs = Math.max(getMedian(this.turnDurationsMs) ?? 0, ASSUMED_TURN_MS);
  }

  /** `intervalMs` is the time from a strap's previous reading to the first one of its turn. */
  recordInterval(intervalMs: number): void {
    if (this.strapCount > 0) {
      const samplesMs = this.intervalsPerStrapMs.concat(intervalMs / this.strapCount);
      this.setIntervals(samplesMs.slice(-MAX_SAMPLE_COUNT));
    }
  }

  /** `strapCount` is the number of straps that take turns, or 0 without rotation. */
  updateEstimate(strapCount: number, capacity: RadioCapacity): void {
    const { now } = capacity;
    this.strapCount = strapCount;
    if (strapCount > 0) {
      this.lastRotatingAt = now;
      const seconds = Math.ceil((strapCount * this.getIntervalPerStrapMs(capacity)) / SECOND_MS);
      const hasGrown = seconds > (this.intervalSeconds ?? 0) * IMMEDIATE_UPDATE_FACTOR;
      if (hasGrown || now - this.estimatedAt >= UPDATE_PERIOD_MS) {
        this.intervalSeconds = seconds;
        this.estimatedAt = now;
      }
    } else if (this.intervalSeconds !== null && now - this.lastRotatingAt >= UPDATE_PERIOD_MS) {
      this.intervalSeconds = null;
      this.setIntervals([]);
    }
  }

  /** In the first round, the scarcer of pending attempts and connections sets the rate. */
  private getIntervalPerStrapMs({
    connectionLimit,
    maxPendingAttemptCount,
  }: RadioCapacity): number {
    return (
      this.measuredIntervalPerStrapMs ??
      Math.max(ASSUMED_ATTEMPT_MS / maxPendingAttemptCount, this.turnMs / connectionLimit)
    );
  }

  private setIntervals(samplesMs: number[]): void {
    this.intervalsPerStrapMs = samplesMs;
    this.measuredIntervalPerStrapMs =
      samplesMs.length < MIN_SAMPLE_COUNT ? undefined : getMedian(samplesMs);
  }
}
