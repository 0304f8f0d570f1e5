import { toByteArray } from 'base64-js';
import type { Subscription } from 'react-native-ble-plx';
import type {
  ConnectionReport,
  ConnectionStatus,
  ConnectionTimings,
  FailureReason,
} from '../../domain/bluetooth/connection';
import { SECOND_MS } from '../../utils/time';
import { UUIDS, type BleClient, type CharacteristicValue } from './BleClient';
import { connectWithRetries } from './connectWithRetries';
import type { StrapTracker } from './StrapTracker';

/** The shortest timeout for a native call to settle, and for a link's next valid reading. */
const INACTIVITY_TIMEOUT_MS = 15 * SECOND_MS;
/** A connected strap stops advertising, so its RSSI is polled. */
const NOTIFICATIONS_PER_RSSI_READ = 5;

export interface StrapConnectionOptions {
  client: BleClient;
  strap: StrapTracker;

  getTime(): number;
  onAttemptEnd(isConnected: boolean, openCount: number): void;
  /** `intervalMs` is the time since the strap's previous reading, if it only waited for its turn. */
  onFirstReading(turnMs: number, intervalMs: number | null): void;
  /** Called after a native event, never synchronously from one of the connection's methods. */
  onStatusChange(): void;
  /** Called after a notification that leaves the status unchanged. */
  onPacket(): void;
}

/** One connection to one strap, from the attempt to the disconnection. It is not reused. */
export class StrapConnection {
  private status: ConnectionStatus | 'closed' = 'opening';
  private readonly openedAt: number;
  /** The end of the last completed step, or the time of the last valid reading. */
  private progressAt: number;
  private attemptCount = 1;
  private openCount = 0;
  private notificationCount = 0;
  private readonly timings: ConnectionTimings = {};
  private readonly subscriptions: Subscription[] = [];

  constructor(private readonly options: StrapConnectionOptions) {
    this.openedAt = options.getTime();
    this.progressAt = this.openedAt;
  }

  getStatus(): ConnectionStatus | 'closed' {
    return this.status;
  }

  isEstablished(): boolean {
    return this.status !== 'opening' && !this.isClosing();
  }

  /** Keeps the highest number of established connections during the attempt. */
  recordOpenCount(openCount: number): void {
    if (this.status === 'opening') {
      this.openCount = Math.max(this.openCount, openCount);
    }
  }

  /** Never rejects: a failure is recorded on the strap and closes the connection. */
  async openConnection(): Promise<void> {
    const { client, strap, onAttemptEnd, onStatusChange } = this.options;
    const result = await connectWithRetries(client, strap.strapId, () => this.isClosing());
    if (this.isClosing()) {
      return;
    }
    this.attemptCount = result.attemptCount;
    if (result.isConnected) {
      this.status = 'awaitingReading';
      this.timings.connectMs = this.recordProgress();
      this.subscribeToMeasurements().catch(() => this.closeConnection('dropped'));
    } else {
      this.status = 'closed';
      this.recordFailure('connectFailed');
    }
    onAttemptEnd(result.isConnected, this.openCount);
    onStatusChange();
  }

  closeConnection(failureReason?: FailureReason): void {
    if (this.isClosing()) {
      return;
    }
    const { client, strap, onStatusChange } = this.options;
    this.status = 'closing';
    this.recordProgress();
    if (failureReason !== undefined) {
      this.recordFailure(failureReason);
    }
    this.subscriptions.forEach(subscription => subscription.remove());
    const handleClosed = () => {
      this.status = 'closed';
      onStatusChange();
    };
    // The call rejects when the strap is already disconnected.
    client.cancelDeviceConnection(strap.strapId).then(handleClosed, handleClosed);
  }

