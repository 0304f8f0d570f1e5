import { toByteArray } from 'base64-js';
import {
  parsePolarAdvertisement,
  type PolarAdvertisement,
} from '../../domain/bluetooth/parsePolarAdvertisement';
import { UUIDS, type Advertisement } from './BleClient';

/** `localName` comes from the packet, while `name` can come from the system's cache. */
export function getAdvertisedName({ localName, name }: Advertisement): string | null {
  return localName || name || null;
}

export function isPolarDevice(advertisement: Advertisement): boolean {
  return (
    getAdvertisedName(advertisement)?.startsWith('Polar') ||
    hasService(advertisement, UUIDS.polarService)
  );
}

export function decodePolarBroadcast({
  manufacturerData,
}: Advertisement): PolarAdvertisement | null {
  return manufacturerData ? parsePolarAdvertisement(toByteArray(manufacturerData)) : null;
}

/** Runs for every packet of every device in range, so it decodes only those of Polar devices. */
export function isHeartRateDevice(advertisement: Advertisement): boolean {
  return (
    hasService(advertisement, UUIDS.heartRateService) ||
    (isPolarDevice(advertisement) && decodePolarBroadcast(advertisement) !== null)
  );
}

export function hasService({ serviceUUIDs }: Advertisement, serviceUuid: string): boolean {
  return serviceUUIDs?.includes(serviceUuid) ?? false;
}
