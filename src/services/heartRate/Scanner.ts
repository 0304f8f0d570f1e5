import type { ScanMode } from 'react-native-ble-plx';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import {
  BLE_ERROR_CODES,
  getErrorCode,
  UUIDS,
  type Advertisement,
  type BleClient,
} from './BleClient';
import type { BluetoothState } from './HeartRateSource';

const FILTER_UUIDS = [UUIDS.heartRateService, UUIDS.polarService, UUIDS.huamiService];
const LOW_LATENCY_SCAN_MODE: ScanMode.LowLatency = 2;
/** Android silently downgrades a scan after 10 to 30 minutes. */
const RESTART_PERIOD_MS = 4 * MINUTE_MS;
/** Android refuses more than 5 starts in 30 s. One start is left as a margin. */
const MAX_STARTS_PER_WINDOW = 4;
const START_WINDOW_MS = 30 * SECOND_MS;
const RETRY_DELAY_MS = 10 * SECOND_MS;
/** No event confirms a start, so a scan counts as running after this long without an error. */
const START_CONFIRMATION_MS = SECOND_MS;

/** Only a `filtered` scan works in the background, but it misses Polar packets without 0x180D. */
export type ScanType = 'unfiltered' | 'filtered';

interface Scan {
  type: ScanType;
  startedAt: number;
  hasFailed: boolean;
}

/** Keeps one scan running within Android's limits. It has no timer: the owner calls `updateScan`. */
export class Scanner {
  private scan: Scan | null = null;
  private startTimes: number[] = [];
  private lastErrorCode: unknown;

  constructor(
    private readonly client: BleClient,
    private readonly onAdvertisement: (advertisement: Advertisement) => void,
  ) {}

  /** Android reports a missing permission and disabled location services only as scan errors. */
  getBluetoothState(): BluetoothState {
    switch (this.lastErrorCode) {
      case BLE_ERROR_CODES.bluetoothUnauthorized:
        return 'unauthorized';
      case BLE_ERROR_CODES.locationServicesDisabled:
        return 'locationOff';
      default:
        return 'on';
    }
  }

  /** Starts, retries or restarts the scan when that is due. */
  updateScan(type: ScanType, now: number): void {
    const { scan } = this;
    if (scan !== null && !scan.hasFailed && now - scan.startedAt >= START_CONFIRMATION_MS) {
      this.lastErrorCode = undefined;
    }
    const isStartDue =
      scan?.type !== type ||
      now - scan.startedAt >= (scan.hasFailed ? RETRY_DELAY_MS : RESTART_PERIOD_MS);
    this.startTimes = this.startTimes.filter(startedAt => now - startedAt < START_WINDOW_MS);
    if (isStartDue && this.startTimes.length < MAX_STARTS_PER_WINDOW) {
      this.startScan(type, now);
    }
  }

  stopScan(): void {
    if (this.scan !== null) {
      this.scan = null;
      // A rejection means that no native scan is running.
      this.client.stopDeviceScan().catch(() => undefined);
    }
  }

  private startScan(type: ScanType, now: number): void {
    // ble-plx leaks the previous listener unless its scan is stopped first, even a failed one.
    this.stopScan();
    const scan: Scan = { type, startedAt: now, hasFailed: false };
    this.scan = scan;
    this.startTimes.push(now);

    const handleError = (error: unknown) => {
      scan.hasFailed = true;
      this.lastErrorCode = getErrorCode(error);
    };
    this.client
      .startDeviceScan(
        type === 'filtered' ? FILTER_UUIDS : null,
        { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE },
        (error, advertisement) => {
          if (advertisement === null) {
            handleError(error);
          } else {
            this.onAdvertisement(advertisement);
          }
        },
      )
      .catch(handleError);
  }
}
