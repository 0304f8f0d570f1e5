import { BleHeartRateSource } from '../../../src/services/heartRate/BleHeartRateSource';
import type { HeartRateEvent } from '../../../src/services/heartRate/HeartRateSource';
import { FakeBleManager, type FakeBleManagerOptions } from '../../fakes/bluetooth/FakeBleManager';
import type { FakeStrap } from '../../fakes/bluetooth/fakeStrap';
import { advanceTimersBySeconds } from '../../support/timers';

type EventOfType<Type> = Extract<HeartRateEvent, { type: Type }>;

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** An idle production source with an initial limit of 6, on a fake clock that starts at 0. */
export function createRadio(straps: FakeStrap[], options: FakeBleManagerOptions = {}) {
  jest.useFakeTimers({ now: 0 });
  const manager = new FakeBleManager(straps, { connectFailurePercent: 0, ...options });
  suspendIntervalsInBackground(manager);
  const source = new BleHeartRateSource({
    createClient: () => manager,
    initialConnectionLimit: 6,
    appState: manager.appState,
    getTime: () => Date.now(),
  });
  let events: HeartRateEvent[] = [];
  source.addListener(event => events.push(event));

  /** Returns the events of `type` since the last call of `clearEvents`. */
  function getEvents<Type extends HeartRateEvent['type']>(type: Type): EventOfType<Type>[] {
    return events.filter((event): event is EventOfType<Type> => event.type === type);
  }

  function clearEvents(): void {
    events = [];
  }

  /** Advances the clock, and returns the sorted ids of the straps that are read meanwhile. */
  async function collectReadIds(seconds: number): Promise<string[]> {
    clearEvents();
    await advanceTimersBySeconds(seconds);
    return [...new Set(getEvents('reading').map(({ strapId }) => strapId))].sort();
  }

  function setSession(strapIds: string[], sessionId = 'session-1'): void {
    source.setTarget({ mode: 'lesson', sessionId, strapIds });
  }

  return { manager, source, getEvents, clearEvents, collectReadIds, setSession };
}

/** Starts a session with all of `straps`, and runs it for `seconds`. */
export async function runSession(
  straps: FakeStrap[],
  seconds: number,
  options?: FakeBleManagerOptions,
) {
  const radio = createRadio(straps, options);
  radio.setSession(getStrapIds(straps));
  await advanceTimersBySeconds(seconds);
  return radio;
}

export function getStrapIds(straps: FakeStrap[]): string[] {
  return straps.map(strap => strap.id).sort();
}

/** Android stops the app's timers in the background. The fake radio uses only `setTimeout`. */
function suspendIntervalsInBackground({ appState }: FakeBleManager): void {
  const setFakeInterval = setInterval;
  jest.spyOn(globalThis, 'setInterval').mockImplementation((callback, periodMs) =>
    setFakeInterval(() => {
      if (appState.currentState !== 'background') {
        callback();
      }
    }, periodMs),
  );
}
