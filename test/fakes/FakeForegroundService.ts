import type { ForegroundService } from '../../src/services/foregroundService/ForegroundService';

export class FakeForegroundService implements ForegroundService {
  isRunning = false;

  async startService(): Promise<void> {
    this.isRunning = true;
  }

  async stopService(): Promise<void> {
    this.isRunning = false;
  }
}