  /** Replaces timers, which can stop in the background. */
  checkTimeouts(now: number): void {
    const { timeoutEstimator } = this.options.strap.history;
    const readingTimeoutMs = timeoutEstimator.getTimeoutMs(this.notificationCount > 0);
    const isSubscribed = this.timings.discoveryMs !== undefined && !this.isClosing();
    const inactiveMs = now - this.progressAt;
    if (isSubscribed) {
      if (inactiveMs >= Math.max(readingTimeoutMs, INACTIVITY_TIMEOUT_MS)) {
        // Some straps report no contact for the whole of one connection, and work on the next.
        this.closeConnection('noReading');
      } else if (this.status === 'awaitingReading' && inactiveMs >= readingTimeoutMs) {
        this.status = 'timedOut';
      }
    } else if (inactiveMs >= INACTIVITY_TIMEOUT_MS) {
      if (this.isClosing()) {
        this.status = 'closed';
      } else {
        this.closeConnection(this.status === 'opening' ? 'connectFailed' : 'dropped');
      }
    }
  }

  private async subscribeToMeasurements(): Promise<void> {
    const { client, strap, getTime } = this.options;
    this.subscriptions.push(
      client.onDeviceDisconnected(strap.strapId, () => this.closeConnection('dropped')),
    );
    await client.discoverAllServicesAndCharacteristicsForDevice(strap.strapId);
    if (this.isClosing()) {
      return;
    }
    this.timings.discoveryMs = this.recordProgress();
    this.subscriptions.push(
      client.monitorCharacteristicForDevice(
        strap.strapId,
        UUIDS.heartRateService,
        UUIDS.heartRateMeasurement,
        (_error, characteristic) => {
          if (characteristic === null) {
            this.closeConnection('dropped');
          } else if (!this.isClosing()) {
            this.handleNotification(characteristic);
          }
        },
      ),
    );
    if (strap.isBatteryReadDue(getTime())) {
      await this.readBatteryLevel();
    }
  }

  private handleNotification(characteristic: CharacteristicValue): void {
    const { strap, getTime, onFirstReading, onStatusChange, onPacket } = this.options;
    const now = getTime();
    const intervalMs = strap.getTurnIntervalMs(now);
    this.notificationCount += 1;
    if (this.notificationCount % NOTIFICATIONS_PER_RSSI_READ === 0) {
      this.readRssi();
    }
    const isValid = strap.recordNotification(decodeValue(characteristic), now);
    const delayMs = isValid ? this.recordProgress() : null;
    if (delayMs === null || this.status === 'streaming' || this.isClosing()) {
      onPacket();
      return;
    }
    this.status = 'streaming';
    this.timings.firstReadingMs = delayMs;
    strap.history.timeoutEstimator.recordDelay(delayMs);
    this.reportOutcome('streaming');
    onFirstReading(now - this.openedAt, intervalMs);
    onStatusChange();
  }

  /** Rotation never waits for this read. One that a disconnection interrupts stays due. */
  private async readBatteryLevel(): Promise<void> {
    const { client, strap, getTime } = this.options;
    const characteristic = await client
      .readCharacteristicForDevice(strap.strapId, UUIDS.batteryService, UUIDS.batteryLevel)
      .catch(() => null);
    if (characteristic !== null || !this.isClosing()) {
      strap.recordBatteryLevel(decodeValue(characteristic)[0], getTime());
    }
  }

  private async readRssi(): Promise<void> {
    const { client, strap } = this.options;
    const device = await client.readRSSIForDevice(strap.strapId).catch(() => null);
    strap.recordRssi(device?.rssi ?? null);
  }

  private isClosing(): boolean {
    return this.status === 'closing' || this.status === 'closed';
  }

  /** Returns the time since the previous progress. */
  private recordProgress(): number {
    const previousProgressAt = this.progressAt;
    this.progressAt = this.options.getTime();
    return this.progressAt - previousProgressAt;
  }

  private recordFailure(reason: FailureReason): void {
    const { strap, getTime } = this.options;
    strap.history.recordFailure({ reason, openedAt: this.openedAt, failedAt: getTime() });
    this.reportOutcome(reason);
  }

  private reportOutcome(outcome: ConnectionReport['outcome']): void {
    const { attemptCount, openCount, timings } = this;
    this.options.strap.recordConnection({ outcome, attemptCount, openCount, ...timings });
  }
}

function decodeValue(characteristic: CharacteristicValue | null): Uint8Array {
  return toByteArray(characteristic?.value ?? '');
}
