/**
 * - `opening`: the connection attempt is pending.
 * - `awaitingReading`: connected, and waiting for the first valid reading.
 * - `streaming`: has delivered a valid reading.
 * - `timedOut`: has delivered no valid reading within the strap's reading timeout.
 */
export type ConnectionStatus = 'opening' | 'awaitingReading' | 'streaming' | 'timedOut' | 'closing';

export type FailureReason = 'connectFailed' | 'dropped' | 'noReading';

export interface StrapFailure {
  reason: FailureReason;
  /** When the failed connection's attempt started. */
  openedAt: number;
  failedAt: number;
  /** The number of failures since the strap's last valid reading. */
  count: number;
}

/** The duration of each step that a connection has completed. */
export interface ConnectionTimings {
  connectMs?: number;
  discoveryMs?: number;
  /** From the subscription to the first valid reading. */
  firstReadingMs?: number;
}

/** A connection has one report for its first valid reading, and one for a failure. */
export interface ConnectionReport extends ConnectionTimings {
  outcome: 'streaming' | FailureReason;
  /** The number of native attempts, of which all but the last failed with an error. */
  attemptCount: number;
  /** The highest number of other established connections during the attempt. */
  openCount: number;
}

/** A monitored strap that needs a connection. Times are monotonic, in ms. */
export interface Candidate {
  strapId: string;
  /** True if the strap has just advertised, or the system holds a link to it. */
  isReachable: boolean;
  /** True if its next turn will probably give no reading. */
  isFailing: boolean;
  waitingSince: number;
  failure: StrapFailure | null;
}

export interface RadioSnapshot {
  now: number;
  connectionLimit: number;
  maxPendingAttemptCount: number;
  /** False while the scan cannot tell which straps are reachable. */
  hasAdvertisements: boolean;
  candidates: Candidate[];
  /** Oldest first. */
  connections: { strapId: string; status: ConnectionStatus }[];
}
