import { getSignalStrength } from '../../../src/domain/straps/signal';

test.each([
  [-70, 'strong'],
  [-71, 'good'],
  [-85, 'good'],
  [-86, 'weak'],
])('%d dBm is a %s signal', (rssi, expected) => {
  expect(getSignalStrength(rssi)).toBe(expected);
});
