import { HOUR_MS } from '../../utils/time';
import type { Strap, StrapInventory } from './strap';

/** `lastSeenAt` is shown as a date, so it needs no more writes than this. */
const LAST_SEEN_RESOLUTION_MS = HOUR_MS;

/** Matches "Polar H10 A1B2C3D4" and "HRM 40213", but not "Polar H10". */
const SERIAL_NUMBER_PATTERN = /[\s:_-](?=[A-F]*\d)[\dA-F]{4,}$/i;

export interface NearbyStrap extends Pick<Strap, 'id' | 'name'> {
  rssi?: number;
  /** Undefined without a valid reading in the last 30 s. */
  bpm?: number;
}

/** Re-links changed identifiers and updates `lastSeenAt`. Returns `inventory` if nothing changed. */
export function applyDetections(
  inventory: StrapInventory,
  nearbyStraps: NearbyStrap[],
  epochMs: number,
): StrapInventory {
  const knownIds = new Set(inventory.straps.map(strap => strap.id));
  const relinked = nearbyStraps
    .filter(strap => !knownIds.has(strap.id))
    .reduce((result, strap) => relinkStrap(result, strap, nearbyStraps), inventory);
  return updateLastSeen(relinked, nearbyStraps, epochMs);
}

/** An identifier can change, for example with the battery. Only a unique serial number proves it. */
function relinkStrap(
  inventory: StrapInventory,
  { id, name }: NearbyStrap,
  nearbyStraps: NearbyStrap[],
): StrapInventory {
  if (name === undefined || !SERIAL_NUMBER_PATTERN.test(name)) {
    return inventory;
  }
  const [previous, ...otherMatches] = inventory.straps.filter(strap => strap.name === name);
  const nearbyMatches = nearbyStraps.filter(strap => strap.name === name);
  if (previous === undefined || otherMatches.length > 0 || nearbyMatches.length > 1) {
    return inventory;
  }
  return {
    straps: inventory.straps.map(strap => (strap === previous ? { ...strap, id } : strap)),
    assignments: inventory.assignments.map(assignment =>
      assignment.strapId === previous.id ? { ...assignment, strapId: id } : assignment,
    ),
  };
}

function updateLastSeen(
  inventory: StrapInventory,
  nearbyStraps: NearbyStrap[],
  epochMs: number,
): StrapInventory {
  const nearbyIds = new Set(nearbyStraps.map(strap => strap.id));
  const isOutdated = ({ id, lastSeenAt }: Strap): boolean =>
    nearbyIds.has(id) &&
    (lastSeenAt === undefined || epochMs - Date.parse(lastSeenAt) > LAST_SEEN_RESOLUTION_MS);
  if (!inventory.straps.some(isOutdated)) {
    return inventory;
  }
  const lastSeenAt = new Date(epochMs).toISOString();
  return {
    assignments: inventory.assignments,
    straps: inventory.straps.map(strap => (isOutdated(strap) ? { ...strap, lastSeenAt } : strap)),
  };
}
