import { ConnectionLimitEstimator } from '../../domain/bluetooth/ConnectionLimitEstimator';
import { planConnections, type RadioSnapshot } from '../../domain/bluetooth/planConnections';
import { RotationIntervalEstimator } from '../../domain/bluetooth/RotationIntervalEstimator';
import type { BleClient } from './BleClient';
import { StrapConnection } from './StrapConnection';
import type { StrapTracker } from './StrapTracker';

export interface ConnectionPoolOptions {
  client: BleClient;
  initialConnectionLimit: number;
  getTime(): number;
  /** Called after each native event of a connection. The owner then calls `updateConnections`. */
  onActivity(): void;
}

/** Holds the connections, and opens and closes them as `planConnections` decides. */
export class ConnectionPool {
  /** Insertion order makes this oldest first. */
  private readonly connections = new Map<string, StrapConnection>();
  private limitEstimator: ConnectionLimitEstimator;
  private intervalEstimator = new RotationIntervalEstimator();

  constructor(private readonly options: ConnectionPoolOptions) {
    this.limitEstimator = new ConnectionLimitEstimator(options.initialConnectionLimit);
  }

  getRotationIntervalSeconds(): number | null {
    return this.intervalEstimator.getIntervalSeconds();
  }

  resetEstimates(): void {
    this.limitEstimator = new ConnectionLimitEstimator(this.options.initialConnectionLimit);
    this.intervalEstimator = new RotationIntervalEstimator();
  }

  /** Closes the connection of every strap that is not in `monitoredStraps`. */
  updateConnections(monitoredStraps: StrapTracker[], now: number): void {
    const connections = this.pollConnections(now);
    const candidates = monitoredStraps
      .filter(strap => strap.isInRange(now) || this.connections.has(strap.strapId))
      .filter(strap => !strap.isBroadcastExpected(now))
      .map(strap => strap.getCandidate(now));
    const connectionLimit = this.limitEstimator.getLimit();
    const plan = planConnections({ now, connectionLimit, candidates, connections });

    for (const strapId of plan.disconnectIds) {
      const connection = this.connections.get(strapId);
      connection?.closeConnection(connection.getStatus() === 'timedOut' ? 'noReading' : undefined);
    }
    const nextStrap = monitoredStraps.find(strap => strap.strapId === plan.connectId);
    if (nextStrap !== undefined) {
      this.connectStrap(nextStrap);
    }
    this.intervalEstimator.updateEstimate(plan.isRotating, candidates.length, now);
  }

  /** Applies timeouts, removes closed connections and returns the statuses of the others. */
  private pollConnections(now: number): RadioSnapshot['connections'] {
    const statuses: RadioSnapshot['connections'] = [];
    for (const [strapId, connection] of this.connections) {
      connection.checkTimeouts(now);
      const status = connection.getStatus();
      if (status === 'closed') {
        this.connections.delete(strapId);
      } else {
        statuses.push({ strapId, status });
      }
    }
    return statuses;
  }

  private connectStrap(strap: StrapTracker): void {
    const { client, getTime, onActivity } = this.options;
    const openCount = this.connections.size;
    const connection = new StrapConnection({
      client,
      strap,
      getTime,
      onActivity,
      onAttemptEnd: isConnected => this.recordAttempt(strap, openCount, isConnected),
      onReadingInterval: intervalMs => this.intervalEstimator.recordInterval(intervalMs),
    });
    this.connections.set(strap.strapId, connection);
    connection.openConnection();
  }

  private recordAttempt(strap: StrapTracker, openCount: number, isConnected: boolean): void {
    const attempt = { strapId: strap.strapId, openCount };
    if (isConnected) {
      this.limitEstimator.recordSuccess(attempt);
      return;
    }
    const now = this.options.getTime();
    if (!strap.isAdvertising(now)) {
      // The strap went out of range during the attempt, which is no evidence of the limit.
      return;
    }
    const previousLimit = this.limitEstimator.getLimit();
    this.limitEstimator.recordFailure(attempt, now);
    if (this.limitEstimator.getLimit() < previousLimit) {
      // The limit explains the failure, so the strap needs no retry delay.
      strap.clearFailure();
    }
  }
}
