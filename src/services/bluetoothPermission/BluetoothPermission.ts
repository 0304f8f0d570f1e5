export type SettingsPage = 'application' | 'bluetooth' | 'location';

export interface BluetoothPermission {
  /** Never shows the system prompt. */
  isGranted(): Promise<boolean>;
  /** Shows the system prompt if the platform still allows it. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  /** iOS lets an app open its own page only, so it ignores `page`. */
  openSettings(page: SettingsPage): Promise<void>;
}
