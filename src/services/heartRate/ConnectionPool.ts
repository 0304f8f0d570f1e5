import type { RadioSnapshot } from '../../domain/bluetooth/connection';
import { ConnectionLimitEstimator } from '../../domain/bluetooth/ConnectionLimitEstimator';
import { planConnections } from '../../domain/bluetooth/planConnections';
import type { RadioProfile } from '../../domain/bluetooth/radioProfile';
import { RotationIntervalEstimator } from '../../domain/bluetooth/RotationIntervalEstimator';
import type { BleClient } from './BleClient';
import { StrapConnection } from './StrapConnection';
import type { StrapTracker } from './StrapTracker';

export interface ConnectionPoolOptions {
  client: BleClient;
  profile: RadioProfile;
  getTime(): number;
  /** Called when a native event changes a connection. The owner then calls `updateConnections`. */
  onStatusChange(): void;
  /** Called after every other notification. */
  onPacket(): void;
}

/** Holds the connections, and opens and closes them as `planConnections` decides. */
export class ConnectionPool {
  /** Insertion order makes this oldest first. */
  private readonly connections = new Map<string, StrapConnection>();
  private limitEstimator: ConnectionLimitEstimator;
  private intervalEstimator = new RotationIntervalEstimator();

  constructor(private readonly options: ConnectionPoolOptions) {
    this.limitEstimator = new ConnectionLimitEstimator(options.profile.initialConnectionLimit);
  }

  getRotationIntervalSeconds(): number | null {
    return this.intervalEstimator.getIntervalSeconds();
  }

  hasConnection(strapId: string): boolean {
    return this.connections.has(strapId);
  }

  resetEstimates(): void {
    this.limitEstimator = new ConnectionLimitEstimator(this.options.profile.initialConnectionLimit);
    this.intervalEstimator = new RotationIntervalEstimator();
  }

  /**
   * Closes the connection of every strap that is not in `monitoredStraps`. Without advertisements,
   * every one of them needs a connection, and may be in range.
   */
  updateConnections(
    monitoredStraps: StrapTracker[],
    hasAdvertisements: boolean,
    now: number,
  ): void {
    const connections = this.pollConnections(now);
    const straps = hasAdvertisements
      ? monitoredStraps.filter(
          strap =>
            !strap.isBroadcastExpected(now) &&
            (strap.isInRange(now) || this.hasConnection(strap.strapId)),
        )
      : monitoredStraps;
    this.limitEstimator.probeLimit(now);
    const snapshot: RadioSnapshot = {
      now,
      connectionLimit: this.limitEstimator.getLimit(),
      maxPendingAttemptCount: this.options.profile.maxPendingAttemptCount,
      hasAdvertisements,
      candidates: straps.map(strap => strap.getCandidate(now)),
      connections,
    };
    const plan = planConnections(snapshot);

    plan.disconnectIds.forEach(strapId => {
      const connection = this.connections.get(strapId);
      connection?.closeConnection(connection.getStatus() === 'timedOut' ? 'noReading' : undefined);
    });
    plan.connectIds
      .flatMap(strapId => straps.find(strap => strap.strapId === strapId) ?? [])
      .forEach(strap => this.connectStrap(strap));
    this.intervalEstimator.updateEstimate(plan.rotatingCount, snapshot);
  }

  /** Applies timeouts, removes closed connections and returns the statuses of the others. */
  private pollConnections(now: number): RadioSnapshot['connections'] {
    const statuses: RadioSnapshot['connections'] = [];
    this.connections.forEach((connection, strapId) => {
      connection.checkTimeouts(now);
      const status = connection.getStatus();
      if (status === 'closed') {
        this.connections.delete(strapId);
      } else {
        statuses.push({ strapId, status });
      }
    });
    return statuses;
  }

  private connectStrap(strap: StrapTracker): void {
    const { client, getTime, onStatusChange, onPacket } = this.options;

    const connection = new StrapConnection({
      client,
      strap,
      getTime,
      onStatusChange,
      onPacket,
      onAttemptEnd: (isConnected, openCount) => this.recordAttempt(strap, openCount, isConnected),
      onFirstReading: (turnMs, intervalMs) => {
        this.intervalEstimator.recordTurn(turnMs);
        if (intervalMs !== null) {
          this.intervalEstimator.recordInterval(intervalMs);
        }
      },
    });
    this.connections.set(strap.strapId, connection);
    this.updateOpenCounts();
    connection.openConnection();
  }

  private updateOpenCounts(): void {
    const connections = Array.from(this.connections.values());
    const openCount = connections.filter(connection => connection.isEstablished()).length;
    connections.forEach(connection => connection.recordOpenCount(openCount));
  }

  private recordAttempt(strap: StrapTracker, openCount: number, isConnected: boolean): void {
    const attempt = { strapId: strap.strapId, openCount };
    if (isConnected) {
      this.limitEstimator.recordSuccess(attempt);
      this.updateOpenCounts();
      return;
    }
    const now = this.options.getTime();
    if (!strap.isReachable(now)) {
      // The strap may be out of range, which is no evidence of the limit.
      return;
    }

    this.limitEstimator.recordFailure(attempt, now);
    if (this.limitEstimator.getLimit() <= openCount) {
      // The limit explains the failure, so the strap needs no retry delay.
      strap.history.clearFailure();
    }
  }
}
