import { HOUR_MS } from '../../utils/time';
import { relinkStrap } from './relink';
import type { Strap, StrapInventory } from './strap';

/** `lastSeenAt` is shown as a date, so it needs no more writes than this. */
const LAST_SEEN_RESOLUTION_MS = HOUR_MS;

/** Matches "Polar H10 A1B2C3D4" and "HRM 40213", but no model number: "Polar H10", "HRM-2800". */
const SERIAL_NUMBER_PATTERN = /[\s:_-](?!\d{4}$)(?=[A-F]*\d)[\dA-F]{4,}$/i;

export interface NearbyStrap extends Pick<Strap, 'id' | 'name'> {
  rssi?: number;
  /** Undefined without a valid reading in the last 30 s. */
  bpm?: number;
}

/**
 * Re-links changed identifiers, fills in missing names and updates `lastSeenAt`. Returns `inventory`
 * if nothing changed.
 */
export function applyDetections(
  inventory: StrapInventory,
  nearbyStraps: NearbyStrap[],
  epochMs: number,
): StrapInventory {
  const knownIds = new Set(inventory.straps.map(strap => strap.id));
  const relinked = nearbyStraps
    .filter(strap => !knownIds.has(strap.id))
    .reduce((result, strap) => relinkBySerialNumber(result, strap, nearbyStraps), inventory);
  return refreshStraps(relinked, nearbyStraps, epochMs);
}

/**
 * An identifier can change with the battery, and iOS gives each tablet another one. Only a unique
 * serial number proves that the strap is the same.
 */
function relinkBySerialNumber(
  inventory: StrapInventory,
  { id, name }: NearbyStrap,
  nearbyStraps: NearbyStrap[],
): StrapInventory {
  if (name === undefined || !SERIAL_NUMBER_PATTERN.test(name)) {
    return inventory;
  }
  const [previous, ...otherMatches] = inventory.straps.filter(strap => strap.name === name);
  const nearbyMatches = nearbyStraps.filter(strap => strap.name === name);
  const isUnique = otherMatches.length === 0 && nearbyMatches.length === 1;
  return previous && isUnique && !previous.hasSharedName
    ? relinkStrap(inventory, previous.id, { id, name })
    : inventory;
}

function refreshStraps(
  inventory: StrapInventory,
  nearbyStraps: NearbyStrap[],
  epochMs: number,
): StrapInventory {
  const nearbyById = new Map(nearbyStraps.map(strap => [strap.id, strap]));
  const straps = inventory.straps.map(strap => {
    const nearby = nearbyById.get(strap.id);
    return nearby ? refreshStrap(strap, nearby, epochMs) : strap;
  });
  const isUnchanged = straps.every((strap, index) => strap === inventory.straps[index]);
  return isUnchanged ? inventory : { straps, assignments: inventory.assignments };
}

/** A strap can be stored before any packet has carried its name. */
function refreshStrap(strap: Strap, nearby: NearbyStrap, epochMs: number): Strap {
  const name = strap.name ?? nearby.name;
  const isRecent =
    strap.lastSeenAt !== undefined &&
    Math.abs(epochMs - Date.parse(strap.lastSeenAt)) <= LAST_SEEN_RESOLUTION_MS;
  return isRecent && name === strap.name
    ? strap
    : { ...strap, name, lastSeenAt: new Date(epochMs).toISOString() };
}
