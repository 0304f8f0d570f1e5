import { useState, type JSX } from 'react';
import { MAX_STUDENTS_PER_CLASS } from '../src/domain/roster/student';
import { usePreviewStore, type PreviewState } from './previewStore';
import { RADIO_LABELS, type RadioName } from './radio/PreviewRadio';
import { getSimulatedStrap } from './simulatedStraps';

/**
 * Selects the radio and the number of straps, and fixes the bpm of one strap or stops it. A blank
 * bpm returns it to the simulation.
 */
export function StrapControls(): JSX.Element {
  const { radioName, strapCount, strapOverrides } = usePreviewStore();
  const [strapIndex, setStrapIndex] = useState(0);
  const override = strapOverrides[strapIndex];

  function setOverride(value: PreviewState['strapOverrides'][number]): void {
    usePreviewStore.setState({ strapOverrides: { ...strapOverrides, [strapIndex]: value } });
  }

  return (
    <>
      <select
        aria-label="Radio"
        value={radioName}
        onChange={event => usePreviewStore.setState({ radioName: event.target.value as RadioName })}
      >
        {Object.entries(RADIO_LABELS).map(([name, label]) => (
          <option key={name} value={name}>
            Radio: {label}
          </option>
        ))}
      </select>
      <select
        aria-label="Number in range"
        value={strapCount}
        onChange={event => usePreviewStore.setState({ strapCount: Number(event.target.value) })}
      >
        {Array.from({ length: MAX_STUDENTS_PER_CLASS + 1 }, (_, count) => (
          <option key={count} value={count}>
            In range: {count}
          </option>
        ))}
      </select>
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
