import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NearbyStrap } from '../domain/straps/detections';
import { NearbyStrapTracker } from '../domain/straps/NearbyStrapTracker';
import { sortStraps, type Strap } from '../domain/straps/strap';
import { removeForgottenStraps, updateStrapList } from '../domain/straps/strapList';
import type {
  BluetoothState,
  HeartRateEvent,
  MonitoringTarget,
} from '../services/heartRate/HeartRateSource';
import type { Services } from '../services/Services';
import { getMonotonicMs } from '../utils/monotonicTime';
import { SECOND_MS } from '../utils/time';
import type { StrapState } from './strapStore';

/** Without a list on screen, detections only re-link new identifiers and update `lastSeenAt`. */
const UNLISTED_PUBLISH_PERIOD_MS = 10 * SECOND_MS;

interface SessionStraps {
  sessionId: string;
  strapIds: string[];
}

export interface RadioState {
  /** True while a session with straps, or a list of nearby straps, needs Bluetooth. */
  isNeeded: boolean;
  permission: 'notRequested' | 'requesting' | 'granted' | 'denied';
  bluetoothState: BluetoothState;
  /** Null unless straps share the connections by rotation. */
  rotationIntervalSeconds: number | null;
  rotationExemptIds: ReadonlySet<string>;
  isBatteryLowByStrap: Record<string, boolean>;
  /** Updated once a second during discovery. */
  nearbyStraps: NearbyStrap[];
  /** The known straps, and every other strap that the current discovery has detected. */
  listedStraps: Strap[];
  /** Keeps both lists current until the returned function is called. */
  startDiscovery(): () => void;
  setSession(session: SessionStraps | null): void;
  /** False for a strap outside the session, which is then not connected. */
  isMonitored(strapId: string): boolean;
  /** Detects a permission that was granted in the system's Settings. */
  recheckPermission(): Promise<void>;
  handleEvent(event: HeartRateEvent): void;
}

export type BluetoothError = Exclude<BluetoothState, 'on'>;

/** The state that prevents reading straps while they are needed, or null. */
export function selectBluetoothError(state: RadioState): BluetoothError | null {
  const bluetoothState = state.permission === 'denied' ? 'unauthorized' : state.bluetoothState;
  return state.isNeeded && bluetoothState !== 'on' ? bluetoothState : null;
}

/** The time between the turns of `strapId`, or null if it does not wait for turns. */
export function selectRotationSeconds(state: RadioState, strapId: string): number | null {
  return state.rotationExemptIds.has(strapId) ? null : state.rotationIntervalSeconds;
}

export function createRadioStore(
  { bluetoothPermission, heartRateSource }: Services,
  strapStore: StoreApi<StrapState>,
): StoreApi<RadioState> {
  const tracker = new NearbyStrapTracker();
  let session: SessionStraps | null = null;
  let discoveryCount = 0;
  let publishedAtMs = -Infinity;
  let publishedSeenCount = 0;
  let publishTimer: ReturnType<typeof setInterval> | undefined;

  return createStore<RadioState>((set, get) => {
    function getTarget(): MonitoringTarget {
      if (!get().isNeeded || get().permission !== 'granted') {
        return { mode: 'idle' };
      }
      return session ? { mode: 'lesson', ...session } : { mode: 'discovery' };
    }

    function updateRadio(): void {
      const isNeeded = discoveryCount > 0 || (session !== null && session.strapIds.length > 0);
      set({ isNeeded });
      heartRateSource.setTarget(getTarget());
      clearInterval(publishTimer);
      if (!isNeeded) {
        tracker.clear();
        return;
      }
      publishTimer = setInterval(publishIfDue, SECOND_MS);
      if (get().permission === 'notRequested') {
        set({ permission: 'requesting' });
        applyPermission(bluetoothPermission.requestPermission());
      }
    }

    async function applyPermission(result: Promise<boolean>): Promise<void> {
      const isGranted = await result.catch(() => false);
      set({ permission: isGranted ? 'granted' : 'denied' });
      updateRadio();
    }

    function publishIfDue(): void {
      const isOverdue = getMonotonicMs() - publishedAtMs >= UNLISTED_PUBLISH_PERIOD_MS;
      if (discoveryCount > 0 || tracker.getSeenCount() !== publishedSeenCount || isOverdue) {
        publishNearbyStraps();
      }
    }

    function publishNearbyStraps(): void {
      publishedAtMs = getMonotonicMs();
      publishedSeenCount = tracker.getSeenCount();
      const nearbyStraps = tracker.listStraps(Date.now());
      if (discoveryCount > 0) {
        const { straps } = strapStore.getState();
        const listedStraps = updateStrapList(get().listedStraps, straps, nearbyStraps);
        set({ nearbyStraps, listedStraps });
      }
      strapStore.getState().recordDetections(nearbyStraps);
    }

    function stopDiscovery(): void {
      discoveryCount -= 1;
      updateRadio();
      if (discoveryCount === 0) {
        set({ nearbyStraps: [], listedStraps: sortStraps(strapStore.getState().straps) });
      }
    }

    strapStore.subscribe(({ straps }, previous) => {
      // Forgetting a strap and re-linking it both remove an identifier.
      const removedIds = new Set(previous.straps.map(strap => strap.id));
      straps.forEach(strap => removedIds.delete(strap.id));
      const remainingStraps = removeForgottenStraps(
        get().listedStraps,
        removedIds,
        get().nearbyStraps,
      );
      set({ listedStraps: updateStrapList(remainingStraps, straps, get().nearbyStraps) });
    });

    return {
      isNeeded: false,
      permission: 'notRequested',
      bluetoothState: 'on',
      rotationIntervalSeconds: null,
      rotationExemptIds: new Set(),
      isBatteryLowByStrap: {},
      nearbyStraps: [],
      listedStraps: sortStraps(strapStore.getState().straps),

      startDiscovery() {
        discoveryCount += 1;
        updateRadio();
        publishNearbyStraps();
        return stopDiscovery;
      },

      setSession(newSession) {
        session = newSession;
        updateRadio();
      },

      isMonitored: strapId => session?.strapIds.includes(strapId) ?? true,

      async recheckPermission() {
        if (get().permission === 'denied') {
          await applyPermission(bluetoothPermission.isGranted());
        }
      },

      handleEvent(event) {
        switch (event.type) {
          case 'detection':
            return tracker.recordDetection(event.strapId, event.name, event.rssi, Date.now());
          case 'reading':
            return tracker.recordReading(
              event.strapId,
              event.bpm,
              Date.now(),
              selectRotationSeconds(get(), event.strapId),
            );
          case 'battery':
            return set({
              isBatteryLowByStrap: { ...get().isBatteryLowByStrap, [event.strapId]: event.isLow },
            });
          case 'bluetoothState':
            return set({ bluetoothState: event.state });
          case 'rotation':
            return set({
              rotationIntervalSeconds: event.intervalSeconds,
              rotationExemptIds: new Set(event.exemptStrapIds),
            });
        }
      },
    };
  });
}
