import { getMedian } from '../../../utils/math';
import type { ConnectionReport } from '../../bluetooth/connection';
import { getSignalStrength } from '../signal';
import type { Strap } from '../strap';

export const STRAP_CHECK_SECONDS = 60;

/** A strap is `notChecked` when it is in range, but has had no turn to connect. */
export type StrapVerdict = 'working' | 'noPulse' | 'notConnecting' | 'notChecked' | 'notFound';

export interface StrapResult {
  strap: Strap;
  verdict: StrapVerdict;
  /** The typical time between the updates of a working strap. */
  intervalSeconds?: number;
  /** The median, in dBm. */
  rssi?: number;
  isBatteryLow: boolean;
  readingCount: number;
  connections: ConnectionReport[];
}

export interface StrapCheck {
  startedAt: string;
  elapsedSeconds: number;
  rotationIntervalSeconds: number | null;
  /** In the order of the strap list. */
  results: StrapResult[];
}

export function isCheckFinished({ elapsedSeconds }: StrapCheck): boolean {
  return elapsedSeconds >= STRAP_CHECK_SECONDS;
}

export function hasWeakSignal({ rssi }: StrapResult): boolean {
  return rssi !== undefined && getSignalStrength(rssi) === 'weak';
}

/** Straps that give no reading come first, then low batteries, then weak signals. */
export function sortByUrgency(results: StrapResult[]): StrapResult[] {
  return [...results].sort((left, right) => getUrgency(right) - getUrgency(left));
}

/** A strap that was not found is no fault, since it may be switched off in its box. */
function getUrgency(result: StrapResult): number {
  if (result.verdict === 'noPulse' || result.verdict === 'notConnecting') {
    return 3;
  }
  return result.isBatteryLow ? 2 : Number(hasWeakSignal(result));
}

export function getTypicalIntervalSeconds(results: StrapResult[]): number | undefined {
  return getMedian(results.flatMap(({ intervalSeconds }) => intervalSeconds ?? []));
}
