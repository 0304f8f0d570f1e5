import { MAX_STUDENTS_PER_CLASS } from '../../src/domain/roster/student';
import type {
  HeartRateListener,
  HeartRateSource,
  MonitoringTarget,
} from '../../src/services/heartRate/HeartRateSource';
import { SECOND_MS } from '../../src/utils/time';
import { POLAR_BROADCAST } from '../../test/fakes/bluetooth/fakeStrap';
import { usePreviewStore, type PreviewState } from '../previewStore';
import { getSimulatedStrap, simulateBpm, simulateIntensity } from '../simulatedStraps';
import { createLossyRadio } from './createLossyRadio';
import { createScriptedRadio } from './createScriptedRadio';
import type { PreviewRadio, PreviewStrap, RadioEnvironment, RadioName } from './PreviewRadio';

const LOW_BATTERY_STRAP_INDEX = 4;

const RADIO_FACTORIES: Record<RadioName, () => PreviewRadio> = {
  scripted: createScriptedRadio,
  ios: () => createLossyRadio('ios'),
  android: () => createLossyRadio('android'),
  polar: () => createLossyRadio('android', POLAR_BROADCAST),
};

/** Delegates to the radio that the control bar selects, which can change during a session. */
export class PreviewHeartRateSource implements HeartRateSource {
  private readonly listeners = new Set<HeartRateListener>();
  private readonly radios: Partial<Record<RadioName, PreviewRadio>> = {};
  private selectedRadio: PreviewRadio | undefined;
  private target: MonitoringTarget = { mode: 'idle' };

  constructor() {
    this.updateRadio();
    setInterval(() => this.updateRadio(), SECOND_MS);
    usePreviewStore.subscribe(() => this.updateRadio());
  }

  setTarget(target: MonitoringTarget): void {
    this.target = target;
    this.selectedRadio?.source.setTarget(target);
  }

  addListener(listener: HeartRateListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private updateRadio(): void {
    const state = usePreviewStore.getState();
    const radio = (this.radios[state.radioName] ??= this.createRadio(state.radioName));
    radio.applyEnvironment(simulateEnvironment(state));
    if (radio !== this.selectedRadio) {
      this.selectedRadio?.source.setTarget({ mode: 'idle' });
      this.selectedRadio = radio;
      radio.source.setTarget(this.target);
    }
  }

  private createRadio(radioName: RadioName): PreviewRadio {
    const radio = RADIO_FACTORIES[radioName]();
    radio.source.addListener(event => this.listeners.forEach(listener => listener(event)));
    return radio;
  }
}

function simulateEnvironment(state: PreviewState): RadioEnvironment {
  const seconds = Math.floor(Date.now() / SECOND_MS);
  const straps = Array.from({ length: MAX_STUDENTS_PER_CLASS }, (_, index): PreviewStrap => {
    const override = state.strapOverrides[index];
    return {
      ...getSimulatedStrap(index),
      bpm:
        typeof override === 'number'
          ? override
          : simulateBpm(index, seconds, simulateIntensity(seconds)),
      rssi: -52 - ((index * 13) % 40),
      isInRange: index < state.strapCount && override !== 'stopped',
      isBatteryLow: index === LOW_BATTERY_STRAP_INDEX,
    };
  });
  const poweredState = state.isPermissionDenied ? 'unauthorized' : 'on';
  return { bluetoothState: state.isBluetoothOff ? 'off' : poweredState, straps };
}
