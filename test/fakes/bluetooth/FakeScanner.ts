import type { ScanOptions } from 'react-native-ble-plx';
import type { RadioPlatform } from '../../../src/domain/bluetooth/radioProfile';
import type {
  AdapterState,
  Advertisement,
  BleListener,
} from '../../../src/services/heartRate/BleClient';
import { FakeAppState } from './FakeAppState';
import { createAdvertisement, type FakeStrap } from './fakeStrap';
import { FakeBleError, RADIO_MODEL, type BleErrorName } from './radioModel';

export interface FakeScan {
  startedAt: number;
  serviceUuids: string[] | null;
  options: ScanOptions;
  listener: BleListener<Advertisement>;
  isRunning: boolean;
  reportedIds: Set<string>;
}

/** The scanning half of `FakeBleManager`. */
export class FakeScanner {
  readonly appState = new FakeAppState();
  /** Every call of `startDeviceScan`, including refused ones. */
  readonly scans: FakeScan[] = [];
  /** Makes each new scan fail, as Android does without permission or location services. */
  scanErrorName: BleErrorName | null = null;
  protected adapterState: AdapterState = 'PoweredOn';

  constructor(readonly platform: RadioPlatform) {}

  getRunningScans(): FakeScan[] {
    return this.scans.filter(scan => scan.isRunning);
  }

  async startDeviceScan(
    serviceUuids: string[] | null,
    options: ScanOptions,
    listener: BleListener<Advertisement>,
  ): Promise<void> {
    const errorName = this.getScanErrorName();
    this.scans.push({
      startedAt: Date.now(),
      serviceUuids,
      options,
      listener,
      isRunning: errorName === null,
      reportedIds: new Set(),
    });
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

  /** In the background only a filtered scan works, and iOS ignores `allowDuplicates`. */
  protected reportAdvertisement(strap: FakeStrap): void {
    const isInBackground = this.appState.currentState === 'background';
    for (const { serviceUuids, listener, reportedIds } of this.getRunningScans()) {
      const isMatch =
        serviceUuids?.some(uuid => strap.serviceUuids.includes(uuid)) ?? !isInBackground;
      const isCoalesced = isInBackground && this.platform === 'ios' && reportedIds.has(strap.id);
      if (isMatch && !isCoalesced) {
        reportedIds.add(strap.id);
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
    return this.platform === 'android' && recentScans.length >= RADIO_MODEL.maxScanStartCount
      ? 'ScanStartFailed'
      : this.scanErrorName;
  }
}
