import type { HeartRateEvent } from '../../../src/services/heartRate/HeartRateSource';
import { createSimulatedSource } from '../../fakes/bluetooth/createSimulatedSource';
import { FakeBleManager, type FakeBleManagerOptions } from '../../fakes/bluetooth/FakeBleManager';
import type { FakeStrap } from '../../fakes/bluetooth/fakeStrap';
import { LOSS_MODELS } from '../../fakes/bluetooth/radioModel';
import { advanceTimersBySeconds } from '../../support/timers';

type EventOfType<Type> = Extract<HeartRateEvent, { type: Type }>;

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** An idle production source, on a fake clock that starts at 0. The default radio never fails. */
export function createRadio(straps: FakeStrap[], options: FakeBleManagerOptions = {}) {
  jest.useFakeTimers({ now: 0 });
  const lossModel = { ...LOSS_MODELS.lossless, connectFailurePercent: 0 };
  const manager = new FakeBleManager(straps, { lossModel, ...options });
  suspendIntervalsInBackground(manager);
  const source = createSimulatedSource(manager);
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

/** The app's timers can stop in the background. The fake radio uses only `setTimeout`. */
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
