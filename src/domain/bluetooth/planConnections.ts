import { SECOND_MS } from '../../utils/time';

const RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 40 * SECOND_MS;
/** A failed attempt blocks the serial connection queue, so working straps then get this long. */
const QUEUE_RECOVERY_MS = 15 * SECOND_MS;

/**
 * - `opening`: the connection attempt is pending.
 * - `reading`: connected, and waiting for the first valid reading.
 * - `read`: has delivered a valid reading.
 * - `timedOut`: has delivered no valid reading within the reading timeout.
 */
export type ConnectionStatus = 'opening' | 'reading' | 'read' | 'timedOut' | 'closing';

export type FailureReason = 'connectFailed' | 'dropped' | 'noReading';

export interface StrapFailure {
  reason: FailureReason;
  failedAt: number;
  /** The number of failures since the strap's last valid reading. */
  count: number;
}

/** A strap that is in range, is monitored and does not broadcast. Times are monotonic, in ms. */
export interface Candidate {
  strapId: string;
  isAdvertising: boolean;
  lastReadAt: number | null;
  failure: StrapFailure | null;
}

export interface RadioSnapshot {
  now: number;
  connectionLimit: number;
  candidates: Candidate[];
  /** Oldest first. */
  connections: { strapId: string; status: ConnectionStatus }[];
}

export interface ConnectionPlan {
  isRotating: boolean;
  connectId: string | null;
  disconnectIds: string[];
}

/**
 * Decides which strap to connect next and which to disconnect. Connections stay open while the
 * candidates fit `connectionLimit`. Otherwise they rotate: a strap that has been read keeps its
 * connection only until a strap in the queue needs the slot.
 */
export function planConnections(snapshot: RadioSnapshot): ConnectionPlan {
  const { candidates, connections, connectionLimit } = snapshot;
  const isRotating = candidates.length > connectionLimit;
  const queue = getQueue(snapshot, isRotating);
  const getIds = (...statuses: ConnectionStatus[]) =>
    connections.filter(({ status }) => statuses.includes(status)).map(({ strapId }) => strapId);

  // Android connects serially, so only one attempt is pending at a time.
  const canConnect = getIds('opening').length === 0 && connections.length < connectionLimit;
  const connectId = canConnect ? (queue.shift()?.strapId ?? null) : null;

  const candidateIds = new Set(candidates.map(({ strapId }) => strapId));
  const openIds = getIds('opening', 'reading', 'read', 'timedOut');
  const unusedIds = openIds.filter(
    strapId => !candidateIds.has(strapId) || (isRotating && getIds('timedOut').includes(strapId)),
  );

  // The next strap's slot is released in advance, so that no attempt waits for a disconnection.
  const usedSlotCount = openIds.length - unusedIds.length + (connectId === null ? 0 : 1);
  const requiredSlotCount = usedSlotCount + (queue.length === 0 ? 0 : 1);
  const releasedIds = getIds('read')
    .filter(strapId => candidateIds.has(strapId))
    .slice(0, Math.max(requiredSlotCount - connectionLimit, 0));

  return { isRotating, connectId, disconnectIds: [...unusedIds, ...releasedIds] };
}

/** Returns the candidates that can be connected now, in the order of their turns. */
function getQueue(
  { now, candidates, connections }: RadioSnapshot,
  isRotating: boolean,
): Candidate[] {
  const connectedIds = new Set(connections.map(({ strapId }) => strapId));
  const available = candidates.filter(
    strap =>
      strap.isAdvertising &&
      !connectedIds.has(strap.strapId) &&
      getRetryTime(strap, isRotating) <= now,
  );
  const workingQueue = available
    .filter(strap => !isFailing(strap))
    .sort((left, right) => getLastTurnTime(left) - getLastTurnTime(right));
  const failingQueue = available
    .filter(isFailing)
    .sort((left, right) => getRetryTime(left, isRotating) - getRetryTime(right, isRotating));

  // One failing strap at a time precedes the working ones, so that neither group starves the other.
  const isFailingQueueThrottled = candidates
    .filter(isFailing)
    .some(
      ({ strapId, failure }) =>
        connectedIds.has(strapId) ||
        (failure?.reason === 'connectFailed' && now - failure.failedAt < QUEUE_RECOVERY_MS),
    );
  return isFailingQueueThrottled
    ? [...workingQueue, ...failingQueue]
    : [...failingQueue, ...workingQueue];
}

/** A single failure is usually transient. */
function isFailing({ failure }: Candidate): boolean {
  return failure !== null && failure.count > 1;
}

/** A strap that has had no turn sorts first. */
function getLastTurnTime({ lastReadAt, failure }: Candidate): number {
  return lastReadAt ?? failure?.failedAt ?? 0;
}

/** During rotation a retry delays other straps, so the delay doubles with each failure. */
function getRetryTime({ failure }: Candidate, isRotating: boolean): number {
  if (failure === null) {
    return 0;
  }
  const backoffFactor = isRotating ? 2 ** (failure.count - 1) : 1;
  return failure.failedAt + Math.min(RETRY_DELAY_MS * backoffFactor, MAX_RETRY_DELAY_MS);
}
