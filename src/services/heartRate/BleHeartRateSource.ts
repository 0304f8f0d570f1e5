import { RADIO_PROFILES, type RadioPlatform } from '../../domain/bluetooth/radioProfile';
import { SECOND_MS } from '../../utils/time';
import type { AppStateSource } from '../appState/AppStateSource';
import { UUIDS, type AdapterState, type BleClient } from './BleClient';
import { ConnectionPool } from './ConnectionPool';
import type {
  BluetoothState,
  HeartRateEvent,
  HeartRateListener,
  HeartRateSource,
  MonitoringTarget,
} from './HeartRateSource';
import { Scanner } from './Scanner';
import { StrapRegistry } from './StrapRegistry';
import type { StrapTracker } from './StrapTracker';

const UPDATE_PERIOD_MS = 500;
/** Shorter than the time for which a strap counts as reachable. */
const SYSTEM_CONNECTION_PERIOD_MS = 2 * SECOND_MS;

/** `Unknown` and `Resetting` are transient, and are not reported. */
const UNAVAILABLE_STATES: Partial<Record<AdapterState, BluetoothState>> = {
  PoweredOff: 'off',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
};

export interface BleHeartRateSourceOptions {
  /** Called once, for the first target that is not idle: a new `BleManager` prompts on iOS. */
  createClient(): BleClient;
  platform: RadioPlatform;
  appState: AppStateSource;
  /** Returns monotonic time in ms, so that a change of the wall clock has no effect. */
  getTime(): number;
}

interface Radio {
  client: BleClient;
  scanner: Scanner;
  pool: ConnectionPool;
}

/** Synchronizes the scan and the connections with the target, the adapter and the app's state. */
export class BleHeartRateSource implements HeartRateSource {
  private listeners: HeartRateListener[] = [];
  private readonly registry = new StrapRegistry(event => this.emitEvent(event));
  private target: MonitoringTarget = { mode: 'idle' };
  private sessionStraps: StrapTracker[] = [];
  private radio: Radio | null = null;
  private adapterState: AdapterState = 'Unknown';
  private updateTimer: ReturnType<typeof setInterval> | undefined;
  private updatedAt = -Infinity;
  private systemConnectionsReadAt = -Infinity;
  private emittedState: BluetoothState | undefined;
  private emittedIntervalSeconds: number | null = null;
  private emittedExemptKey = '';

  constructor(private readonly options: BleHeartRateSourceOptions) {}

  setTarget(target: MonitoringTarget): void {
    if (getSessionKey(target) !== getSessionKey(this.target)) {
      this.radio?.pool.resetEstimates();
      this.registry.resetForTarget();
      // The listener can be newer than the last change of state, as after Erase all data.
      this.emittedState = undefined;
      clearInterval(this.updateTimer);
      if (target.mode !== 'idle') {
        this.radio ??= this.createRadio();
        this.updateTimer = setInterval(() => this.updateRadio(), UPDATE_PERIOD_MS);
      }
    }
    this.target = target;
    const strapIds = target.mode === 'lesson' ? [...new Set(target.strapIds)] : [];
    this.sessionStraps = strapIds.map(strapId => this.registry.getStrap(strapId));
    this.updateRadio();
  }

  addListener(listener: HeartRateListener): () => void {
    this.listeners = [...this.listeners, listener];
    return () => {
      this.listeners = this.listeners.filter(other => other !== listener);
    };
  }

  /** The client and its subscriptions last as long as the process. */
  private createRadio(): Radio {
    const { createClient, platform, appState, getTime } = this.options;
    const client = createClient();
    appState.addEventListener('change', () => this.updateRadio());
    client.onStateChange(adapterState => {
      this.adapterState = adapterState;
      this.updateRadio();
    }, true);
    const scanner = new Scanner(client, advertisement => {
      const now = getTime();
      this.registry.recordAdvertisement(advertisement, now);
      this.updateIfOverdue(now);
    });
    const pool = new ConnectionPool({
      client,
      profile: RADIO_PROFILES[platform],
      getTime,
      onStatusChange: () => this.updateRadio(),
      onPacket: () => this.updateIfOverdue(getTime()),
    });
    return { client, scanner, pool };
  }

