import type { AppStateStatus } from 'react-native';

/** The subset of React Native's `AppState` that the app uses. */
export interface AppStateSource {
  readonly currentState: AppStateStatus;
  addEventListener(type: 'change', listener: () => void): { remove(): void };
}
