import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Both ends are inclusive. */
export interface IntegerRange {
  min: number;
  max: number;
}

/** Assumed values, none of them measured on hardware. docs/bluetooth.md lists them. */
export const RADIO_MODEL = {
  /** Drawn once for each strap. */
  advertisingIntervalMs: { min: 250, max: 1_000 },
  /** Drawn for each advertisement, so that straps do not stay in phase. */
  advertisingJitterMs: { min: 0, max: 10 },
  connectDurationMs: 150,
  connectFailureDelayMs: 1_000,
  connectionLimits: { android: 6, ios: 14 },
  notificationPeriodMs: 1_000,
  readDurationMs: 100,
  disconnectDurationMs: 100,
  maxScanStartCount: 5,
  scanStartWindowMs: 30_000,
};

export interface LossModel {
  advertisementLossPercent: number;
  connectFailurePercent: number;
  discoveryDurationMs: IntegerRange;
}

export const LOSS_MODELS = {
  lossless: {
    advertisementLossPercent: 0,
    connectFailurePercent: 5,
    discoveryDurationMs: { min: 800, max: 1_500 },
  },
  /** A gym. */
  lossy: {
    advertisementLossPercent: 30,
    connectFailurePercent: 15,
    discoveryDurationMs: { min: 1_000, max: 4_000 },
  },
} satisfies Record<string, LossModel>;

/** Values of ble-plx's `BleErrorCode`, kept apart from the app's so that tests check those. */
const ERROR_CODES = {
  OperationCancelled: 2,
  OperationTimedOut: 3,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  DeviceDisconnected: 201,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

export type BleErrorName = keyof typeof ERROR_CODES;

export class FakeBleError extends Error {
  readonly errorCode: number;

  constructor(errorName: BleErrorName) {
    super(errorName);
    this.errorCode = ERROR_CODES[errorName];
  }
}

export type DrawInteger = (range: IntegerRange) => number;

export function createIntegerGenerator(seed: number): DrawInteger {
  const generator = mersenne(seed);
  return ({ min, max }) => uniformInt(generator, min, max);
}
