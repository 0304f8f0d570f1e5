import { SECOND_MS } from '../src/utils/time';
import type { FakeHeartRateSource } from '../test/fakes/FakeHeartRateSource';
import { usePreviewStore } from './previewStore';
import { getSimulatedStrap, simulateBpm, simulateIntensity } from './simulatedStraps';

const LOW_BATTERY_STRAP_INDEX = 4;
const ROTATION_INTERVAL_SECONDS = 9;

/** Synchronizes the straps of `source` with the simulation and the control bar. */
export function startStrapSimulation(source: FakeHeartRateSource): void {
  function updateStraps(): void {
    const { strapCount, isRotating } = usePreviewStore.getState();
    for (let index = 0; index < strapCount; index += 1) {
      updateStrap(source, index);
    }
    const { id: strapId } = getSimulatedStrap(LOW_BATTERY_STRAP_INDEX);
    source.emitEvent({ type: 'battery', strapId, isLow: true });
    source.emitEvent({
      type: 'rotation',
      intervalSeconds: isRotating ? ROTATION_INTERVAL_SECONDS : null,
    });
  }

  updateStraps();
  setInterval(updateStraps, SECOND_MS);
  usePreviewStore.subscribe(updateStraps);
}

function updateStrap(source: FakeHeartRateSource, strapIndex: number): void {
  const { strapOverrides, isRotating } = usePreviewStore.getState();
  const seconds = Math.floor(Date.now() / SECOND_MS);
  const strap = getSimulatedStrap(strapIndex);
  const override = strapOverrides[strapIndex];
  if (override === 'stopped') {
    source.stopStream(strap.id);
    return;
  }
  source.startStream({
    ...strap,
    bpm: override ?? simulateBpm(strapIndex, seconds, simulateIntensity(seconds)),
    rssi: -52 - ((strapIndex * 13) % 40),
    isDisconnected: isRotating && (seconds + strapIndex) % ROTATION_INTERVAL_SECONDS !== 0,
  });
}
