import goToneUrl from '../src/assets/tones/interval_go.wav';
import recoverToneUrl from '../src/assets/tones/interval_recover.wav';
import startToneUrl from '../src/assets/tones/pulse_start.wav';
import stopToneUrl from '../src/assets/tones/pulse_stop.wav';
import segmentToneUrl from '../src/assets/tones/segment_change.wav';
import type { Tone, TonePlayer } from '../src/services/tones/TonePlayer';

const TONE_URLS: Record<Tone, string> = {
  start: startToneUrl,
  stop: stopToneUrl,
  segment: segmentToneUrl,
  go: goToneUrl,
  recover: recoverToneUrl,
};

export const browserTonePlayer: TonePlayer = {
  playTone: tone => new Audio(TONE_URLS[tone]).play(),
};
