import { createStore, type StoreApi } from 'zustand/vanilla';
import { isValidBpm } from '../domain/heartRate';
import {
  isCheckFinished,
  type StrapCheck,
  type StrapResult,
} from '../domain/straps/strapCheck/strapCheck';
import { StrapCheckRecorder } from '../domain/straps/strapCheck/StrapCheckRecorder';
import type { HeartRateEvent } from '../services/heartRate/HeartRateSource';
import type { Services } from '../services/Services';
import { getMonotonicMs } from '../utils/monotonicTime';
import { SECOND_MS } from '../utils/time';
import { selectIsScanning } from './radioSelectors';
import { selectRotationSeconds, type RadioState } from './radioStore';

export interface StrapCheckState {
  /** Updated once a second until it is finished. */
  check: StrapCheck | null;
  /** Replaces the current check. */
  startCheck(): void;
  clearCheck(): void;
}

interface StrapCheckDependencies {
  radioStore: StoreApi<RadioState>;
  services: Services;
}

export function selectIsCheckRunning({ check }: StrapCheckState): boolean {
  return check !== null && !isCheckFinished(check);
}

export function createStrapCheckStore({
  radioStore,
  services,
}: StrapCheckDependencies): StoreApi<StrapCheckState> {
  let recorder = new StrapCheckRecorder();
  let stopCallbacks: (() => void)[] = [];

  function recordEvent(event: HeartRateEvent): void {
    if (event.type === 'detection') {
      recorder.recordDetection(event.strapId, event.rssi);
    } else if (event.type === 'reading' && isValidBpm(event.bpm)) {
      recorder.recordReading(event.strapId, getMonotonicMs());
    } else if (event.type === 'connection') {
      recorder.recordConnection(event.strapId, event.report);
    }
  }

  function stopRecording(): void {
    stopCallbacks.forEach(stopCallback => stopCallback());
    stopCallbacks = [];
  }

  function listResults(radio: RadioState): StrapResult[] {
    return radio.listedStraps.map(strap =>
      recorder.getResult(strap, {
        nowMs: getMonotonicMs(),
        isBatteryLow: radio.isBatteryLowByStrap[strap.id] ?? false,
        rotationSeconds: selectRotationSeconds(radio, strap.id),
        isMonitored: radio.isMonitored(strap.id),
      }),
    );
  }

  return createStore<StrapCheckState>((set, get) => {
    function resetCheck(): void {
      recorder = new StrapCheckRecorder();
      const startedAt = new Date().toISOString();
      set({ check: { startedAt, elapsedSeconds: 0, rotationIntervalSeconds: null, results: [] } });
    }

    function advanceCheck(): void {
      const radio = radioStore.getState();
      const { check } = get();
      if (
        check === null ||
        !selectIsScanning(radio) ||
        services.appState.currentState === 'background'
      ) {
        // A gap would be blamed on the straps, so the minute starts again.
        resetCheck();
        return;
      }
      set({
        check: {
          startedAt: check.startedAt,
          elapsedSeconds: check.elapsedSeconds + 1,
          rotationIntervalSeconds: radio.rotationIntervalSeconds,
          results: listResults(radio),
        },
      });
      if (!selectIsCheckRunning(get())) {
        stopRecording();
      }
    }

    return {
      check: null,

      startCheck() {
        stopRecording();
        resetCheck();
        const timer = setInterval(advanceCheck, SECOND_MS);
        stopCallbacks = [
          () => clearInterval(timer),
          services.heartRateSource.addListener(recordEvent),
          radioStore.getState().startDiscovery(),
        ];
      },

      clearCheck() {
        stopRecording();
        set({ check: null });
      },
    };
  });
}
