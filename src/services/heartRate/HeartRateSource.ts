import type { ConnectionReport } from '../../domain/bluetooth/connection';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported' | 'locationOff';

export type MonitoringTarget =
  /** No scan and no connection. */
  | { mode: 'idle' }
  /** Scans, and reads every strap in range. */
  | { mode: 'discovery' }
  /** Scans, and connects only to `strapIds`. A new `sessionId` resets the connection limit. */
  | { mode: 'lesson'; sessionId: string; strapIds: string[] };

export type HeartRateEvent =
  /** A strap is in range: it advertises, it notifies, or another app on the tablet holds it. */
  | { type: 'detection'; strapId: string; name: string | null; rssi: number | null }
  | { type: 'reading'; strapId: string; bpm: number }
  | { type: 'battery'; strapId: string; isLow: boolean }
  | { type: 'connection'; strapId: string; report: ConnectionReport }
  | { type: 'bluetoothState'; state: BluetoothState }
  /**
   * `intervalSeconds` is the typical time between a strap's readings, or null without rotation.
   * `exemptStrapIds` take no turns, because they broadcast.
   */
  | { type: 'rotation'; intervalSeconds: number | null; exemptStrapIds?: string[] };

export type HeartRateListener = (event: HeartRateEvent) => void;

export interface HeartRateSource {
  /**
   * The source starts idle, and must not trigger a permission prompt before another target is set.
   * Setting an equal target has no effect.
   */
  setTarget(target: MonitoringTarget): void;
  /** Returns a function that removes `listener`. */
  addListener(listener: HeartRateListener): () => void;
}
