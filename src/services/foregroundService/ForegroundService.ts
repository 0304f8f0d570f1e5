/** Keeps the process and its timers running while the app is in the background. */
export interface ForegroundService {
  /** Android allows it only while the app is visible, and has the Bluetooth permission. */
  startService(): Promise<void>;
  stopService(): Promise<void>;
}
