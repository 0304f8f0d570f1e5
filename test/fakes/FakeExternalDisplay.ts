import type {
  DisplayStatus,
  ExternalDisplay,
} from '../../src/services/externalDisplay/ExternalDisplay';

export class FakeExternalDisplay implements ExternalDisplay {
  private isConnected = false;
  private isProjectionEnabled = false;
  private readonly listeners = new Set<(status: DisplayStatus) => void>();

  getStatus(): DisplayStatus {
    if (!this.isConnected) {
      return 'disconnected';
    }
    return this.isProjectionEnabled ? 'projecting' : 'mirroring';
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.emitStatus();
  }

  setProjectionEnabled(isEnabled: boolean): void {
    this.isProjectionEnabled = isEnabled;
    this.emitStatus();
  }

  addListener(listener: (status: DisplayStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private emitStatus(): void {
    this.listeners.forEach(listener => listener(this.getStatus()));
  }
}
