import type { ConnectionOptions, ScanOptions, Subscription } from 'react-native-ble-plx';
import type {
  AdapterState,
  Advertisement,
  BleClient,
  BleListener,
  CharacteristicValue,
} from '../../../src/services/heartRate/BleClient';
import { FakeAppState } from './FakeAppState';
import { FakeAttemptQueue } from './FakeAttemptQueue';
import { FakeLink } from './FakeLink';
import { createAdvertisement, encodeBytes, type FakeStrap } from './fakeStrap';
import {
  createIntegerGenerator,
  FakeBleError,
  RADIO_MODEL,
  type BleErrorName,
  type DrawInteger,
} from './radioModel';

/** Android's own timeout, for an attempt that sets none. */
const DEFAULT_ATTEMPT_TIMEOUT_MS = 30_000;

export interface FakeBleManagerOptions {
  seed?: number;
  connectionLimit?: number;
  connectFailurePercent?: number;
}

export interface FakeScan {
  startedAt: number;
  serviceUuids: string[] | null;
  options: ScanOptions;
  listener: BleListener<Advertisement>;
  isRunning: boolean;
}

/** A `BleManager` that follows `RADIO_MODEL`. It needs fake `setTimeout` and `Date` globals. */
export class FakeBleManager implements BleClient {
  readonly appState = new FakeAppState();
  /** Every call of `startDeviceScan`, including refused ones. */
  readonly scans: FakeScan[] = [];
  /** Every call of `connectToDevice`. */
  readonly attempts: { strapId: string; startedAt: number }[] = [];
  /** Makes each new scan fail, as Android does without permission or location services. */
  scanErrorName: BleErrorName | null = null;
  connectionLimit: number;

  private adapterState: AdapterState = 'PoweredOn';
  private readonly stateListeners = new Set<(state: AdapterState) => void>();
  private readonly links = new Map<string, FakeLink>();
  private readonly attemptQueue: FakeAttemptQueue;
  private readonly drawInteger: DrawInteger;

  constructor(straps: FakeStrap[], options: FakeBleManagerOptions = {}) {
    this.connectionLimit = options.connectionLimit ?? 6;
    this.drawInteger = createIntegerGenerator(options.seed ?? 1);
    this.attemptQueue = new FakeAttemptQueue({
      drawInteger: this.drawInteger,
      failurePercent: options.connectFailurePercent ?? RADIO_MODEL.connectFailurePercent,
      hasFreeSlot: () => this.links.size < this.connectionLimit,
      onConnected: strap => this.links.set(strap.id, new FakeLink(strap)),
    });
    straps.forEach(strap => this.addStrap(strap));
  }

  addStrap(strap: FakeStrap): void {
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
        this.attemptQueue.rejectAttempts(strapId, 'BluetoothPoweredOff'),
      );
    }
    setTimeout(() => this.stateListeners.forEach(listener => listener(state)), 0);
  }

  getConnectedIds(): string[] {
    return [...this.links.keys()].sort();
  }

  getPendingIds(): string[] {
    return this.attemptQueue.getPendingIds();
  }

  getRunningScans(): FakeScan[] {
    return this.scans.filter(scan => scan.isRunning);
  }

  onStateChange(listener: (state: AdapterState) => void, emitCurrentState: boolean): Subscription {
    this.stateListeners.add(listener);
    if (emitCurrentState) {
      Promise.resolve().then(() => listener(this.adapterState));
    }
    return { remove: () => this.stateListeners.delete(listener) };
  }

  async startDeviceScan(
    serviceUuids: string[] | null,
    options: ScanOptions,
    listener: BleListener<Advertisement>,
  ): Promise<void> {
    const errorName = this.getScanErrorName();
    const isRunning = errorName === null;
    this.scans.push({ startedAt: Date.now(), serviceUuids, options, listener, isRunning });
    if (errorName !== null) {
      setTimeout(() => listener(new FakeBleError(errorName), null), 0);
    }
  }

  /** As in ble-plx, this stops only the latest scan, so an earlier one that was not stopped leaks. */
  async stopDeviceScan(): Promise<void> {
    const latestScan = this.scans[this.scans.length - 1];
    if (latestScan !== undefined) {
      latestScan.isRunning = false;
    }
  }

  async connectToDevice(strapId: string, { timeout }: ConnectionOptions): Promise<void> {
    this.attempts.push({ strapId, startedAt: Date.now() });
    if (this.adapterState !== 'PoweredOn') {
      throw new FakeBleError('BluetoothPoweredOff');
    }
    this.dropLink(strapId);
    await this.attemptQueue.runAttempt(strapId, timeout ?? DEFAULT_ATTEMPT_TIMEOUT_MS);
  }

  async cancelDeviceConnection(strapId: string): Promise<void> {
    if (this.getPendingIds().includes(strapId)) {
      this.attemptQueue.rejectAttempts(strapId, 'OperationCancelled');
      return;
    }
    await this.getLink(strapId).runOperation(RADIO_MODEL.disconnectDurationMs);
    this.dropLink(strapId);
  }

  onDeviceDisconnected(strapId: string, listener: () => void): Subscription {
    return this.getLink(strapId).addCloseListener(listener);
  }

  async discoverAllServicesAndCharacteristicsForDevice(strapId: string): Promise<void> {
    await this.getLink(strapId).runOperation(this.drawInteger(RADIO_MODEL.discoveryDurationMs));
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

  private sendAdvertisement(strap: FakeStrap): void {
    this.attemptQueue.handleAdvertisement(strap);
    for (const { serviceUuids, listener } of this.getRunningScans()) {
      const isReceived =
        serviceUuids === null
          ? this.appState.currentState !== 'background'
          : serviceUuids.some(uuid => strap.serviceUuids.includes(uuid));
      if (isReceived) {
        listener(null, createAdvertisement(strap, Date.now()));
      }
    }
  }

  private getScanErrorName(): BleErrorName | null {
    if (this.adapterState !== 'PoweredOn') {
      return 'BluetoothPoweredOff';
    }
    const recentScans = this.scans.filter(
      ({ startedAt }) => Date.now() - startedAt < RADIO_MODEL.scanStartWindowMs,
    );
    return recentScans.length < RADIO_MODEL.maxScanStartCount
      ? this.scanErrorName
      : 'ScanStartFailed';
  }

  private getLink(strapId: string): FakeLink {
    const link = this.links.get(strapId);
    if (link === undefined) {
      throw new FakeBleError('DeviceNotConnected');
    }
    return link;
  }
}
