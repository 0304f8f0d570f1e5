import type {
  ConnectionOptions,
  Device,
  ScanOptions,
  State,
  Subscription,
} from 'react-native-ble-plx';

/** ble-plx reports every UUID in this 128-bit, lower-case form. */
function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export const UUIDS = {
  heartRateService: expandUuid('180d'),
  heartRateMeasurement: expandUuid('2a37'),
  batteryService: expandUuid('180f'),
  batteryLevel: expandUuid('2a19'),
  polarService: expandUuid('feee'),
  /** Mi Band and Amazfit devices advertise only this, whether or not they have 0x180D. */
  huamiService: expandUuid('fee0'),
};

/** Values of `BleErrorCode`. Importing the enum would load the native module. */
export const BLE_ERROR_CODES = {
  operationCancelled: 2,
  operationTimedOut: 3,
  bluetoothUnauthorized: 101,
  locationServicesDisabled: 601,
};

export interface BleClientError {
  errorCode: number;
}

export type AdapterState = `${State}`;

export type Advertisement = Pick<
  Device,
  'id' | 'name' | 'localName' | 'rssi' | 'serviceUUIDs' | 'manufacturerData'
>;

export interface CharacteristicValue {
  /** Base64. */
  value: string | null;
}

export type BleListener<Value> = (error: BleClientError | null, value: Value | null) => void;

/** The subset of ble-plx's `BleManager` that the app uses. */
export interface BleClient {
  onStateChange(listener: (state: AdapterState) => void, emitCurrentState: boolean): Subscription;
  startDeviceScan(
    serviceUuids: string[] | null,
    options: ScanOptions,
    listener: BleListener<Advertisement>,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  /** On iOS this includes other apps' connections. On Android it has only this app's. */
  connectedDevices(serviceUuids: string[]): Promise<Pick<Device, 'id' | 'name'>[]>;
  connectToDevice(deviceId: string, options: ConnectionOptions): Promise<unknown>;
  cancelDeviceConnection(deviceId: string): Promise<unknown>;
  onDeviceDisconnected(deviceId: string, listener: () => void): Subscription;
  discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<unknown>;
  readRSSIForDevice(deviceId: string): Promise<Pick<Device, 'rssi'>>;
  readCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
  ): Promise<CharacteristicValue>;
  monitorCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: BleListener<CharacteristicValue>,
  ): Subscription;
}

export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'errorCode' in error
    ? error.errorCode
    : undefined;
}