  /** `updateTimer` can stop in the background, where packets drive the updates instead. */
  private updateIfOverdue(now: number): void {
    if (now - this.updatedAt > UPDATE_PERIOD_MS) {
      this.updateRadio();
    }
  }

  private updateRadio(): void {
    if (this.radio === null) {
      return;
    }
    const { scanner, pool } = this.radio;
    const { platform, appState, getTime } = this.options;
    const { mode } = this.target;
    const now = getTime();
    const isInBackground = appState.currentState === 'background';
    const isRadioRequired = mode === 'lesson' || (mode === 'discovery' && !isInBackground);
    const { hasBackgroundAdvertisements, hasSystemConnections } = RADIO_PROFILES[platform];
    const hasAdvertisements = !isInBackground || hasBackgroundAdvertisements;
    this.updatedAt = now;

    let straps: StrapTracker[] = [];
    if (isRadioRequired && this.adapterState === 'PoweredOn') {
      straps = mode === 'lesson' ? this.sessionStraps : this.registry.listStraps();
      scanner.updateScan(isInBackground || this.canFilterScan() ? 'filtered' : 'unfiltered', now);
      const isReadDue = now - this.systemConnectionsReadAt >= SYSTEM_CONNECTION_PERIOD_MS;
      if (hasSystemConnections && hasAdvertisements && isReadDue) {
        this.systemConnectionsReadAt = now;
        // The call rejects while Bluetooth is switching off, and the next period repeats it.
        this.readSystemConnections(this.radio).catch(() => undefined);
      }
    } else {
      scanner.stopScan();
    }
    pool.updateConnections(straps, hasAdvertisements, now);
    this.emitStateChange(scanner);
    this.emitRotationChange(pool, hasAdvertisements ? straps : [], now);
  }

  /** A filter keeps the packets of every phone and earbud in the gym away from JavaScript. */
  private canFilterScan(): boolean {
    const straps = this.sessionStraps;
    return straps.length > 0 && !straps.some(strap => strap.needsUnfilteredScan());
  }

  private async readSystemConnections({ client, pool }: Radio): Promise<void> {
    const devices = await client.connectedDevices([UUIDS.heartRateService]);
    const now = this.options.getTime();
    devices
      .filter(({ id }) => !pool.hasConnection(id))
      .forEach(({ id, name }) => this.registry.getStrap(id).recordSystemConnection(name, now));
  }

  private emitStateChange(scanner: Scanner): void {
    const state =
      this.adapterState === 'PoweredOn'
        ? scanner.getBluetoothState()
        : UNAVAILABLE_STATES[this.adapterState];
    if (state !== undefined && state !== this.emittedState) {
      this.emittedState = state;
      this.emitEvent({ type: 'bluetoothState', state });
    }
  }

  private emitRotationChange(
    pool: ConnectionPool,
    scannedStraps: StrapTracker[],
    now: number,
  ): void {
    const intervalSeconds = pool.getRotationIntervalSeconds();
    const exemptStrapIds =
      intervalSeconds === null
        ? undefined
        : scannedStraps.filter(strap => strap.isBroadcastExpected(now)).map(strap => strap.strapId);
    const exemptKey = exemptStrapIds?.join() ?? '';
    if (intervalSeconds !== this.emittedIntervalSeconds || exemptKey !== this.emittedExemptKey) {
      this.emittedIntervalSeconds = intervalSeconds;
      this.emittedExemptKey = exemptKey;
      this.emitEvent({ type: 'rotation', intervalSeconds, exemptStrapIds });
    }
  }

  private emitEvent(event: HeartRateEvent): void {
    for (const listener of this.listeners) {
      listener(event);
    }
  }
}

/** Targets that differ only in `strapIds` have the same key. */
function getSessionKey(target: MonitoringTarget): string {
  return target.mode === 'lesson' ? `lesson:${target.sessionId}` : target.mode;
}
