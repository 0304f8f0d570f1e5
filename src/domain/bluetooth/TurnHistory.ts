import type { StrapFailure } from './connection';
import { ReadingTimeoutEstimator } from './ReadingTimeoutEstimator';

/** What one strap's readings and failures imply for its next connection. */
export class TurnHistory {
  readonly timeoutEstimator = new ReadingTimeoutEstimator();
  private failure: StrapFailure | null = null;
  private lastReadAt: number | null = null;

  getFailure(): StrapFailure | null {
    return this.failure;
  }

  getLastReadTime(): number | null {
    return this.lastReadAt;
  }

  /** A single failure is usually transient. */
  isFailing(): boolean {
    return (
      this.failure !== null && (this.failure.count > 1 || this.timeoutEstimator.isUnresponsive())
    );
  }

  recordReading(now: number): void {
    this.lastReadAt = now;
    this.failure = null;
  }

  recordFailure(failure: Omit<StrapFailure, 'count'>): void {
    this.failure = { ...failure, count: (this.failure?.count ?? 0) + 1 };
    if (failure.reason === 'noReading') {
      this.timeoutEstimator.recordTimeout();
    }
  }

  clearFailure(): void {
    this.failure = null;
  }

  /** Keeps only the learned reading delay, which is a property of the strap. */
  clearHistory(): void {
    this.failure = null;
    this.lastReadAt = null;
    this.timeoutEstimator.clearTimeouts();
  }
}
