import type { RadioPlatform } from '../../../src/domain/bluetooth/radioProfile';
import type { FakeStrap } from './fakeStrap';
import { FakeBleError, RADIO_MODEL, type BleErrorName, type DrawInteger } from './radioModel';

interface Operation {
  timers: ReturnType<typeof setTimeout>[];
  start(): void;
}

interface Attempt extends Operation {
  strapId: string;
  /** `blocked` lasts while it is queued, past the connection limit, or about to fail. */
  phase: 'blocked' | 'awaitingAdvertisement' | 'connecting';
  resolve(): void;
  reject(error: FakeBleError): void;
}

interface FakeOperationQueueOptions {
  platform: RadioPlatform;
  drawInteger: DrawInteger;
  failurePercent: number;
  getFreeSlotCount(): number;
  onConnected(strap: FakeStrap): void;
}

/**
 * Runs connection attempts and disconnections: concurrently on iOS, and serially on Android, where
 * an attempt that cannot succeed blocks the queue until its timeout.
 */
export class FakeOperationQueue {
  private operations: Operation[] = [];
  private attempts: Attempt[] = [];

  constructor(private readonly options: FakeOperationQueueOptions) {}

  getPendingIds(): string[] {
    return this.attempts.map(({ strapId }) => strapId);
  }

  /** `timeoutMs` includes the time in the queue. Android reports a timeout as a cancellation. */
  runAttempt(strapId: string, timeoutMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const start = () => this.startAttempt(attempt);
      const attempt: Attempt = { strapId, phase: 'blocked', timers: [], start, resolve, reject };
      const errorName = this.isSerial() ? 'OperationCancelled' : 'OperationTimedOut';
      this.scheduleFailure(attempt, errorName, timeoutMs);
      this.attempts.push(attempt);
      this.addOperation(attempt);
    });
  }

  runDisconnection(closeLink: () => void): Promise<void> {
    return new Promise(resolve => {
      const finishOperation = () => {
        closeLink();
        this.removeOperation(operation);
        resolve();
      };
      const operation: Operation = {
        timers: [],
        start: () => setTimeout(finishOperation, RADIO_MODEL.disconnectDurationMs),
      };
      this.addOperation(operation);
    });
  }

  rejectAttempts(strapId: string, errorName: BleErrorName): void {
    this.attempts
      .filter(attempt => attempt.strapId === strapId)
      .forEach(attempt => this.failAttempt(attempt, errorName));
  }

  handleAdvertisement(strap: FakeStrap): void {
    const attempt = this.attempts.find(({ strapId }) => strapId === strap.id);
    if (attempt?.phase !== 'awaitingAdvertisement' || !strap.isConnectable) {
      return;
    }
    attempt.phase = 'connecting';
    attempt.timers.push(
      setTimeout(() => {
        this.options.onConnected(strap);
        this.removeOperation(attempt);
        attempt.resolve();
      }, RADIO_MODEL.connectDurationMs),
    );
  }

  private startAttempt(attempt: Attempt): void {
    const { drawInteger, failurePercent, getFreeSlotCount } = this.options;
    if (this.attempts.filter(({ phase }) => phase !== 'blocked').length >= getFreeSlotCount()) {
      return;
    }
    if (drawInteger({ min: 1, max: 100 }) <= failurePercent) {
      this.scheduleFailure(attempt, 'DeviceDisconnected', RADIO_MODEL.connectFailureDelayMs);
    } else {
      attempt.phase = 'awaitingAdvertisement';
    }
  }

  private scheduleFailure(attempt: Attempt, errorName: BleErrorName, delayMs: number): void {
    attempt.timers.push(setTimeout(() => this.failAttempt(attempt, errorName), delayMs));
  }

  private failAttempt(attempt: Attempt, errorName: BleErrorName): void {
    this.removeOperation(attempt);
    attempt.reject(new FakeBleError(errorName));
  }

  private addOperation(operation: Operation): void {
    this.operations.push(operation);
    if (!this.isSerial() || this.operations.length === 1) {
      operation.start();
    }
  }

  private removeOperation(operation: Operation): void {
    const wasFirst = this.operations[0] === operation;
    operation.timers.forEach(timer => clearTimeout(timer));
    this.operations = this.operations.filter(other => other !== operation);
    this.attempts = this.attempts.filter(other => other !== operation);
    if (this.isSerial() && wasFirst) {
      this.operations[0]?.start();
    }
  }

  private isSerial(): boolean {
    return this.options.platform === 'android';
  }
}
