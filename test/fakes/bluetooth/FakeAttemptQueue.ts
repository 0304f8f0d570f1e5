import type { FakeStrap } from './fakeStrap';
import { FakeBleError, RADIO_MODEL, type BleErrorName, type DrawInteger } from './radioModel';

interface Attempt {
  strapId: string;
  isAwaitingAdvertisement: boolean;
  timers: ReturnType<typeof setTimeout>[];
  resolve(): void;
  reject(error: FakeBleError): void;
}

interface FakeAttemptQueueOptions {
  drawInteger: DrawInteger;
  failurePercent: number;
  hasFreeSlot(): boolean;
  onConnected(strap: FakeStrap): void;
}

/** Runs connection attempts serially. One that cannot succeed blocks the queue until its timeout. */
export class FakeAttemptQueue {
  private attempts: Attempt[] = [];

  constructor(private readonly options: FakeAttemptQueueOptions) {}

  getPendingIds(): string[] {
    return this.attempts.map(({ strapId }) => strapId);
  }

  /** As on Android, a timeout rejects with `OperationCancelled`. */
  runAttempt(strapId: string, timeoutMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const attempt = { strapId, isAwaitingAdvertisement: false, timers: [], resolve, reject };
      this.scheduleFailure(attempt, 'OperationCancelled', timeoutMs);
      this.attempts.push(attempt);
      if (this.attempts.length === 1) {
        this.startAttempt(attempt);
      }
    });
  }

  rejectAttempts(strapId: string, errorName: BleErrorName): void {
    this.attempts
      .filter(attempt => attempt.strapId === strapId)
      .forEach(attempt => this.failAttempt(attempt, errorName));
  }

  handleAdvertisement(strap: FakeStrap): void {
    const [attempt] = this.attempts;
    if (attempt?.strapId !== strap.id || !attempt.isAwaitingAdvertisement || !strap.isConnectable) {
      return;
    }
    attempt.isAwaitingAdvertisement = false;
    attempt.timers.push(
      setTimeout(() => {
        this.options.onConnected(strap);
        this.removeAttempt(attempt);
        attempt.resolve();
      }, RADIO_MODEL.connectDurationMs),
    );
  }

  private startAttempt(attempt: Attempt): void {
    const { drawInteger, failurePercent, hasFreeSlot } = this.options;
    if (!hasFreeSlot()) {
      return;
    }
    if (drawInteger({ min: 1, max: 100 }) <= failurePercent) {
      this.scheduleFailure(attempt, 'DeviceDisconnected', RADIO_MODEL.connectFailureDelayMs);
    } else {
      attempt.isAwaitingAdvertisement = true;
    }
  }

  private scheduleFailure(attempt: Attempt, errorName: BleErrorName, delayMs: number): void {
    attempt.timers.push(setTimeout(() => this.failAttempt(attempt, errorName), delayMs));
  }

  private failAttempt(attempt: Attempt, errorName: BleErrorName): void {
    this.removeAttempt(attempt);
    attempt.reject(new FakeBleError(errorName));
  }

  private removeAttempt(attempt: Attempt): void {
    const wasActive = this.attempts[0] === attempt;
    attempt.timers.forEach(timer => clearTimeout(timer));
    this.attempts = this.attempts.filter(other => other !== attempt);
    const [nextAttempt] = this.attempts;
    if (wasActive && nextAttempt !== undefined) {
      this.startAttempt(nextAttempt);
    }
  }
}
