import { useEffect, useRef, useState } from 'react';
import { PULSE_CHECK_SECONDS } from '../../../domain/session/pulseCheck';
import { advanceClock, type SessionClock } from '../../../domain/session/sessionClock';
import { useServices } from '../../../hooks/useStores';
import { SECOND_MS } from '../../../utils/time';

interface PulseCountdown {
  /** Rounded up. Null until the first start. */
  remainingSeconds: number | null;
  /** Restarts a countdown that is running or has finished. */
  startCountdown(): void;
}

/** Reads the wall clock on each tick, so late timers do not lengthen the count. */
export function usePulseCountdown(): PulseCountdown {
  const { tonePlayer } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const tickTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(tickTimer.current), []);

  function updateCountdown(previousClock: SessionClock): void {
    const clock = advanceClock(previousClock, Date.now());
    const seconds = Math.max(PULSE_CHECK_SECONDS - Math.floor(clock.elapsedMs / SECOND_MS), 0);
    setRemainingSeconds(seconds);
    if (seconds === 0) {
      tonePlayer.playTone('stop');
    } else {
      const delayMs = SECOND_MS - (clock.elapsedMs % SECOND_MS);
      tickTimer.current = setTimeout(() => updateCountdown(clock), delayMs);
    }
  }

  function startCountdown(): void {
    clearTimeout(tickTimer.current);
    tonePlayer.playTone('start');
    updateCountdown({ startedAt: new Date().toISOString(), elapsedMs: 0, clockCorrectionMs: 0 });
  }

  return { remainingSeconds, startCountdown };
}
