export type RadioPlatform = 'android' | 'ios';

export interface RadioProfile {
  initialConnectionLimit: number;
  maxPendingAttemptCount: number;
  /** False where a background scan reports each strap only once, which also ends broadcasts. */
  hasBackgroundAdvertisements: boolean;
  /**
   * Whether ble-plx's `connectedDevices` lists other apps' connections. On Android it does not, and
   * it crashes the app if a connection opens or closes while it iterates over its `HashMap`.
   */
  hasSystemConnections: boolean;
}

/**
 * Android connects serially. On iOS, more than 4 pending attempts gain nothing, and there are
 * reports of its Bluetooth service crashing under many.
 */
export const RADIO_PROFILES: Record<RadioPlatform, RadioProfile> = {
  android: {
    initialConnectionLimit: 6,
    maxPendingAttemptCount: 1,
    hasBackgroundAdvertisements: true,
    hasSystemConnections: false,
  },
  ios: {
    initialConnectionLimit: 12,
    maxPendingAttemptCount: 4,
    hasBackgroundAdvertisements: false,
    hasSystemConnections: true,
  },
};
