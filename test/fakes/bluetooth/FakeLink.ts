import type { Subscription } from 'react-native-ble-plx';
import type { BleListener, CharacteristicValue } from '../../../src/services/heartRate/BleClient';
import { encodeMeasurement, type FakeStrap } from './fakeStrap';
import { FakeBleError, RADIO_MODEL } from './radioModel';

/** An established connection, which occupies one of the tablet's connection slots. */
export class FakeLink {
  private readonly closeListeners = new Set<() => void>();

  /** `linkIndex` is the number of earlier links to `strap`. */
  constructor(
    readonly strap: FakeStrap,
    private readonly linkIndex: number,
  ) {}

  addCloseListener(listener: () => void): Subscription {
    this.closeListeners.add(listener);
    return { remove: () => this.closeListeners.delete(listener) };
  }

  /** Resolves after `durationMs`, or rejects when the link closes first. */
  runOperation(durationMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const subscription = this.addCloseListener(() =>
        reject(new FakeBleError('DeviceDisconnected')),
      );
      setTimeout(() => {
        subscription.remove();
        resolve();
      }, durationMs);
    });
  }

  /** As in ble-plx, `listener` receives an error after a disconnection and after `remove`. */
  monitorMeasurements(
    firstDelayMs: number,
    listener: BleListener<CharacteristicValue>,
  ): Subscription {
    const subscribedAt = Date.now();
    const sendNotification = () => {
      timer = setTimeout(sendNotification, RADIO_MODEL.notificationPeriodMs);
      const link = { elapsedMs: Date.now() - subscribedAt, linkIndex: this.linkIndex };
      const strap = { ...this.strap, ...this.strap.getLinkOverrides?.(link) };
      if (!strap.hasHeartRateService) {
        stopMonitoring(new FakeBleError('ServiceNotFound'));
      } else if (strap.isInRange && strap.isNotifying) {
        listener(null, { value: encodeMeasurement(strap, Date.now()) });
      }
    };
    const stopMonitoring = (error: FakeBleError) => {
      clearTimeout(timer);
      subscription.remove();
      Promise.resolve().then(() => listener(error, null));
    };
    let timer = setTimeout(sendNotification, firstDelayMs);
    const subscription = this.addCloseListener(() =>
      stopMonitoring(new FakeBleError('DeviceDisconnected')),
    );
    return { remove: () => stopMonitoring(new FakeBleError('OperationCancelled')) };
  }

  emitClose(): void {
    this.closeListeners.forEach(listener => listener());
  }
}
