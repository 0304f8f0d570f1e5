import { clampNumber } from '../../utils/math';
import { SECOND_MS } from '../../utils/time';

/** Straps notify at 1 Hz. */
const MIN_TIMEOUT_MS = 3 * SECOND_MS;
/** Covers the slow straps of public reports, which send 0 bpm for up to 8 s. */
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_TIMEOUT_MS = 30 * SECOND_MS;
const MARGIN_MS = 2 * SECOND_MS;
/** An unworn strap never answers, so only one in this many of its turns gets the longest timeout. */
const TURNS_PER_MAX_TIMEOUT = 4;

/** Learns how long one strap needs from the subscription to its first valid reading. */
export class ReadingTimeoutEstimator {
  private delayMs: number | null = null;
  /** Consecutive timeouts. A new strap has no measured delay to try, which counts as the first. */
  private timeoutCount = 1;

  /** A strap that has never been read and `hasNotified` false may be waiting for a pairing prompt. */
  getTimeoutMs(hasNotified: boolean): number {
    const mayBePairing = this.delayMs === null && !hasNotified;
    if (mayBePairing || this.timeoutCount % TURNS_PER_MAX_TIMEOUT === 2) {
      return MAX_TIMEOUT_MS;
    }
    const minTimeoutMs = this.timeoutCount === 0 ? MIN_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
    return clampNumber((this.delayMs ?? 0) + MARGIN_MS, minTimeoutMs, MAX_TIMEOUT_MS);
  }

  /** True once the default timeout has passed without a reading. */
  isUnresponsive(): boolean {
    return this.timeoutCount >= 2;
  }

  /** A longer delay applies at once. One long delay, as for pairing, halves with each turn. */
  recordDelay(delayMs: number): void {
    this.delayMs = Math.max(delayMs, (this.delayMs ?? 0) / 2);
    this.timeoutCount = 0;
  }

  recordTimeout(): void {
    this.timeoutCount += 1;
  }

  clearTimeouts(): void {
    this.timeoutCount = this.delayMs === null ? 1 : 0;
  }
}
