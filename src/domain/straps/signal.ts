export type SignalStrength = 'weak' | 'good' | 'strong';

const STRONG_FROM_DBM = -70;
const GOOD_FROM_DBM = -85;

/** `rssi` is in dBm. */
export function getSignalStrength(rssi: number): SignalStrength {
  if (rssi >= STRONG_FROM_DBM) {
    return 'strong';
  }
  return rssi >= GOOD_FROM_DBM ? 'good' : 'weak';
}
