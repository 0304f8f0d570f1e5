import type { AppStateStatus } from 'react-native';
import type { AppStateSource } from '../../../src/services/appState/AppStateSource';

export class FakeAppState implements AppStateSource {
  currentState: AppStateStatus = 'active';
  private readonly listeners = new Set<() => void>();

  addEventListener(_type: 'change', listener: () => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  setState(state: AppStateStatus): void {
    this.currentState = state;
    this.listeners.forEach(listener => listener());
  }
}
