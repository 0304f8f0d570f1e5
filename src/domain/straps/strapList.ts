import type { NearbyStrap } from './detections';
import { hasLabel, sortStraps, type Strap } from './strap';

/**
 * Merges `knownStraps` and `nearbyStraps` into `listedStraps`. Labelled straps come first, by
 * label. The others keep their order, stay when out of range, and new ones are appended, so that a
 * scan moves no row. Unchanged straps keep their identity.
 */
export function updateStrapList(
  listedStraps: Strap[],
  knownStraps: Strap[],
  nearbyStraps: NearbyStrap[],
): Strap[] {
  // Replacing a Map's value keeps the position of its key.
  const strapsById = new Map(listedStraps.map(strap => [strap.id, strap]));
  const newOrRenamedStraps = nearbyStraps
    .filter(({ id, name }) => !strapsById.has(id) || strapsById.get(id)?.name !== name)
    .map(({ id, name }) => ({ id, name }));
  for (const strap of [...sortStraps(newOrRenamedStraps), ...knownStraps]) {
    strapsById.set(strap.id, strap);
  }
  const straps = [...strapsById.values()];
  return [...sortStraps(straps.filter(hasLabel)), ...straps.filter(strap => !hasLabel(strap))];
}

/**
 * Forgetting a strap and re-linking it both remove an identifier from the known straps. While that
 * identifier is in range, it keeps its row as a new strap.
 */
export function removeForgottenStraps(
  listedStraps: Strap[],
  removedIds: Set<string>,
  nearbyStraps: NearbyStrap[],
): Strap[] {
  return listedStraps.flatMap(strap => {
    const { id, name } = strap;
    if (!removedIds.has(id)) {
      return strap;
    }
    return nearbyStraps.some(nearby => nearby.id === id) ? { id, name } : [];
  });
}
