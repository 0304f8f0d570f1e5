export interface BluetoothPermission {
  /** Never shows the system prompt. */
  isGranted(): Promise<boolean>;
  /** Shows the system prompt if the platform still allows it. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}
