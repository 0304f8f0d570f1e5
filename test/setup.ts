import { installFakeTimers } from './support/timers';

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  installFakeTimers('2027-01-08T10:05:00Z');
});
