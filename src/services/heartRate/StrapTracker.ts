import type { Candidate, ConnectionReport } from '../../domain/bluetooth/connection';
import { FrozenSignalDetector } from '../../domain/bluetooth/FrozenSignalDetector';
import {
  parseHeartRateMeasurement,
  parseRrIntervals,
} from '../../domain/bluetooth/parseHeartRateMeasurement';
import { TurnHistory } from '../../domain/bluetooth/TurnHistory';
import { isValidBpm } from '../../domain/heartRate';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import {
  decodePolarBroadcast,
  getAdvertisedName,
  hasService,
  isPolarDevice,
} from './advertisement';
import { UUIDS, type Advertisement } from './BleClient';
import type { HeartRateListener } from './HeartRateSource';

const DETECTION_PERIOD_MS = 2 * SECOND_MS;
const REACHABLE_TIMEOUT_MS = 3 * SECOND_MS;
const IN_RANGE_TIMEOUT_MS = 10 * SECOND_MS;
/** A Polar strap that comes into range gets this long to broadcast before it is connected. */
const FIRST_BROADCAST_TIMEOUT_MS = 4 * SECOND_MS;
const BROADCAST_TIMEOUT_MS = 10 * SECOND_MS;
const BATTERY_READ_PERIOD_MS = 30 * MINUTE_MS;
const LOW_BATTERY_PERCENT = 20;
const NO_RR_INTERVALS: readonly number[] = [];

/** Converts one strap's packets to events, and holds what scheduling needs to know about it. */
export class StrapTracker {
  readonly history = new TurnHistory();
  /** True once a packet has shown the device to be a strap. Until then it is not reported. */
  isConfirmed = false;
  private readonly frozenDetector = new FrozenSignalDetector();
  private name: string | null = null;
  private rssi: number | null = null;
  private isPolar = false;
  private advertisesHeartRate = false;
  private isBatteryLow: boolean | null = null;
  /** The `manufacturerData` of the latest valid broadcast. */
  private broadcastData: string | null | undefined;
  private frameCounter: number | null = null;
  private lastPacketAt = -Infinity;
  private lastReachableAt = -Infinity;
  private lastDetectionAt = -Infinity;
  private lastBatteryReadAt = -Infinity;
  private broadcastDeadline = -Infinity;
  private inRangeSince = 0;

  constructor(
    readonly strapId: string,
    private readonly emitEvent: HeartRateListener,
  ) {}

  isInRange(now: number): boolean {
    return now - this.lastPacketAt <= IN_RANGE_TIMEOUT_MS;
  }

  isReachable(now: number): boolean {
    return now - this.lastReachableAt <= REACHABLE_TIMEOUT_MS;
  }

  isBroadcastExpected(now: number): boolean {
    return now < this.broadcastDeadline;
  }

  isBatteryReadDue(now: number): boolean {
    return now - this.lastBatteryReadAt >= BATTERY_READ_PERIOD_MS;
  }

  /** Some Polar packets name no service, and a strap that has not advertised may be a Polar. */
  needsUnfilteredScan(): boolean {
    return this.isPolar || !this.advertisesHeartRate;
  }

  /** The time since the last reading, or null if the strap was failing or out of range meanwhile. */
  getTurnIntervalMs(now: number): number | null {
    const lastReadAt = this.history.getLastReadTime();
    return lastReadAt === null || lastReadAt < this.inRangeSince || this.history.isFailing()
      ? null
      : now - lastReadAt;
  }

  getCandidate(now: number): Candidate {
    const failure = this.history.getFailure();
    const lastReadAt = this.history.getLastReadTime();
    return {
      strapId: this.strapId,
      isReachable: this.isReachable(now),
      isFailing: this.history.isFailing() || (lastReadAt === null && !this.isInRange(now)),
      waitingSince: lastReadAt ?? failure?.failedAt ?? this.inRangeSince,
      failure,
    };
  }

