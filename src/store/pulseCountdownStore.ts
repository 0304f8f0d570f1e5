import { createStore, type StoreApi } from 'zustand/vanilla';
import { PULSE_CHECK_SECONDS } from '../domain/session/pulseCheck';
import type { TonePlayer } from '../services/tones/TonePlayer';
import { getMonotonicMs } from '../utils/monotonicTime';
import { SECOND_MS } from '../utils/time';

/** The 15 s of a Pulse Check. Both the teacher's screen and the projector follow it. */
export interface PulseCountdownState {
  /** Rounded up. Null before the start, and 0 after the end. */
  remainingSeconds: number | null;
  /** Restarts a countdown that is running or has finished. */
  startCountdown(): void;
  clearCountdown(): void;
}

export function createPulseCountdownStore(tonePlayer: TonePlayer): StoreApi<PulseCountdownState> {
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<PulseCountdownState>(set => {
    /** Reads the clock on each tick, so late timers do not lengthen the count. */
    function updateCountdown(startMs: number): void {
      const elapsedMs = getMonotonicMs() - startMs;
      const remainingSeconds = Math.max(PULSE_CHECK_SECONDS - Math.floor(elapsedMs / SECOND_MS), 0);
      set({ remainingSeconds });
      if (remainingSeconds === 0) {
        tonePlayer.playTone('stop');
      } else {
        tickTimer = setTimeout(() => updateCountdown(startMs), SECOND_MS - (elapsedMs % SECOND_MS));
      }
    }

    return {
      remainingSeconds: null,

      startCountdown() {
        clearTimeout(tickTimer);
        tonePlayer.playTone('start');
        updateCountdown(getMonotonicMs());
      },

      clearCountdown() {
        clearTimeout(tickTimer);
        set({ remainingSeconds: null });
      },
    };
  });
}
