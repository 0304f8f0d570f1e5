import { parseHeartRateMeasurement } from '../../domain/bluetooth/parseHeartRateMeasurement';
import type { PolarAdvertisement } from '../../domain/bluetooth/parsePolarAdvertisement';
import type {
  Candidate,
  FailureReason,
  StrapFailure,
} from '../../domain/bluetooth/planConnections';
import { isValidBpm } from '../../domain/heartRate';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { decodePolarBroadcast, getAdvertisedName, isPolarDevice } from './advertisement';
import type { Advertisement } from './BleClient';
import type { HeartRateListener } from './HeartRateSource';

const DETECTION_PERIOD_MS = SECOND_MS;
const ADVERTISING_TIMEOUT_MS = 3 * SECOND_MS;
const IN_RANGE_TIMEOUT_MS = 10 * SECOND_MS;
/** A Polar strap that comes into range gets this long to broadcast before it is connected. */
const FIRST_BROADCAST_TIMEOUT_MS = 4 * SECOND_MS;
const BROADCAST_TIMEOUT_MS = 10 * SECOND_MS;
const BATTERY_READ_PERIOD_MS = 30 * MINUTE_MS;
const LOW_BATTERY_PERCENT = 20;

/** Converts one strap's packets to events, and holds what scheduling needs to know about it. */
export class StrapTracker {
  private name: string | null = null;
  private rssi: number | null = null;
  private isPolar = false;
  private isBatteryLow: boolean | null = null;
  private frameCounter: number | null = null;
  private failure: StrapFailure | null = null;
  private lastReadAt: number | null = null;
  private lastPacketAt = -Infinity;
  private lastAdvertisementAt = -Infinity;
  private lastDetectionAt = -Infinity;
  private lastBatteryReadAt = -Infinity;
  private lastBroadcastAt = -Infinity;
  private inRangeSince = -Infinity;

  constructor(
    readonly strapId: string,
    private readonly emitEvent: HeartRateListener,
  ) {}

  isInRange(now: number): boolean {
    return now - this.lastPacketAt <= IN_RANGE_TIMEOUT_MS;
  }

  isAdvertising(now: number): boolean {
    return now - this.lastAdvertisementAt <= ADVERTISING_TIMEOUT_MS;
  }

  isBroadcastExpected(now: number): boolean {
    return (
      now - this.lastBroadcastAt < BROADCAST_TIMEOUT_MS ||
      (this.isPolar && now - this.inRangeSince < FIRST_BROADCAST_TIMEOUT_MS)
    );
  }

  isBatteryReadDue(now: number): boolean {
    return now - this.lastBatteryReadAt >= BATTERY_READ_PERIOD_MS;
  }

  getLastReadTime(): number | null {
    return this.lastReadAt;
  }

  getCandidate(now: number): Candidate {
    return {
      strapId: this.strapId,
      isAdvertising: this.isAdvertising(now),
      lastReadAt: this.lastReadAt,
      failure: this.failure,
    };
  }

  recordAdvertisement(advertisement: Advertisement, now: number): void {
    this.name = advertisement.localName || this.name || getAdvertisedName(advertisement);
    this.isPolar ||= isPolarDevice(advertisement);
    if (!this.isInRange(now)) {
      this.inRangeSince = now;
      // The battery may have been replaced since the last packet.
      this.lastBatteryReadAt = -Infinity;
    }
    this.lastAdvertisementAt = now;
    this.recordRssi(advertisement.rssi);
    this.recordPacket(now);

    const broadcast = this.isPolar ? decodePolarBroadcast(advertisement) : null;
    if (broadcast !== null) {
      this.recordBroadcast(broadcast, now);
    }
  }

  /** Returns true when `bytes` holds a valid reading. */
  recordNotification(bytes: Uint8Array, now: number): boolean {
    this.recordPacket(now);
    const measurement = parseHeartRateMeasurement(bytes);
    if (measurement === null || measurement.hasContact === false || !isValidBpm(measurement.bpm)) {
      return false;
    }
    this.recordReading(measurement.bpm, now);
    return true;
  }

  recordRssi(rssi: number | null): void {
    // iOS reports 127 when the value is unavailable.
    if (rssi !== null && rssi < 0) {
      this.rssi = rssi;
    }
  }

  /** `percent` is undefined after a failed read, which is not repeated before the next is due. */
  recordBatteryLevel(percent: number | undefined, now: number): void {
    this.lastBatteryReadAt = now;
    if (percent !== undefined && percent <= 100) {
      this.setBatteryLow(percent <= LOW_BATTERY_PERCENT);
    }
  }

  recordFailure(reason: FailureReason, now: number): void {
    this.failure = { reason, failedAt: now, count: (this.failure?.count ?? 0) + 1 };
  }

  clearFailure(): void {
    this.failure = null;
  }

  /** Restarts scheduling for a new target, and reports a low battery again. */
  resetForTarget(): void {
    this.clearFailure();
    this.lastReadAt = null;
    if (this.isBatteryLow) {
      this.emitEvent({ type: 'battery', strapId: this.strapId, isLow: true });
    }
  }

  private recordBroadcast(
    { bpm, frameCounter, isBatteryLow }: PolarAdvertisement,
    now: number,
  ): void {
    const isNewFrame = this.frameCounter !== null && frameCounter !== this.frameCounter;
    this.frameCounter = frameCounter;
    if (isNewFrame && isValidBpm(bpm)) {
      this.lastBroadcastAt = now;
      this.setBatteryLow(isBatteryLow);
      this.recordReading(bpm, now);
    }
  }

  private recordPacket(now: number): void {
    this.lastPacketAt = now;
    if (now - this.lastDetectionAt >= DETECTION_PERIOD_MS) {
      this.lastDetectionAt = now;
      this.emitEvent({
        type: 'detection',
        strapId: this.strapId,
        name: this.name,
        rssi: this.rssi,
      });
    }
  }

  private recordReading(bpm: number, now: number): void {
    this.lastReadAt = now;
    this.clearFailure();
    this.emitEvent({ type: 'reading', strapId: this.strapId, bpm });
  }

  private setBatteryLow(isLow: boolean): void {
    if (isLow !== this.isBatteryLow) {
      this.isBatteryLow = isLow;
      this.emitEvent({ type: 'battery', strapId: this.strapId, isLow });
    }
  }
}
