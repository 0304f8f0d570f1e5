import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { BillingOutcome } from './FakeBilling';
import type { PreviewCountryCode } from './previewLocales';
import type { RadioName } from './radio/PreviewRadio';

/** The simulated device and billing state. It persists across a reload of the app. */
export interface PreviewState {
  isCollapsed: boolean;
  strapCount: number;
  /** By strap index. A strap without an entry follows the simulation. */
  strapOverrides: Record<number, number | 'stopped' | undefined>;
  hasProjector: boolean;
  isBluetoothOff: boolean;
  isPermissionDenied: boolean;
  radioName: RadioName;
  failsWrites: boolean;
  failsExports: boolean;
  billingOutcome: BillingOutcome;
  isSubscribed: boolean;
  countryCode: PreviewCountryCode;
}

export const usePreviewStore = create<PreviewState>()(
  persist(
    (): PreviewState => ({
      isCollapsed: false,
      strapCount: 6,
      strapOverrides: {},
      hasProjector: false,
      isBluetoothOff: false,
      isPermissionDenied: false,
      radioName: 'scripted',
      failsWrites: false,
      failsExports: false,
      billingOutcome: 'success',
      isSubscribed: false,
      countryCode: 'GB',
    }),
    { name: 'rallybeat-preview' },
  ),
);
