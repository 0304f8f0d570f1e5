import type { BluetoothPermission } from '../../src/services/bluetoothPermission/BluetoothPermission';

export class FakeBluetoothPermission implements BluetoothPermission {
  isDenied = false;
  requestCount = 0;
  openSettingsCount = 0;

  async isGranted(): Promise<boolean> {
    return !this.isDenied;
  }

  async requestPermission(): Promise<boolean> {
    this.requestCount += 1;
    return !this.isDenied;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
