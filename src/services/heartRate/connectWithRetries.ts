import { SECOND_MS } from '../../utils/time';
import { BLE_ERROR_CODES, getErrorCode, type BleClient } from './BleClient';

const ATTEMPT_TIMEOUT_MS = 4 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 3;

/**
 * Never rejects. An error such as Android's status 133 is often transient and is retried at once.
 * A timeout is not retried.
 */
export async function connectWithRetries(
  client: BleClient,
  strapId: string,
  isCancelled: () => boolean,
): Promise<{ isConnected: boolean; attemptCount: number }> {
  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      await client.connectToDevice(strapId, { timeout: ATTEMPT_TIMEOUT_MS });
      return { isConnected: true, attemptCount };
    } catch (error) {
      if (isTimeout(error) || isCancelled()) {
        return { isConnected: false, attemptCount };
      }
    }
  }
  return { isConnected: false, attemptCount: MAX_ATTEMPT_COUNT };
}

/** On Android, ble-plx disposes of a timed-out attempt first, which rejects it as cancelled. */
function isTimeout(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return (
    errorCode === BLE_ERROR_CODES.operationTimedOut ||
    errorCode === BLE_ERROR_CODES.operationCancelled
  );
}
