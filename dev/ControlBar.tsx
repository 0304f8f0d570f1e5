import { clear } from 'idb-keyval';
import { useState, type JSX } from 'react';
import type { AppStore } from '../src/store/appStore';
import { BILLING_OUTCOMES, type BillingOutcome } from './FakeBilling';
import { usePreviewStore } from './previewStore';
import { RegionSelect } from './RegionSelect';
import { SAMPLE_STRAP_COUNT, storeSampleData } from './sampleData/storeSampleData';
import { StrapControls } from './StrapControls';

interface ControlBarProps {
  appStore: AppStore;
}

const FLAG_LABELS = [
  ['hasProjector', 'Projector'],
  ['isBluetoothOff', 'Bluetooth off'],
  ['isPermissionDenied', 'Deny permission'],
  ['failsWrites', 'Fail writes'],
  ['failsExports', 'Fail exports'],
  ['isSubscribed', 'Subscribed'],
] as const;

export function ControlBar({ appStore }: ControlBarProps): JSX.Element {
  const state = usePreviewStore();
  const { setState } = usePreviewStore;
  const [isBusy, setIsBusy] = useState(false);

  async function reinstallApp(hasSampleData: boolean): Promise<void> {
    const { services, disposeStores } = appStore.getState();
    setIsBusy(true);
    disposeStores();
    setState({ ...usePreviewStore.getInitialState(), countryCode: state.countryCode });
    await clear();
    if (hasSampleData) {
      setState({ strapCount: SAMPLE_STRAP_COUNT });
      await storeSampleData(services);
    }
    location.reload();
  }

  if (state.isCollapsed) {
    return (
      <aside aria-label="Preview controls" className="control-bar collapsed">
        <button aria-label="Show controls" onClick={() => setState({ isCollapsed: false })}>
          ▾
        </button>
      </aside>
    );
  }
  return (
    <aside aria-label="Preview controls" className="control-bar">
      <button aria-label="Hide controls" onClick={() => setState({ isCollapsed: true })}>
        ▴
      </button>
      <button disabled={isBusy} onClick={() => reinstallApp(true)}>
        Load samples
      </button>
      <button disabled={isBusy} onClick={() => reinstallApp(false)}>
        Fresh install
      </button>
      <StrapControls />
      {FLAG_LABELS.map(([flag, label]) => (
        <label key={flag}>
          <input
            type="checkbox"
            checked={state[flag]}
            onChange={event => setState({ [flag]: event.target.checked })}
          />
          {label}
        </label>
      ))}
      <select
        aria-label="Store outcome"
        value={state.billingOutcome}
        onChange={event => setState({ billingOutcome: event.target.value as BillingOutcome })}
      >
        {BILLING_OUTCOMES.map(outcome => (
          <option key={outcome} value={outcome}>
            Store: {outcome}
          </option>
        ))}
      </select>
      <RegionSelect />
    </aside>
  );
}