  recordAdvertisement(advertisement: Advertisement, now: number): void {
    // A broadcasting strap repeats each frame several times, and the repetitions tell nothing new.
    const isRepeatedFrame = advertisement.manufacturerData === this.broadcastData;
    if (isRepeatedFrame && this.name !== null && now < this.broadcastDeadline) {
      return;
    }
    this.name = advertisement.localName || this.name || getAdvertisedName(advertisement);
    this.isPolar ||= isPolarDevice(advertisement);
    this.advertisesHeartRate ||= hasService(advertisement, UUIDS.heartRateService);

    this.recordRssi(advertisement.rssi);
    this.recordReachability(now);
    if (this.isPolar) {
      this.recordPolarAdvertisement(advertisement, now);
    }
  }

  /** A strap that another app holds does not advertise, but it shares its link. */
  recordSystemConnection(name: string | null, now: number): void {
    this.name ??= name;
    this.isConfirmed = true;
    this.recordReachability(now);
  }

  /** Returns true when `bytes` holds a valid reading. */
  recordNotification(bytes: Uint8Array, now: number): boolean {
    this.isConfirmed = true;
    this.recordPacket(now);
    const measurement = parseHeartRateMeasurement(bytes);
    return (
      measurement !== null &&
      measurement.hasContact !== false &&
      this.recordMeasurement(measurement.bpm, parseRrIntervals(bytes), now)
    );
  }

  recordConnection(report: ConnectionReport): void {
    if (this.isConfirmed) {
      this.emitEvent({ type: 'connection', strapId: this.strapId, report });
    }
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

  /** Restarts scheduling for a new target, and reports a low battery again. */
  resetForTarget(): void {
    this.history.clearHistory();
    if (this.isBatteryLow) {
      this.emitEvent({ type: 'battery', strapId: this.strapId, isLow: true });
    }
  }

  private recordPolarAdvertisement(advertisement: Advertisement, now: number): void {
    if (this.broadcastDeadline < this.inRangeSince) {
      this.broadcastDeadline = this.inRangeSince + FIRST_BROADCAST_TIMEOUT_MS;
    }
    const broadcast = decodePolarBroadcast(advertisement);
    if (broadcast === null || broadcast.frameCounter === this.frameCounter) {
      return;
    }
    // The first frame can be old, so it shows that the strap broadcasts, but is no reading.
    const isValid =
      this.frameCounter === null
        ? isValidBpm(broadcast.bpm)
        : this.recordMeasurement(broadcast.bpm, NO_RR_INTERVALS, now);
    this.frameCounter = broadcast.frameCounter;
    if (isValid) {
      this.broadcastData = advertisement.manufacturerData;
      this.broadcastDeadline = now + BROADCAST_TIMEOUT_MS;
      this.setBatteryLow(broadcast.isBatteryLow);
    }
  }

  private recordReachability(now: number): void {
    if (!this.isInRange(now)) {
      this.inRangeSince = now;
      // The battery may have been replaced since the last packet.
      this.lastBatteryReadAt = -Infinity;
    }
    this.lastReachableAt = now;
    this.recordPacket(now);
  }

  private recordPacket(now: number): void {
    this.lastPacketAt = now;
    if (this.isConfirmed && now - this.lastDetectionAt >= DETECTION_PERIOD_MS) {
      this.lastDetectionAt = now;
      const { strapId, name, rssi } = this;
      this.emitEvent({ type: 'detection', strapId, name, rssi });
    }
  }

  /** Emits a reading and returns true, unless `bpm` is invalid or the strap is frozen. */
  private recordMeasurement(bpm: number, rrIntervals: readonly number[], now: number): boolean {
    if (!isValidBpm(bpm)) {
      return false;
    }
    this.frozenDetector.recordPacket(bpm, rrIntervals, now);
    if (this.frozenDetector.isFrozen(now)) {
      return false;
    }
    this.history.recordReading(now);
    this.emitEvent({ type: 'reading', strapId: this.strapId, bpm });
    return true;
  }

  private setBatteryLow(isLow: boolean): void {
    if (isLow !== this.isBatteryLow) {
      this.isBatteryLow = isLow;
      this.emitEvent({ type: 'battery', strapId: this.strapId, isLow });
    }
  }
}
