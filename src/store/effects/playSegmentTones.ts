import { getSegmentCue } from '../../domain/session/segmentCue';
import type { AppStores } from '../AppStores';

/** A change is noticed with the next tick. An older one was missed during a stall or a kill. */
const MAX_TONE_DELAY_MS = 2_000;

export function playSegmentTones({
  services,
  pulseCountdownStore,
  sessionStore,
  settingsStore,
}: AppStores): () => void {
  let lastCueId: string | undefined;

  return sessionStore.subscribe(({ lifecycle }) => {
    const cue = lifecycle.status === 'running' ? getSegmentCue(lifecycle.session) : null;
    const isDue = cue !== null && cue.id !== lastCueId && cue.ageMs <= MAX_TONE_DELAY_MS;
    lastCueId = cue?.id;
    // Students who are counting their pulse would take any tone for the signal to stop.
    const isCounting = Boolean(pulseCountdownStore.getState().remainingSeconds);
    if (isDue && !isCounting && settingsStore.getState().settings.playsTones) {
      services.tonePlayer.playTone(cue.kind);
    }
  });
}
