import { clampNumber } from '../../utils/math';
import { MINUTE_MS } from '../../utils/time';

const MIN_CONNECTION_LIMIT = 3;
const FAILURE_THRESHOLD = 3;
const FAULTY_STRAP_TIMEOUT_MS = 5 * MINUTE_MS;
const PROBE_PERIOD_MS = MINUTE_MS;

export interface ConnectionAttempt {
  strapId: string;
  /** The highest number of other established connections during the attempt. */
  openCount: number;
}

/**
 * Infers the tablet's connection limit, which no error code reports, from consecutive failed
 * attempts to advertising straps.
 */
export class ConnectionLimitEstimator {
  private failures: ConnectionAttempt[] = [];
  /** Has an entry while a strap's latest attempt is a failure. */
  private readonly failedOpenCountByStrapId = new Map<string, number>();
  private readonly faultyUntilByStrapId = new Map<string, number>();
  private probeAt = Infinity;

  constructor(private readonly initialLimit: number) {}

  /** Returns the lowest `openCount` at or below which `FAILURE_THRESHOLD` attempts have failed. */
  getLimit(): number {
    const openCounts = this.failures
      .map(({ openCount }) => openCount)
      .sort((left, right) => left - right);
    const limit = openCounts[FAILURE_THRESHOLD - 1] ?? this.initialLimit;
    return clampNumber(limit, MIN_CONNECTION_LIMIT, this.initialLimit);
  }

  /** Lifts a lowered limit after `PROBE_PERIOD_MS`. If it was right, one failure restores it. */
  probeLimit(now: number): void {
    if (this.failures.length < FAILURE_THRESHOLD) {
      this.probeAt = Infinity;
    } else if (now >= this.probeAt) {
      this.failures = this.failures.slice(-(FAILURE_THRESHOLD - 1));
      this.probeAt = Infinity;
    }
  }

  /** A success does not disprove failures that occurred with more connections open. */
  recordSuccess({ strapId, openCount }: ConnectionAttempt): void {
    this.failures = this.failures.filter(failure => failure.openCount > openCount);
    this.failedOpenCountByStrapId.delete(strapId);
    this.faultyUntilByStrapId.delete(strapId);
  }

  /** A strap that fails again with fewer connections open is faulty, and no evidence of the limit. */
  recordFailure({ strapId, openCount }: ConnectionAttempt, now: number): void {
    const previousOpenCount = this.failedOpenCountByStrapId.get(strapId);
    this.failedOpenCountByStrapId.set(strapId, openCount);
    if (previousOpenCount !== undefined && openCount < previousOpenCount) {
      this.failures = this.failures.filter(failure => failure.strapId !== strapId);
      this.faultyUntilByStrapId.set(strapId, now + FAULTY_STRAP_TIMEOUT_MS);
    } else if (now >= (this.faultyUntilByStrapId.get(strapId) ?? 0)) {
      this.failures.push({ strapId, openCount });
      this.probeAt = Math.min(this.probeAt, now + PROBE_PERIOD_MS);
    }
  }
}
