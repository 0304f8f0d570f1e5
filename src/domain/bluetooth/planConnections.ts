import type { ConnectionStatus, RadioSnapshot } from './connection';
import { exceedsLimit, getConnectionQueue, getFailingSlotCount } from './connectionQueue';

export interface ConnectionPlan {
  /** The number of working straps that take turns. It is 0 while each keeps its connection. */
  rotatingCount: number;
  connectIds: string[];
  disconnectIds: string[];
}

/**
 * Decides which straps to connect next and which to disconnect. Connections stay open while the
 * candidates fit `connectionLimit`. Otherwise they rotate: a strap that has been read keeps its
 * connection only until a strap in the queue needs the slot.
 */
export function planConnections(snapshot: RadioSnapshot): ConnectionPlan {
  const { candidates, connections, connectionLimit, maxPendingAttemptCount } = snapshot;
  const queue = getConnectionQueue(snapshot);
  const getIds = (...statuses: ConnectionStatus[]) =>
    connections.filter(({ status }) => statuses.includes(status)).map(({ strapId }) => strapId);

  const attemptCount = Math.min(
    maxPendingAttemptCount - getIds('opening').length,
    connectionLimit - connections.length,
  );
  const connectIds = queue.splice(0, Math.max(attemptCount, 0)).map(({ strapId }) => strapId);

  const candidateIds = candidates.map(({ strapId }) => strapId);
  const expiredIds = exceedsLimit(snapshot) ? getIds('timedOut') : [];
  const openIds = getIds('opening', 'awaitingReading', 'streaming', 'timedOut');
  const unusedIds = openIds.filter(
    strapId => !candidateIds.includes(strapId) || expiredIds.includes(strapId),
  );

  // The next straps' slots are released in advance, so that no attempt waits for a disconnection.
  const usedSlotCount = openIds.length - unusedIds.length + connectIds.length;
  const requiredSlotCount = usedSlotCount + Math.min(queue.length, maxPendingAttemptCount);
  const releasedIds = getIds('streaming')
    .filter(strapId => !unusedIds.includes(strapId))
    .slice(0, Math.max(requiredSlotCount - connectionLimit, 0));

  return {
    rotatingCount: getRotatingCount(snapshot),
    connectIds,
    disconnectIds: unusedIds.concat(releasedIds),
  };
}

function getRotatingCount({ candidates, connectionLimit }: RadioSnapshot): number {
  const failingCount = candidates.filter(strap => strap.isFailing).length;
  const workingCount = candidates.length - failingCount;
  const requiredSlotCount =
    workingCount + Math.min(failingCount, getFailingSlotCount(connectionLimit, workingCount));
  return requiredSlotCount > connectionLimit ? workingCount : 0;
}
