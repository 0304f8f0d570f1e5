import type { ConnectionOptions, Subscription } from 'react-native-ble-plx';
import type { RadioPlatform } from '../../../src/domain/bluetooth/radioProfile';
import type {
  AdapterState,
  BleClient,
  BleListener,
  CharacteristicValue,
} from '../../../src/services/heartRate/BleClient';
import { FakeLink } from './FakeLink';
import { FakeOperationQueue } from './FakeOperationQueue';
import { FakeScanner } from './FakeScanner';
import { encodeBytes, type FakeStrap } from './fakeStrap';
import {
  createIntegerGenerator,
  FakeBleError,
  LOSS_MODELS,
  RADIO_MODEL,
  type DrawInteger,
  type LossModel,
} from './radioModel';

/** Android's own timeout, for an attempt that sets none. */
const DEFAULT_ATTEMPT_TIMEOUT_MS = 30_000;

export interface FakeBleManagerOptions {
  seed?: number;
  platform?: RadioPlatform;
  lossModel?: LossModel;
  /** Replaces the platform's limit. */
  connectionLimit?: number;
}

/** A `BleManager` that follows `RADIO_MODEL`, on the `setTimeout` and `Date` globals. */
export class FakeBleManager extends FakeScanner implements BleClient {
  /** Every call of `connectToDevice`. */
  readonly attempts: { strapId: string; startedAt: number }[] = [];
  connectionLimit: number;

  private readonly stateListeners = new Set<(state: AdapterState) => void>();
  private readonly links = new Map<string, FakeLink>();
  private readonly linkCountByStrap = new Map<FakeStrap, number>();
  private readonly queue: FakeOperationQueue;
  private readonly lossModel: LossModel;
  private readonly drawInteger: DrawInteger;

  constructor(straps: FakeStrap[], options: FakeBleManagerOptions = {}) {
    super(options.platform ?? 'android');
    this.connectionLimit = options.connectionLimit ?? RADIO_MODEL.connectionLimits[this.platform];
    this.lossModel = options.lossModel ?? LOSS_MODELS.lossless;
    this.drawInteger = createIntegerGenerator(options.seed ?? 1);
    this.queue = new FakeOperationQueue({
      platform: this.platform,
      drawInteger: this.drawInteger,
      failurePercent: this.lossModel.connectFailurePercent,
      getFreeSlotCount: () => this.connectionLimit - this.links.size,
      onConnected: strap => this.addLink(strap),
    });
    straps.forEach(strap => this.addStrap(strap));
  }

  addStrap(strap: FakeStrap): void {
    this.linkCountByStrap.set(strap, 0);
    const intervalMs = this.drawInteger(RADIO_MODEL.advertisingIntervalMs);
    const runAdvertisingEvent = () => {
      const jitterMs = this.drawInteger(RADIO_MODEL.advertisingJitterMs);
      setTimeout(runAdvertisingEvent, intervalMs + jitterMs);
      if (!strap.isInRange) {
        this.dropLink(strap.id);
      } else if (!this.links.has(strap.id)) {
        this.sendAdvertisement(strap);
      }
    };
    setTimeout(runAdvertisingEvent, this.drawInteger({ min: 0, max: intervalMs }));
  }

  dropLink(strapId: string): void {
    const link = this.links.get(strapId);
    this.links.delete(strapId);
    link?.emitClose();
  }

  /** Links and attempts end before the state event, which is the harder order for the app. */
  setAdapterState(state: AdapterState): void {
    this.adapterState = state;
    if (state !== 'PoweredOn') {
      this.scans.forEach(scan => (scan.isRunning = false));
      this.getConnectedIds().forEach(strapId => this.dropLink(strapId));
      this.getPendingIds().forEach(strapId =>
        this.queue.rejectAttempts(strapId, 'BluetoothPoweredOff'),
      );
    }
    setTimeout(() => this.stateListeners.forEach(listener => listener(state)), 0);
  }

  getConnectedIds(): string[] {
    return [...this.links.keys()].sort();
  }

  getPendingIds(): string[] {
    return this.queue.getPendingIds();
  }

