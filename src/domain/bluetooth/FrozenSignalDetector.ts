import { SECOND_MS } from '../../utils/time';

const FROZEN_AFTER_MS = 80 * SECOND_MS;
const FROZEN_AFTER_PACKET_COUNT = 6;

/** Detects a strap that repeats one value, across its broadcasts and connections. */
export class FrozenSignalDetector {
  private bpm: number | null = null;
  private rrIntervalsKey: string | null = null;
  private changedAt = 0;
  private packetCount = 0;

  /** A packet without `rrIntervals`, such as a broadcast, is compared by its `bpm` alone. */
  recordPacket(bpm: number, rrIntervals: readonly number[], now: number): void {
    const key = rrIntervals.length === 0 ? this.rrIntervalsKey : rrIntervals.join();
    const hasNewIntervals = this.rrIntervalsKey !== null && key !== this.rrIntervalsKey;
    if (bpm !== this.bpm || hasNewIntervals) {
      this.bpm = bpm;
      this.changedAt = now;
      this.packetCount = 0;
    }
    // Intervals from before a change of bpm are no basis for a later comparison.
    this.rrIntervalsKey = this.packetCount === 0 && rrIntervals.length === 0 ? null : key;
    this.packetCount += 1;
  }

  isFrozen(now: number): boolean {
    return this.packetCount >= FROZEN_AFTER_PACKET_COUNT && now - this.changedAt >= FROZEN_AFTER_MS;
  }
}
