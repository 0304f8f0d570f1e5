import { SECOND_MS } from '../src/utils/time';
import type { FakeHeartRateSource } from '../test/fakes/FakeHeartRateSource';
import { usePreviewStore } from './previewStore';

const LOW_BATTERY_STRAP_INDEX = 4;
const ROTATION_INTERVAL_SECONDS = 9;

export function getSimulatedStrap(strapIndex: number): { id: string; name: string } {
  return { id: `simulated-${strapIndex}`, name: `HRM ${40213 + strapIndex * 317}` };
}

/** A smooth curve per student around the class's `intensity`, from 0 (seated) to 1 (sprinting). */
export function simulateBpm(strapIndex: number, seconds: number, intensity: number): number {
  const personalOffset = 14 * Math.sin(strapIndex * 2.4);
  const slowWave = 17 * Math.sin(seconds / (31 + (strapIndex % 7) * 6) + strapIndex * 1.7);
  const fastWave = 3 * Math.sin(seconds / 4 + strapIndex);
  return Math.round(88 + 88 * intensity + personalOffset + slowWave + fastWave);
}

/** Keeps the straps of `source` in step with the simulation and the control bar. */
export function startStrapSimulation(source: FakeHeartRateSource): void {
  function updateStraps(): void {
    const { strapCount, strapOverrides, isRotating } = usePreviewStore.getState();
    const seconds = Math.floor(Date.now() / SECOND_MS);
    const intensity = 0.5 + 0.2 * Math.sin(seconds / 60);
    for (let index = 0; index < strapCount; index += 1) {
      const strap = getSimulatedStrap(index);
      const bpm = strapOverrides[index] ?? simulateBpm(index, seconds, intensity);
      const isDisconnected = isRotating && (seconds + index) % ROTATION_INTERVAL_SECONDS !== 0;
      if (bpm === 'stopped' || isDisconnected) {
        source.stopStream(strap.id);
      } else {
        source.startStream({ ...strap, bpm, rssi: -52 - ((index * 13) % 40) });
      }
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
