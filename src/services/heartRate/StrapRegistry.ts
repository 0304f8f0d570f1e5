import { hasService, isHeartRateDevice } from './advertisement';
import { UUIDS, type Advertisement } from './BleClient';
import type { HeartRateListener } from './HeartRateSource';
import { StrapTracker } from './StrapTracker';

/** Holds a tracker for every strap that the radio has found, or that a target has named. */
export class StrapRegistry {
  private readonly straps = new Map<string, StrapTracker>();

  constructor(private readonly emitEvent: HeartRateListener) {}

  /** Creates the tracker if there is none. */
  getStrap(strapId: string): StrapTracker {
    let strap = this.straps.get(strapId);
    if (strap === undefined) {
      strap = new StrapTracker(strapId, this.emitEvent);
      this.straps.set(strapId, strap);
    }
    return strap;
  }

  /** Leaves out a device that may be no strap, once its connections have failed to prove it one. */
  listStraps(): StrapTracker[] {
    return [...this.straps.values()].filter(
      strap => strap.isConfirmed || !strap.history.isFailing(),
    );
  }

  /** Ignores a device that cannot be a strap. */
  recordAdvertisement(advertisement: Advertisement, now: number): void {
    let strap = this.straps.get(advertisement.id);
    if (!strap?.isConfirmed) {
      const isConfirmed = isHeartRateDevice(advertisement);
      if (!isConfirmed && !hasService(advertisement, UUIDS.huamiService)) {
        return;
      }
      strap = this.getStrap(advertisement.id);
      strap.isConfirmed = isConfirmed;
    }
    strap.recordAdvertisement(advertisement, now);
  }

  resetForTarget(): void {
    this.straps.forEach(strap => strap.resetForTarget());
  }
}
