import { toByteArray } from 'base64-js';
import type { Subscription } from 'react-native-ble-plx';
import type { ConnectionStatus, FailureReason } from '../../domain/bluetooth/planConnections';
import { SECOND_MS } from '../../utils/time';
import { UUIDS, type BleClient, type CharacteristicValue } from './BleClient';
import { connectWithRetries } from './connectWithRetries';
import type { StrapTracker } from './StrapTracker';

/** Measured from the subscription. Straps notify at 1 Hz. */
const READING_TIMEOUT_MS = 3 * SECOND_MS;
/** The longest wait for a native call to settle, or for the next notification. */
const INACTIVITY_TIMEOUT_MS = 15 * SECOND_MS;
/** A connected strap stops advertising, so its RSSI is polled. */
const NOTIFICATIONS_PER_RSSI_READ = 5;

export interface StrapConnectionOptions {
  client: BleClient;
  strap: StrapTracker;
  getTime(): number;
  onAttemptEnd(isConnected: boolean): void;
  /** Receives the time from the strap's previous reading to this connection's first. */
  onReadingInterval(intervalMs: number): void;
  /** Called after a native event, never synchronously from one of the connection's methods. */
  onActivity(): void;
}

/** One connection to one strap, from the attempt to the disconnection. It is not reused. */
export class StrapConnection {
  private status: ConnectionStatus | 'closed' = 'opening';
  private statusChangedAt: number;
  private readingDeadline = Infinity;
  private lastNotificationAt = -Infinity;
  private notificationCount = 0;
  private readonly subscriptions: Subscription[] = [];

  constructor(private readonly options: StrapConnectionOptions) {
    this.statusChangedAt = options.getTime();
  }

  getStatus(): ConnectionStatus | 'closed' {
    return this.status;
  }

  /** Never rejects: a failure is recorded on the strap and closes the connection. */
  async openConnection(): Promise<void> {
    const { client, strap, getTime, onAttemptEnd, onActivity } = this.options;
    const isConnected = await connectWithRetries(client, strap.strapId, () => this.isClosing());
    if (this.isClosing()) {
      return;
    }
    if (isConnected) {
      this.setStatus('reading');
      this.subscribeToMeasurements().catch(() => this.closeConnection('dropped'));
    } else {
      this.setStatus('closed');
      strap.recordFailure('connectFailed', getTime());
    }
    onAttemptEnd(isConnected);
    onActivity();
  }

  closeConnection(failureReason?: FailureReason): void {
    if (this.isClosing()) {
      return;
    }
    const { client, strap, getTime, onActivity } = this.options;
    this.setStatus('closing');
    if (failureReason !== undefined) {
      strap.recordFailure(failureReason, getTime());
    }
    this.subscriptions.forEach(subscription => subscription.remove());
    const handleClosed = () => {
      this.setStatus('closed');
      onActivity();
    };
    // The call rejects when the strap is already disconnected.
    client.cancelDeviceConnection(strap.strapId).then(handleClosed, handleClosed);
  }

  /** Replaces timers, which Android stops in the background. */
  checkTimeouts(now: number): void {
    const inactiveMs = now - Math.max(this.statusChangedAt, this.lastNotificationAt);
    if (inactiveMs >= INACTIVITY_TIMEOUT_MS) {
      if (this.isClosing()) {
        this.setStatus('closed');
      } else {
        this.closeConnection(this.status === 'opening' ? 'connectFailed' : 'dropped');
      }
    } else if (this.status === 'reading' && now >= this.readingDeadline) {
      this.setStatus('timedOut');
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
    this.readingDeadline = getTime() + READING_TIMEOUT_MS;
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
    const { strap, getTime, onReadingInterval, onActivity } = this.options;
    const now = getTime();
    const previousReadAt = strap.getLastReadTime();
    this.lastNotificationAt = now;
    this.notificationCount += 1;
    if (this.notificationCount % NOTIFICATIONS_PER_RSSI_READ === 0) {
      this.readRssi();
    }
    const isValid = strap.recordNotification(decodeValue(characteristic), now);
    if (isValid && (this.status === 'reading' || this.status === 'timedOut')) {
      this.setStatus('read');
      if (previousReadAt !== null) {
        onReadingInterval(now - previousReadAt);
      }
    }
    onActivity();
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

  private setStatus(status: ConnectionStatus | 'closed'): void {
    this.status = status;
    this.statusChangedAt = this.options.getTime();
  }
}

function decodeValue(characteristic: CharacteristicValue | null): Uint8Array {
  return toByteArray(characteristic?.value ?? '');
}
