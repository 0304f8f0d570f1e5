import { useState, type JSX } from 'react';
import { usePreviewStore, type PreviewState } from './previewStore';
import { getSimulatedStrap } from './simulatedStraps';

/** Fixes the bpm of one simulated strap, or stops it. A blank bpm returns it to the simulation. */
export function StrapControls(): JSX.Element {
  const { strapCount, strapOverrides } = usePreviewStore();
  const [strapIndex, setStrapIndex] = useState(0);
  const override = strapOverrides[strapIndex];

  function setOverride(value: PreviewState['strapOverrides'][number]): void {
    usePreviewStore.setState({ strapOverrides: { ...strapOverrides, [strapIndex]: value } });
  }

  return (
    <>
      <select
        aria-label="Simulated strap"
        value={strapIndex}
        onChange={event => setStrapIndex(Number(event.target.value))}
      >
        {Array.from({ length: strapCount }, (_, index) => (
          <option key={index} value={index}>
            {index + 1}: {getSimulatedStrap(index).name}
          </option>
        ))}
      </select>
      <input
        type="number"
        aria-label="Simulated bpm"
        placeholder="bpm"
        value={typeof override === 'number' ? override : ''}
        onChange={({ target }) => setOverride(target.value ? target.valueAsNumber : undefined)}
      />
      <label>
        <input
          type="checkbox"
          checked={override === 'stopped'}
          onChange={({ target }) => setOverride(target.checked ? 'stopped' : undefined)}
        />
        Stop strap
      </label>
    </>
  );
}
