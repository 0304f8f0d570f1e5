import { fromByteArray } from 'base64-js';
import { UUIDS, type Advertisement } from '../../../src/services/heartRate/BleClient';
import { SECOND_MS } from '../../../src/utils/time';

/** A test changes a strap's behaviour by assigning to its fields at any time. */
export interface FakeStrap {
  readonly id: string;
  name: string | null;
  bpm: number;
  rssi: number;
  /** Null when the strap does not support contact detection. */
  hasContact: boolean | null;
  /** Null when the strap has no battery service. */
  batteryPercent: number | null;
  /** Adds Polar's heart-rate block to each advertisement. */
  isBroadcasting: boolean;
  isInRange: boolean;
  /** False makes every connection attempt hang, although the strap advertises. */
  isConnectable: boolean;
  /** False suppresses notifications, although the link stays open. */
  isNotifying: boolean;
  /** Such a strap does not advertise, but accepts a connection from this tablet. */
  isHeldByOtherApp: boolean;
  hasHeartRateService: boolean;
  rrIntervals: 'varying' | 'constant' | 'none';
  /** The advertised services. */
  serviceUuids: string[];
  /** Replaces fields for one notification, `elapsedMs` after the subscription of link `linkIndex`. */
  getLinkOverrides?(link: { elapsedMs: number; linkIndex: number }): StrapOverrides;
}

export type StrapOverrides = Partial<Omit<FakeStrap, 'id'>>;

export const POLAR_BROADCAST: StrapOverrides = {
  name: 'Polar H10 A1B2C3D4',
  isBroadcasting: true,
  serviceUuids: [UUIDS.heartRateService, UUIDS.polarService],
};

export function createStrap(id: string, overrides: StrapOverrides = {}): FakeStrap {
  return {
    id,
    name: `HRM ${id}`,
    bpm: 150,
    rssi: -60,
    hasContact: null,
    batteryPercent: 90,
    isBroadcasting: false,
    isInRange: true,
    isConnectable: true,
    isNotifying: true,
    isHeldByOtherApp: false,
    hasHeartRateService: true,
    rrIntervals: 'varying',
    serviceUuids: [UUIDS.heartRateService],
    ...overrides,
  };
}

/** The ids are `idPrefix-0`, `idPrefix-1` and so on. */
export function createStraps(
  idPrefix: string,
  strapCount: number,
  overrides: StrapOverrides = {},
): FakeStrap[] {
  return Array.from({ length: strapCount }, (_, index) =>
    createStrap(`${idPrefix}-${index}`, overrides),
  );
}

export function createAdvertisement(strap: FakeStrap, now: number): Advertisement {
  return {
    id: strap.id,
    name: strap.name,
    localName: strap.name,
    rssi: strap.rssi,
    serviceUUIDs: strap.serviceUuids,
    manufacturerData: strap.isBroadcasting ? encodePolarBroadcast(strap, now) : null,
  };
}

export function encodeMeasurement(
  { bpm, hasContact, rrIntervals }: FakeStrap,
  now: number,
): string {
  const contactFlags = (hasContact === null ? 0 : 0b100) + (hasContact ? 0b10 : 0);
  if (rrIntervals === 'none' || bpm === 0) {
    return encodeBytes([contactFlags, bpm]);
  }
  const variation = rrIntervals === 'varying' ? now % 17 : 0;
  const interval = Math.round((60 * 1024) / bpm) + variation;
  return encodeBytes([0b10000 + contactFlags, bpm, interval % 256, Math.floor(interval / 256)]);
}

export function encodeBytes(bytes: number[]): string {
  return fromByteArray(Uint8Array.from(bytes));
}

/** The frame counter advances once a second. */
function encodePolarBroadcast({ bpm, batteryPercent }: FakeStrap, now: number): string {
  const frameCounter = Math.floor(now / SECOND_MS) % 8;
  const isBatteryOk = batteryPercent === null || batteryPercent > 10;
  return encodeBytes([0x6b, 0x00, frameCounter * 4 + (isBatteryOk ? 1 : 0), 0x00, bpm, bpm]);
}