  onStateChange(listener: (state: AdapterState) => void, emitCurrentState: boolean): Subscription {
    this.stateListeners.add(listener);
    if (emitCurrentState) {
      Promise.resolve().then(() => listener(this.adapterState));
    }
    return { remove: () => this.stateListeners.delete(listener) };
  }

  /** As in ble-plx, only iOS includes the connections of other apps. */
  async connectedDevices(): Promise<FakeStrap[]> {
    return [...this.linkCountByStrap.keys()].filter(
      ({ id, isHeldByOtherApp, isInRange, hasHeartRateService }) =>
        hasHeartRateService &&
        (this.links.has(id) || (this.platform === 'ios' && isHeldByOtherApp && isInRange)),
    );
  }

  async connectToDevice(strapId: string, { timeout }: ConnectionOptions): Promise<void> {
    this.attempts.push({ strapId, startedAt: Date.now() });
    if (this.adapterState !== 'PoweredOn') {
      throw new FakeBleError('BluetoothPoweredOff');
    }
    this.dropLink(strapId);
    await this.queue.runAttempt(strapId, timeout ?? DEFAULT_ATTEMPT_TIMEOUT_MS);
  }

  async cancelDeviceConnection(strapId: string): Promise<void> {
    if (this.getPendingIds().includes(strapId)) {
      this.queue.rejectAttempts(strapId, 'OperationCancelled');
      return;
    }
    const link = this.getLink(strapId);
    const disconnection = this.queue.runDisconnection(() => this.dropLink(link.strap.id));
    // On Android, ble-plx resolves as soon as it has queued the disconnection.
    if (this.platform === 'ios') {
      await disconnection;
    }
  }

  onDeviceDisconnected(strapId: string, listener: () => void): Subscription {
    return this.getLink(strapId).addCloseListener(listener);
  }

  async discoverAllServicesAndCharacteristicsForDevice(strapId: string): Promise<void> {
    await this.getLink(strapId).runOperation(this.drawInteger(this.lossModel.discoveryDurationMs));
  }

  async readRSSIForDevice(strapId: string): Promise<{ rssi: number }> {
    const link = this.getLink(strapId);
    await link.runOperation(RADIO_MODEL.readDurationMs);
    return { rssi: link.strap.rssi };
  }

  /** Battery Level is the only readable characteristic. */
  async readCharacteristicForDevice(strapId: string): Promise<CharacteristicValue> {
    const link = this.getLink(strapId);
    await link.runOperation(RADIO_MODEL.readDurationMs);
    if (link.strap.batteryPercent === null) {
      throw new FakeBleError('ServiceNotFound');
    }
    return { value: encodeBytes([link.strap.batteryPercent]) };
  }

  /** Heart Rate Measurement is the only characteristic that notifies. */
  monitorCharacteristicForDevice(
    strapId: string,
    _serviceUuid: string,
    _characteristicUuid: string,
    listener: BleListener<CharacteristicValue>,
  ): Subscription {
    const firstDelayMs = this.drawInteger({ min: 1, max: RADIO_MODEL.notificationPeriodMs });
    return this.getLink(strapId).monitorMeasurements(firstDelayMs, listener);
  }

  private addLink(strap: FakeStrap): void {
    const linkCount = this.linkCountByStrap.get(strap) ?? 0;
    this.linkCountByStrap.set(strap, linkCount + 1);
    this.links.set(strap.id, new FakeLink(strap, linkCount));
  }

  /** A lost advertisement reaches neither a pending attempt nor a scan. */
  private sendAdvertisement(strap: FakeStrap): void {
    if (this.drawInteger({ min: 1, max: 100 }) <= this.lossModel.advertisementLossPercent) {
      return;
    }
    this.queue.handleAdvertisement(strap);
    if (!strap.isHeldByOtherApp) {
      this.reportAdvertisement(strap);
    }
  }

  private getLink(strapId: string): FakeLink {
    const link = this.links.get(strapId);
    if (link === undefined) {
      throw new FakeBleError('DeviceNotConnected');
    }
    return link;
  }
}
