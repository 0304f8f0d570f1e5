import { UUIDS } from '../../../src/services/heartRate/BleClient';
import type { StrapOverrides } from './fakeStrap';

/** Sends 0 bpm for `delayMs` after each subscription. */
export function createSlowStart(delayMs: number): StrapOverrides {
  return { getLinkOverrides: ({ elapsedMs }) => (elapsedMs < delayMs ? { bpm: 0 } : {}) };
}

/** Silent until one subscription has lasted `promptMs`. Each result describes one strap. */
export function createPairingPrompt(promptMs: number): StrapOverrides {
  let isPaired = false;
  return {
    getLinkOverrides({ elapsedMs }) {
      isPaired ||= elapsedMs >= promptMs;
      return { isNotifying: isPaired };
    },
  };
}

/** Behaviours from public reports. docs/bluetooth.md lists them. */
export const STRAP_BEHAVIORS = {
  noContactAtFirst: { getLinkOverrides: ({ elapsedMs }) => ({ hasContact: elapsedMs >= 4_000 }) },
  noContactOnAlternateLinks: {
    getLinkOverrides: ({ linkIndex }) => ({ hasContact: linkIndex % 2 === 1 }),
  },
  /** Valid for 4 s, then 0 bpm for 8 s. */
  intermittent: { getLinkOverrides: () => (Date.now() % 12_000 < 4_000 ? {} : { bpm: 0 }) },
  frozen: { rrIntervals: 'constant', getLinkOverrides: () => ({ bpm: 150 }) },
  unadvertisedService: { serviceUuids: [UUIDS.huamiService] },
  heldByOtherApp: { isHeldByOtherApp: true },
} satisfies Record<string, StrapOverrides>;
