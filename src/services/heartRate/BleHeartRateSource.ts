import type { AppStateSource } from '../appState/AppStateSource';
import { isHeartRateDevice } from './advertisement';
import type { AdapterState, Advertisement, BleClient } from './BleClient';
import { ConnectionPool } from './ConnectionPool';
import type {
  BluetoothState,
  HeartRateEvent,
  HeartRateListener,
  HeartRateSource,
  MonitoringTarget,
} from './HeartRateSource';
import { Scanner } from './Scanner';
import { StrapTracker } from './StrapTracker';

const UPDATE_PERIOD_MS = 250;

/** `Unknown` and `Resetting` are transient, and are not reported. */
const UNAVAILABLE_STATES: Partial<Record<AdapterState, BluetoothState>> = {
  PoweredOff: 'off',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
};

export interface BleHeartRateSourceOptions {
  /** Called once, for the first target that is not idle: a new `BleManager` prompts on iOS. */
  createClient(): BleClient;
  initialConnectionLimit: number;
  appState: AppStateSource;
  /** Returns monotonic time in ms, so that a change of the wall clock has no effect. */
  getTime(): number;
}

interface Radio {
  scanner: Scanner;
  pool: ConnectionPool;
}

/** Synchronizes the scan and the connections with the target, the adapter and the app's state. */
export class BleHeartRateSource implements HeartRateSource {
  private readonly listeners = new Set<HeartRateListener>();
  private readonly straps = new Map<string, StrapTracker>();
  private target: MonitoringTarget = { mode: 'idle' };
  private radio: Radio | null = null;
  private adapterState: AdapterState = 'Unknown';
  private updateTimer: ReturnType<typeof setInterval> | undefined;
  private updatedAt = -Infinity;
  private emittedState: BluetoothState | undefined;
  private emittedIntervalSeconds: number | null = null;

  constructor(private readonly options: BleHeartRateSourceOptions) {}

  setTarget(target: MonitoringTarget): void {
    if (getSessionKey(target) !== getSessionKey(this.target)) {
      this.radio?.pool.resetEstimates();
      this.straps.forEach(strap => strap.resetForTarget());
      // The listener can be newer than the last change of state, as after Erase all data.
      this.emittedState = undefined;
      clearInterval(this.updateTimer);
      if (target.mode !== 'idle') {
        this.radio ??= this.createRadio();
        this.updateTimer = setInterval(() => this.updateRadio(), UPDATE_PERIOD_MS);
      }
    }
    this.target = target;
    this.updateRadio();
  }

  addListener(listener: HeartRateListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** The client and its subscriptions last as long as the process. */
  private createRadio(): Radio {
    const { createClient, initialConnectionLimit, appState, getTime } = this.options;
    const client = createClient();
    const onActivity = () => this.updateRadio();
    appState.addEventListener('change', onActivity);
    client.onStateChange(adapterState => {
      this.adapterState = adapterState;
      this.updateRadio();
    }, true);
    return {
      scanner: new Scanner(client, advertisement => this.handleAdvertisement(advertisement)),
      pool: new ConnectionPool({ client, initialConnectionLimit, getTime, onActivity }),
    };
  }

  private handleAdvertisement(advertisement: Advertisement): void {
    let strap = this.straps.get(advertisement.id);
    if (strap === undefined) {
      if (!isHeartRateDevice(advertisement)) {
        return;
      }
      strap = new StrapTracker(advertisement.id, event => this.emitEvent(event));
      this.straps.set(advertisement.id, strap);
    }
    const now = this.options.getTime();
    strap.recordAdvertisement(advertisement, now);
    // Android stops `updateTimer` in the background, where packets drive the updates instead.
    if (now - this.updatedAt > UPDATE_PERIOD_MS) {
      this.updateRadio();
    }
  }

  private updateRadio(): void {
    if (this.radio === null) {
      return;
    }
    const { scanner, pool } = this.radio;
    const { mode } = this.target;
    const now = this.options.getTime();
    const isInBackground = this.options.appState.currentState === 'background';
    const isRadioRequired = mode === 'lesson' || (mode === 'discovery' && !isInBackground);
    this.updatedAt = now;

    if (isRadioRequired && this.adapterState === 'PoweredOn') {
      scanner.updateScan(isInBackground ? 'filtered' : 'unfiltered', now);
      pool.updateConnections(this.getMonitoredStraps(), now);
    } else {
      scanner.stopScan();
      pool.updateConnections([], now);
    }
    this.emitStatusChanges(this.radio);
  }

  private getMonitoredStraps(): StrapTracker[] {
    const straps = [...this.straps.values()];
    if (this.target.mode !== 'lesson') {
      return straps;
    }
    const strapIds = new Set(this.target.strapIds);
    return straps.filter(strap => strapIds.has(strap.strapId));
  }

  private emitStatusChanges({ scanner, pool }: Radio): void {
    const state =
      this.adapterState === 'PoweredOn'
        ? scanner.getBluetoothState()
        : UNAVAILABLE_STATES[this.adapterState];
    if (state !== undefined && state !== this.emittedState) {
      this.emittedState = state;
      this.emitEvent({ type: 'bluetoothState', state });
    }
    const intervalSeconds = pool.getRotationIntervalSeconds();
    if (intervalSeconds !== this.emittedIntervalSeconds) {
      this.emittedIntervalSeconds = intervalSeconds;
      this.emitEvent({ type: 'rotation', intervalSeconds });
    }
  }

  private emitEvent(event: HeartRateEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}

/** Targets that differ only in `strapIds` have the same key. */
function getSessionKey(target: MonitoringTarget): string {
  return target.mode === 'lesson' ? `lesson:${target.sessionId}` : target.mode;
}
