import type {
  BluetoothState,
  HeartRateEvent,
  HeartRateListener,
  HeartRateSource,
  MonitoringTarget,
} from '../../src/services/heartRate/HeartRateSource';
import { SECOND_MS } from '../../src/utils/time';

export interface FakeStrap {
  id: string;
  name?: string;
  rssi?: number;
  bpm: number;
  /** A disconnected strap advertises, but sends no reading. */
  isDisconnected?: boolean;
}

/** Once a second, every strap advertises, and each strap in the target sends its `bpm`. */
export class FakeHeartRateSource implements HeartRateSource {
  target: MonitoringTarget = { mode: 'idle' };
  private bluetoothState: BluetoothState = 'on';
  private readonly straps = new Map<string, FakeStrap>();
  private readonly listeners = new Set<HeartRateListener>();
  private timer?: ReturnType<typeof setInterval>;

  setTarget(target: MonitoringTarget): void {
    this.target = target;
    if (target.mode === 'idle') {
      clearInterval(this.timer);
      this.timer = undefined;
    } else if (this.timer === undefined) {
      this.timer = setInterval(() => this.emitStreams(), SECOND_MS);
      this.emitEvent({ type: 'bluetoothState', state: this.bluetoothState });
    }
  }

  addListener(listener: HeartRateListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Brings a strap into range, or changes the fields of one that is in range. */
  startStream(strap: FakeStrap): void {
    this.straps.set(strap.id, { ...this.straps.get(strap.id), ...strap });
  }

  stopStream(strapId: string): void {
    this.straps.delete(strapId);
  }

  setBluetoothState(state: BluetoothState): void {
    this.bluetoothState = state;
    this.emitEvent({ type: 'bluetoothState', state });
  }

  emitEvent(event: HeartRateEvent): void {
    this.listeners.forEach(listener => listener(event));
  }

  private emitStreams(): void {
    if (this.bluetoothState !== 'on') {
      return;
    }
    const { target } = this;
    this.straps.forEach(({ id: strapId, name = null, rssi = -60, bpm, isDisconnected }) => {
      this.emitEvent({ type: 'detection', strapId, name, rssi });
      const isInTarget = target.mode !== 'lesson' || target.strapIds.includes(strapId);
      if (isInTarget && !isDisconnected) {
        this.emitEvent({ type: 'reading', strapId, bpm });
      }
    });
  }
}
