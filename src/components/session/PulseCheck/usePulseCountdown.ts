import { useEffect } from 'react';
import { usePulseCountdownStore } from '../../../hooks/useStores';
import type { PulseCountdownState } from '../../../store/pulseCountdownStore';

/** The countdown stops when the caller unmounts. */
export function usePulseCountdown(): PulseCountdownState {
  const countdown = usePulseCountdownStore(state => state);
  useEffect(() => countdown.clearCountdown, [countdown.clearCountdown]);
  return countdown;
}
