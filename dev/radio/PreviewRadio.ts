import type { HeartRateSource } from '../../src/services/heartRate/HeartRateSource';

export const RADIO_LABELS = {
  scripted: 'ideal',
  ios: 'iPad in a gym',
  android: 'Android in a gym',
  polar: 'Polar straps in a gym',
};

export type RadioName = keyof typeof RADIO_LABELS;

export interface PreviewStrap {
  id: string;
  name: string;
  bpm: number;
  rssi: number;
  isInRange: boolean;
  isBatteryLow: boolean;
}

export interface RadioEnvironment {
  bluetoothState: 'on' | 'off' | 'unauthorized';
  straps: PreviewStrap[];
}

/** A source of heart rates, and the simulated surroundings that it reads. */
export interface PreviewRadio {
  source: HeartRateSource;
  applyEnvironment(environment: RadioEnvironment): void;
}
