import type { AppStateStatus } from 'react-native';
import type { AppStateSource } from '../../../src/services/heartRate/BleHeartRateSource';

export class FakeAppState implements AppStateSource {
  currentState: AppStateStatus = 'active';
  private readonly listeners: (() => void)[] = [];

  addEventListener(_type: 'change', listener: () => void): void {
    this.listeners.push(listener);
  }

  setState(state: AppStateStatus): void {
    this.currentState = state;
    this.listeners.forEach(listener => listener());
  }
}
