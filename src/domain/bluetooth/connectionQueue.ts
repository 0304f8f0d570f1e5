import { SECOND_MS } from '../../utils/time';
import type { Candidate, RadioSnapshot } from './connection';

const RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 40 * SECOND_MS;
/** Between the starts of two attempts that have no retry delay, in case each fails at once. */
const MIN_ATTEMPT_PERIOD_MS = 3 * SECOND_MS;
/** A failed attempt blocks a serial connection queue, so working straps then get this long. */
const QUEUE_RECOVERY_MS = 15 * SECOND_MS;
/** Failing straps can take this share of the connections from working straps. */
const FAILING_SLOT_SHARE = 1 / 3;

export function exceedsLimit({ candidates, connectionLimit }: RadioSnapshot): boolean {
  return candidates.length > connectionLimit;
}

/** The number of connections that failing straps may hold beside `workingCount` working ones. */
export function getFailingSlotCount(connectionLimit: number, workingCount: number): number {
  return Math.max(Math.floor(connectionLimit * FAILING_SLOT_SHARE), connectionLimit - workingCount);
}

/** Returns the candidates that can be connected now, in the order of their turns. */
export function getConnectionQueue(snapshot: RadioSnapshot): Candidate[] {
  const { now, candidates, connections, connectionLimit, hasAdvertisements } = snapshot;
  const connectedIds = new Set(connections.map(({ strapId }) => strapId));
  const available = candidates.filter(
    strap =>
      (strap.isReachable || !hasAdvertisements) &&
      !connectedIds.has(strap.strapId) &&
      getRetryTime(strap, snapshot) <= now,
  );
  const workingQueue = available
    .filter(strap => !strap.isFailing)
    .sort((left, right) => left.waitingSince - right.waitingSince);

  const failingStraps = candidates.filter(strap => strap.isFailing);
  const freeSlotCount =
    getFailingSlotCount(connectionLimit, candidates.length - failingStraps.length) -
    failingStraps.filter(({ strapId }) => connectedIds.has(strapId)).length;
  const failingQueue = available
    .filter(strap => strap.isFailing)
    .sort((left, right) => getRetryTime(left, snapshot) - getRetryTime(right, snapshot))
    .slice(0, Math.max(freeSlotCount, 0));

  // One failing strap at a time precedes the working ones, so that neither group starves the other.
  const precedingCount = failingStraps.some(strap => isDelayingQueue(strap, snapshot)) ? 0 : 1;
  return failingQueue
    .slice(0, precedingCount)
    .concat(workingQueue, failingQueue.slice(precedingCount));
}

function isDelayingQueue(
  { strapId, failure }: Candidate,
  { now, connections, maxPendingAttemptCount }: RadioSnapshot,
): boolean {
  const hasJustFailed =
    failure?.reason === 'connectFailed' && now - failure.failedAt < QUEUE_RECOVERY_MS;
  return (
    (hasJustFailed && maxPendingAttemptCount === 1) ||
    connections.some(other => other.strapId === strapId && other.status === 'opening')
  );
}

function getRetryTime({ failure }: Candidate, snapshot: RadioSnapshot): number {
  if (failure === null) {
    return 0;
  }
  if (exceedsLimit(snapshot)) {
    // A retry delays other straps, so the delay doubles with each failure.
    const delayMs = RETRY_DELAY_MS * 2 ** (failure.count - 1);
    return failure.failedAt + Math.min(delayMs, MAX_RETRY_DELAY_MS);
  }
  // Without advertisements, only a pending attempt can wake a suspended app.
  return failure.reason === 'noReading' || !snapshot.hasAdvertisements
    ? failure.openedAt + MIN_ATTEMPT_PERIOD_MS
    : failure.failedAt + RETRY_DELAY_MS;
}
