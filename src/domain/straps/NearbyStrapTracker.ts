import { isValidBpm } from '../heartRate';
import { getRotationTimeouts, SIGNAL_TIMEOUT_MS } from '../session/freshness';
import type { NearbyStrap } from './detections';

const DETECTION_TIMEOUT_MS = 10_000;

interface TrackedStrap extends NearbyStrap {
  detectedAtMs: number;
  bpmExpiryMs: number;
}

/** Accumulates radio events into the list of straps in range. All times are on one clock. */
export class NearbyStrapTracker {
  private readonly straps = new Map<string, TrackedStrap>();

  /** A null `name` or `rssi` keeps the previous value, since some packets omit them. */
  recordDetection(id: string, name: string | null, rssi: number | null, nowMs: number): void {
    const strap = this.markDetected(id, nowMs);
    strap.name = name ?? strap.name;
    strap.rssi = rssi ?? strap.rssi;
  }

  /** `rotationSeconds` is the time between the strap's turns, or null if it takes none. */
  recordReading(
    id: string,
    bpm: number,
    nowMs: number,
    rotationSeconds: number | null = null,
  ): void {
    const strap = this.markDetected(id, nowMs);
    if (isValidBpm(bpm)) {
      strap.bpm = bpm;
      const timeouts = rotationSeconds === null ? undefined : getRotationTimeouts(rotationSeconds);
      strap.bpmExpiryMs = nowMs + (timeouts?.timeoutMs ?? SIGNAL_TIMEOUT_MS);
    }
  }

  /** Includes the straps that are no longer in range. */
  getSeenCount(): number {
    return this.straps.size;
  }

  listStraps(nowMs: number): NearbyStrap[] {
    return [...this.straps.values()]
      .filter(strap => nowMs - strap.detectedAtMs <= DETECTION_TIMEOUT_MS)
      .map(({ id, name, rssi, bpm, bpmExpiryMs }) => ({
        id,
        name,
        rssi,
        bpm: nowMs <= bpmExpiryMs ? bpm : undefined,
      }));
  }

  clear(): void {
    this.straps.clear();
  }

  private markDetected(id: string, nowMs: number): TrackedStrap {
    const strap = this.straps.get(id) ?? { id, detectedAtMs: nowMs, bpmExpiryMs: nowMs };
    strap.detectedAtMs = nowMs;
    this.straps.set(id, strap);
    return strap;
  }
}
